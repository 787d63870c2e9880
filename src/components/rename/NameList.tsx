import Tags from "lucide-react-native/icons/tags";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { RenamedField } from "@/core/library/rename";
import { tally } from "@/core/library/tally";
import { useNotebookState } from "@/stores/notebook";

import { ListBody } from "../layout";
import { BusyState, ChipRow, EditableRow, EmptyState, Text } from "../ui";
import { RenameDialog } from "./RenameDialog";
import { useRename } from "./useRename";

const FIELDS: readonly RenamedField[] = ["species", "tags"];

export function NameList(): ReactNode {
  const { t } = useTranslation();
  const [field, setField] = useState<RenamedField>("species");
  const [renaming, setRenaming] = useState<string>();
  const names = useNotebookState((state) => tally(state.cases, field));
  const { progress, rename } = useRename();

  if (progress !== null)
    return <BusyState label={t("library.rename.working")} progress={progress} />;
  return (
    <>
      <ListBody
        items={names}
        keyOf={({ key }) => key}
        renderRow={({ label, count }) => (
          <EditableRow
            title={label}
            detail={t("common.caseCount", { count })}
            spokenLabel={t("library.rename.action", { name: label })}
            onPress={() => setRenaming(label)}
          />
        )}
        header={
          <>
            <ChipRow
              label={t("library.rename.list")}
              options={FIELDS.map((value) => ({ value, label: t(`cases.field.${value}`) }))}
              value={field}
              onChange={setField}
            />
            <Text variant="caption">{t("library.rename.intro")}</Text>
          </>
        }
        empty={
          <EmptyState
            icon={Tags}
            title={t(`library.rename.none.${field}`)}
            message={t("library.rename.noneHint")}
          />
        }
      />
      {renaming !== undefined && (
        <RenameDialog
          field={field}
          name={renaming}
          inUse={names}
          onClose={() => setRenaming(undefined)}
          onRename={(to) => rename(field, renaming, to)}
        />
      )}
    </>
  );
}
