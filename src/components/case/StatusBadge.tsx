import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Status } from "@/core/case/case";
import type { Tone } from "@/theme";

import { Badge } from "../ui";

export const STATUS_TONES: Record<Status, Tone> = {
  open: "accent",
  follow_up: "caution",
  closed: "success",
};

export function StatusBadge({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`cases.status.${status}`)}</Badge>;
}
