import Columns from "lucide-react-native/icons/columns-3";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CaseField } from "@/core/case/case";
import { LOG_COLUMNS } from "@/core/caseLog/log";

import { Button, Chip, MenuRow, Sheet, TextButton } from "../ui";

interface ColumnChoiceProps {
  columns: readonly CaseField[];
  onChange(columns: CaseField[] | null): void;
}

export function ColumnChoice({ columns, onChange }: ColumnChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const title = t("caseLog.columns");
  const chosen = columns.map((field) => t(`cases.field.${field}`)).join(", ");
  const toggle = (field: CaseField): void =>
    onChange(LOG_COLUMNS.filter((other) => columns.includes(other) !== (other === field)));

  return (
    <>
      <MenuRow icon={Columns} label={title} detail={chosen} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={close}>
          <View role="group" aria-label={title} className="flex-row flex-wrap gap-2">
            {LOG_COLUMNS.map((field) => (
              <Chip
                key={field}
                role="checkbox"
                label={t(`cases.field.${field}`)}
                selected={columns.includes(field)}
                onPress={() => toggle(field)}
              />
            ))}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-6">
            <TextButton
              label={t("caseLog.allColumns")}
              onPress={() => onChange([...LOG_COLUMNS])}
            />
            <TextButton label={t("caseLog.usualColumns")} onPress={() => onChange(null)} />
          </View>
          <View>
            <Button label={t("common.done")} onPress={close} />
          </View>
        </Sheet>
      )}
    </>
  );
}
