// Feeds Tailwind and runtime code alike. No colour is written anywhere else.

const light = {
  background: "#F4F6FA",
  surface: "#FFFFFF",
  divider: "#E3E8F0",
  outline: "#8492A8",
  heading: "#213C68",
  body: "#14213A",
  quiet: "#5A6981",
  action: "#213C68",
  "action-label": "#FFFFFF",
  accent: "#0E7585",
  "accent-tint": "#E6F3F5",
  caution: "#765F30",
  "caution-tint": "#F7F0E1",
  success: "#17704A",
  "success-tint": "#E0F4E9",
  danger: "#8C4A50",
  "danger-tint": "#F7ECED",
  highlight: "#CDEBEF",
  scrim: "#0D162480",
};

/** @type {typeof light} */
const dark = {
  background: "#0D1624",
  surface: "#172336",
  divider: "#26354C",
  outline: "#6A7B96",
  heading: "#EAF0F9",
  body: "#DCE4F0",
  quiet: "#9DACC2",
  action: "#A9C6F5",
  "action-label": "#0D1624",
  accent: "#6CC9D7",
  "accent-tint": "#15363F",
  caution: "#E3C68C",
  "caution-tint": "#3A311D",
  success: "#7ED8AB",
  "success-tint": "#15382A",
  danger: "#F0A9AE",
  "danger-tint": "#40232A",
  highlight: "#1E5260",
  scrim: "#000000A6",
};

const radii = { card: 22, control: 14 };

const shadows = {
  resting: { boxShadow: "0 4px 18px rgba(15, 42, 68, 0.07)" },
  floating: { boxShadow: "0 10px 30px rgba(8, 18, 34, 0.28)" },
};

module.exports = { palettes: { light, dark }, radii, shadows };
