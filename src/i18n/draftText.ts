import type { TFunction } from "i18next";

import { LIMITS, shorten } from "@/core/case/limits";
import type { Draft } from "@/core/notebook/types";

import { formatAgo } from "./dates";

export function describeDraft(t: TFunction, draft: Draft): string {
  const title = shorten(draft.values.title.trim(), LIMITS.title) || t("editor.draft.untitled");
  return t("editor.draft.summary", { title, when: formatAgo(t, draft.savedAt) });
}
