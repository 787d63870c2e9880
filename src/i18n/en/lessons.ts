export const lessons = {
  detail: "Read them as one list, newest first",
  empty: {
    title: "No lessons yet",
    message: "What you write under Lessons learned in a case is gathered here.",
  },
} as const;
