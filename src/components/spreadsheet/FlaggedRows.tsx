import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LIMITS, shorten } from "@/core/case/limits";
import type { SheetPlan } from "@/core/spreadsheet/planSheet";

import { Callout, TextButton } from "../ui";

const SHOWN = 3;
const LONGEST_LINE = 60;

export function FlaggedRows({ plan, onRemap }: { plan: SheetPlan; onRemap(): void }): ReactNode {
  const { t } = useTranslation();
  const { misfits, incoming } = plan;
  const overfull = incoming.skipped.filter(({ problem }) => problem.code === "historyFull").length;
  const remap = (
    <TextButton label={t("spreadsheet.preview.remap")} color="heading" onPress={onRemap} />
  );
  const more = misfits.length - SHOWN;
  const misfitLines = [
    t("spreadsheet.preview.misfitsHint"),
    ...misfits.slice(0, SHOWN).map(({ position, line }) =>
      t("spreadsheet.preview.misfit", {
        position,
        line: shorten(line, LONGEST_LINE).replace(/\s+/g, " "),
      }),
    ),
    ...(more > 0 ? [t("spreadsheet.preview.moreMisfits", { more })] : []),
  ];

  return (
    <>
      {overfull > 0 && (
        <Callout
          icon={TriangleAlert}
          tone="caution"
          title={t("spreadsheet.preview.overfull", { count: overfull })}
          message={t("spreadsheet.preview.overfullHint", { limits: LIMITS })}
        >
          {remap}
        </Callout>
      )}
      {misfits.length > 0 && (
        <Callout
          icon={Info}
          title={t("spreadsheet.preview.misfits", { count: misfits.length })}
          message={misfitLines.join("\n")}
        >
          {overfull === 0 && remap}
        </Callout>
      )}
    </>
  );
}
