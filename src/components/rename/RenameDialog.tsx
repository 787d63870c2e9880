import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { keyOf } from "@/core/case/case";
import { LIMITS, shorten } from "@/core/case/limits";
import { nameProblem, type RenamedField } from "@/core/library/rename";
import type { Tally } from "@/core/library/tally";
import { describeCaseProblem } from "@/i18n/caseProblem";

import { TextField } from "../forms";
import { Button, Dialog, LiveText } from "../ui";

interface RenameDialogProps {
  field: RenamedField;
  name: string;
  inUse: readonly Tally[];
  onRename(to: string): void;
  onClose(): void;
}

export function RenameDialog({
  field,
  name,
  inUse,
  onRename,
  onClose,
}: RenameDialogProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();
  const to = text.trim();
  const mergesWith = inUse.find(({ key }) => key === keyOf(to) && key !== keyOf(name));

  function confirm(): void {
    const problem = nameProblem(field, to);
    if (to === "") return setError(t("library.rename.nameMissing"));
    if (problem) return setError(describeCaseProblem(t, problem));
    onClose();
    onRename(mergesWith?.label ?? to);
  }

  return (
    <Dialog
      title={t("library.rename.action", { name: shorten(name, LIMITS.chip) })}
      onClose={onClose}
    >
      <TextField
        label={t("library.rename.newName")}
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={confirm}
      />
      {mergesWith && (
        <LiveText variant="caption">
          {t("library.rename.mergeNote", { name: mergesWith.label })}
        </LiveText>
      )}
      <Button
        label={t(mergesWith ? "library.rename.merge" : "library.rename.confirm")}
        onPress={confirm}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
