export const backup = {
  refusal: {
    notABackup: "This file isn't a case backup",
    tooLarge: "This file is larger than 50 MB",
    newerVersion: "This backup is from a newer version of Caseburrow",
  },
  cause: {
    tooLarge: "Caseburrow exports a large notebook as several smaller files. Choose one of those.",
    unreadable: "It couldn't be opened. If it is in cloud storage, download it first.",
    notUtf8: "It isn't UTF-8 text. Use the file as it was exported, or save it as UTF-8.",
    cutOff: "It is cut off before its end. Copy or download it again.",
    empty: "It is empty. Copy or download it again.",
    notJson: "It isn't valid JSON. Choose a file made by Export backup.",
    wrongFormat: "It is JSON of another kind. Choose a file made by Export backup.",
    incomplete: "Its version number or its list of cases is missing.",
    newerVersion: "Update the app, then import it again.",
  },
  problem: {
    notACase: "This entry isn't a case",
    badTimestamp: "Its created or updated time can't be read",
    repeated: "The same case is in this file twice, and is imported once",
  },
} as const;
