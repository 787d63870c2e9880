export const caseload = {
  title: "Caseload",
  period: "Period",
  months: "{{count}} months",
  allTime: "All time",
  by: { month: "Cases by month", year: "Cases by year" },
  column: "{{name}}: {{count, number}}",
  undated: {
    counted_one: "{{count, number}} case has no date seen. It is counted, but not drawn here.",
    counted_other:
      "{{count, number}} cases have no date seen. They are counted, but not drawn here.",
    leftOut_one: "{{count, number}} case has no date seen, and counts only under All time.",
    leftOut_other: "{{count, number}} cases have no date seen, and count only under All time.",
  },
  ranking: { species: "Species", diagnosis: "Diagnoses you recorded most", tag: "Tags" },
  showAllTime: "Show all time",
  showMore: "Show more",
  showMoreOf: "Show more: {{list}}",
  empty: { title: "No cases in this period", message: "Cases are counted by their date seen." },
} as const;
