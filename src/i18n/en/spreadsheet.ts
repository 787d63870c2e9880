const SAVE_AS = 'In your spreadsheet app, save or export it as "CSV UTF-8", then choose that file.';

export const spreadsheet = {
  title: "Import CSV",
  step: "Step {{number}} of {{total}} · {{name}}",
  steps: { file: "Choose a file", columns: "Check the columns", preview: "Preview" },
  start: "Bring your cases in",
  startHint:
    'Save your spreadsheet as "CSV UTF-8", with a row for each case. Nothing is added until you have seen a preview.',
  choose: "Choose a CSV file",
  chooseAnother: "Choose another file",
  reading: "Reading the file…",
  checking: "Checking each row…",
  next: "Next",
  rowCount_one: "{{count, number}} row",
  rowCount_other: "{{count, number}} rows",
  row: "Row {{position}}",
  column: "Column {{number}}",
  columns: "Where each column goes",
  above_one: "{{count, number}} row above the table is left out",
  above_other: "{{count, number}} rows above the table are left out",
  goesTo: "{{column}} goes to {{target}}",
  chooseTarget: "Where does “{{column}}” go?",
  target: { labelled: "History, as a labelled line", leftOut: "Leave out" },
  bareWeights: "Weights without a unit are in",
  unit: { kg: "kg", lb: "lb", g: "g", oz: "oz" },
  preview: {
    known: "Already in",
    firstCase: "See the first case",
    remap: "Change columns",
    overfull_one: "{{count, number}} row has too much text for History",
    overfull_other: "{{count, number}} rows have too much text for History",
    overfullHint:
      "Send a long column to another field, or leave it out. No field holds more than {{limits.text, number}} characters.",
    misfits_one: "{{count, number}} value doesn't fit its field",
    misfits_other: "{{count, number}} values don't fit their fields",
    misfitsHint: "Kept in History, under the column's heading:",
    misfit: "Row {{position}} · {{line}}",
    moreMisfits: "And {{more, number}} more",
  },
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
    rowTooLong: {
      title: "Row {{row}} has more than {{limits.rowLength, number}} characters",
      cause: "That is more than a case can hold. Shorten the row or delete it.",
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
    decimalMark: "Do weights have a decimal point or comma?",
    where: "Row {{position}} has “{{cell}}”, which could be {{one}} or {{other}}.",
    way: {
      dayFirst: "Day first",
      monthFirst: "Month first",
      point: "Decimal point",
      comma: "Decimal comma",
    },
    needed: "Answer the question above",
    fix: {
      dateOrder: "Answer this in the app, or write the dates as YYYY-MM-DD.",
      decimalMark: "Answer this in the app, or write the weights as 1200 or 1.2.",
    },
  },
  problem: {
    totals: "This row holds totals, not a case",
    repeatedHeadings: "This row repeats the headings",
    numberOnly: "This row holds only a number",
    divider: "This row names a month or week, not a case",
    shifted:
      "This row has more cells than there are headings. Put quote marks around any cell that has a comma or semicolon in it.",
    allLeftOut: "Everything in this row is in columns that you left out",
    historyFull: "What would go in History is over its limit of {{limits.text, number}} characters",
  },
} as const;
