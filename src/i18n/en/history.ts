export const history = {
  deleted: {
    title: "Recently deleted",
    note: "Deleted cases stay here for {{days}} days. They are not in your backups.",
    none: "No deleted cases",
    noneNote: "A case that you delete waits here for {{days}} days, in case you want it back.",
    one: "Deleted case",
    when: "Deleted {{when}}",
    restore: "Restore case",
    restored: "Case restored",
  },
  replaced: {
    title: "Earlier versions",
    note: "Up to {{versions}} versions of this case are kept, each for {{days}} days.",
    none: "No earlier versions",
    noneNote:
      "When an edit or an import changes this case, the old version stays for {{days}} days.",
    one: "Earlier version",
    when: "Replaced {{when}}",
    restore: "Restore this version",
    restored: "Version restored. The one it replaced is under Earlier versions.",
  },
  daysLeft_one: "{{count}} day left",
  daysLeft_other: "{{count}} days left",
  differs: "Differs from the case now in: {{fields}}",
  same: "Reads the same as the case does now",
  gone: "This version is no longer kept",
  goneNote: "Versions are kept for {{days}} days, or until Recently deleted is emptied.",
  empty: {
    action: "Empty now",
    versionsOnly: "Remove earlier versions",
    question: "Empty Recently deleted?",
    warning:
      "Every deleted case, and every earlier version of your other cases, will be gone for good.",
    confirm: "Empty",
    done: "Deleted cases and earlier versions removed",
  },
} as const;
