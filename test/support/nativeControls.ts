import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

const TARGET_PT = 44;
/** The narrowest phone, less the side padding. */
const ROW_PT = 280;
const CHECKABLE = ["radio", "checkbox", "switch"];

const points = (size) => (/%$/.test(size) ? (parseFloat(size) / 100) * ROW_PT : size);
const isInput = (node) => node.type === "TextInput";
const isControl = (node) => typeof node.type === "string" && (isInput(node) || node.props.onClick);

function spokenText(node) {
  if (typeof node === "string") return node;
  return node.props["aria-hidden"] ? "" : node.children.map(spokenText).join(" ").trim();
}

function faultsOf(control) {
  const { props } = control;
  const name = props["aria-label"] ?? props.accessibilityLabel ?? spokenText(control);
  const role = props.role ?? props.accessibilityRole;
  const style = StyleSheet.flatten(props.style) ?? {};
  const reaches = (...sizes) => sizes.some((size) => points(size) >= TARGET_PT);
  const checked = props["aria-checked"] ?? props.accessibilityState?.checked;
  // An input has its role from the platform, and its width from the field that it fills.
  const holds = {
    "has no name": name,
    "has no role": role || isInput(control),
    "doesn't say whether it is checked": !CHECKABLE.includes(role) || checked !== undefined,
    "may be under 44 pt high": reaches(style.minHeight, style.height),
    "may be under 44 pt wide": reaches(style.minWidth, style.width) || isInput(control),
    "is inside another control, where VoiceOver can't reach it": !isGrouped(control),
  };
  return Object.entries(holds).flatMap(([fault, held]) => (held ? [] : `"${name}" ${fault}`));
}

function isGrouped({ parent }) {
  if (!parent) return false;
  return (typeof parent.type === "string" && parent.props.accessible) || isGrouped(parent);
}

/** What is wrong with the controls now in the native tree, as a screen reader and a thumb find it. */
export function controlFaults() {
  const controls = screen.UNSAFE_root.findAll(isControl).filter(
    (control) => !isHiddenFromAccessibility(control),
  );
  return controls.length === 0 ? ["The screen has no controls"] : controls.flatMap(faultsOf);
}
