import type { LucideIcon } from "lucide-react-native";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import FileText from "lucide-react-native/icons/file-text";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ListChecks from "lucide-react-native/icons/list-checks";
import PawPrint from "lucide-react-native/icons/paw-print";
import Stethoscope from "lucide-react-native/icons/stethoscope";

import type { Section } from "@/core/case/sections";

export const SECTION_ICONS: Record<Section, LucideIcon> = {
  basics: FileText,
  patient: PawPrint,
  presentation: Stethoscope,
  diagnostics: FlaskConical,
  assessment: ClipboardCheck,
  plan: ListChecks,
  followUp: Lightbulb,
};
