import { useTranslation } from "react-i18next";

import type { PrintStyle } from "@/core/caseLog/html";
import { palettes } from "@/theme/tokens";

/** Paper is white, so a PDF takes the light colours in dark mode too. */
export function usePrintStyle(): PrintStyle {
  const { i18n } = useTranslation();
  return { language: i18n.language, colors: palettes.light };
}
