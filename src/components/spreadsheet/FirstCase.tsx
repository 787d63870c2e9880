import Eye from "lucide-react-native/icons/eye";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Case } from "@/core/case/case";

import { CaseHeadline } from "../case/CaseHeadline";
import { CaseSections } from "../case/CaseSections";
import { Card, MenuRow, Sheet } from "../ui";

/** Shows what a row becomes, so that a wrong mapping is seen before it is imported. */
export function FirstCase({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Card className="p-4">
      <MenuRow
        icon={Eye}
        label={t("spreadsheet.preview.firstCase")}
        detail={record.title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t("spreadsheet.steps.preview")} onClose={() => setOpen(false)}>
          <CaseHeadline content={record} />
          <CaseSections content={record} />
        </Sheet>
      )}
    </Card>
  );
}
