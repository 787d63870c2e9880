export const compare = {
  title: "Compare",
  inCommon: "{{count, number}} in common",
  shared: "{{finding}}, in both cases",
  nothing: "Nothing recorded",
  legend: "Shared findings are marked",
} as const;
