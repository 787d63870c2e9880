const SAVE_AS = 'In your spreadsheet app, save or export it as "CSV UTF-8", then choose that file.';

export const spreadsheet = {
  column: "Column {{number}}",
  refusal: {
    tooLarge: {
      title: "This file is larger than 50 MB",
      cause: "Split it into smaller files, and import each one.",
    },
    unreadable: {
      title: "This file couldn't be opened",
      cause: "If it is in cloud storage, download it first.",
    },
    notUtf8: { title: "This file isn't UTF-8 text", cause: SAVE_AS },
    workbook: { title: "This is a workbook, not a CSV file", cause: SAVE_AS },
    document: {
      title: "This is a document or a picture, not a CSV file",
      cause: 'Open the spreadsheet that it was made from, and save that as "CSV UTF-8".',
    },
    json: {
      title: "This is a JSON file, not a CSV file",
      cause: "If it is a Caseburrow backup, use Import backup in Settings.",
    },
    empty: { title: "This file is empty", cause: SAVE_AS },
    noRows: {
      title: "This file has no cases in it",
      cause: "It needs a row of headings, and below that a row for each case.",
    },
    quote: {
      title: "Row {{row}} has a quote mark that is out of place or never closed",
      cause:
        'It isn\'t clear where its cells end. Correct that row, or open the file in a spreadsheet app and save it as "CSV UTF-8".',
    },
    tooManyRows: {
      title: "This file has more than {{limits.rows, number}} rows",
      cause: "Split it into smaller files, and import each one.",
    },
    tooManyColumns: {
      title: "This file has more than {{limits.columns, number}} columns",
      cause: "Each case needs a row of its own. Delete the columns that you don't need.",
    },
  },
  question: {
    dateOrder: "Is the day or the month first?",
    decimalMark: "Is that a decimal or thousands?",
    where: "Row {{position}} has “{{cell}}”, which could be {{one}} or {{other}}.",
    fix: {
      dateOrder: "Answer this in the app, or write the dates as YYYY-MM-DD.",
      decimalMark: "Answer this in the app, or write the weights as 1200 or 1.2.",
    },
  },
  problem: {
    totals: "This row holds totals, not a case",
    repeatedHeadings: "This row repeats the headings",
    allLeftOut: "Everything in this row is in columns that you left out",
    historyFull: "What would go in History is over its limit of {{limits.text, number}} characters",
  },
} as const;
