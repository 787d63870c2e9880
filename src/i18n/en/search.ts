export const search = {
  title: "Search",
  box: "Search cases",
  indexing: "Reading your cases…",
  recent: "Recent searches",
  clearRecent: "Clear recent searches",
  intro: {
    title: "Find a case",
    message:
      "Type what you remember. Shorthand, related words and near spellings all count. Put an exact phrase in quotes.",
  },
  none: {
    title: "No matching cases",
    message: "Try fewer words.",
    filtered: "Try fewer words, or clear the filters.",
  },
  alsoMatched: "Also matched: {{words}}",
  similarTo: "Similar to {{title}}",
  score: "Text match {{score}}",
  denied: "{{field}} · denied or hypothetical",
  compare: "Compare",
  compareWith: "Compare with {{title}}",
} as const;
