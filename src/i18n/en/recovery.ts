export const recovery = {
  retry: "Try again",
  crashed: {
    title: "Something went wrong",
    message: "A screen couldn't be shown. Your saved cases are unharmed, and you can export them.",
  },
  newerStore: {
    title: "Update Caseburrow",
    message:
      "This notebook was saved by a newer version of the app. It has been left untouched, and will open once you update.",
  },
  damaged: {
    title_one: "{{count, number}} damaged record was set aside",
    title_other: "{{count, number}} damaged records were set aside",
    message: "The rest of your notebook is fine. Save the text to see what can still be read.",
    save: "Save the text",
    discard: "Discard",
    discardQuestion: "Discard the damaged text?",
    discardWarning: "Unless you have saved it, it can't be brought back.",
  },
} as const;
