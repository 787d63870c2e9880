export const home = {
  tagline: "Veterinary case notebook",
  onDevice_one: "{{count, number}} case on this device",
  onDevice_other: "{{count, number}} cases on this device",
  recent: "Recent cases",
  empty: {
    title: "No cases yet",
    message: "Log what you saw today. A title is enough, and you can fill in the rest later.",
  },
  notice: {
    statement:
      "Caseburrow is a personal study notebook. It gives no diagnosis, treatment or dose advice, and it does not replace your clinical judgment. Your cases are kept on this device only, so if you lose the phone you lose whatever you have not exported.",
    accept: "Got it",
  },
  missing: {
    case: {
      title: "This case isn't here",
      message: "It may have been deleted, or it belongs to another notebook.",
    },
    page: { title: "Nothing here", message: "That link doesn't lead anywhere in Caseburrow." },
    goHome: "Go to Home",
  },
} as const;
