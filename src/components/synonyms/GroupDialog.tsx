import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { splitChips } from "@/core/case/chips";
import { LIMITS } from "@/core/case/limits";
import { checkTerms, GROUP_SIZE } from "@/core/synonyms/group";
import { useWrite } from "@/hooks/useWrite";
import { useNotebook } from "@/stores/notebook";
import { showToast } from "@/stores/toast";

import { ChipsField, FieldError } from "../forms";
import { Button, Dialog, TextButton } from "../ui";

export interface GroupToEdit {
  /** Null for a new group. */
  id: string | null;
  terms: readonly string[];
}

export function GroupDialog({
  group: { id, terms },
  onClose,
}: {
  group: GroupToEdit;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  // A toast would appear under the dialog.
  const [refusal, setRefusal] = useState<string>();
  const write = useWrite(setRefusal);
  const [typed, setTyped] = useState({ chips: [...terms], text: "" });
  const [triedToSave, setTriedToSave] = useState(false);
  const checked = checkTerms([...typed.chips, ...splitChips(typed.text)]);
  const changed = typed.text !== "" || typed.chips.join() !== terms.join();
  const problem = triedToSave && !checked.ok ? checked.problems[0] : undefined;

  function save(): void {
    setTriedToSave(true);
    if (!checked.ok || !write(() => notebook.saveSynonymGroup(id, checked.value))) return;
    showToast({ message: t("synonyms.saved") });
    onClose();
  }

  function remove(groupId: string): void {
    if (!write(() => notebook.deleteSynonymGroup(groupId))) return;
    const undo = (): boolean => write(() => notebook.saveSynonymGroup(null, [...terms]));
    showToast({
      message: t("synonyms.deleted"),
      action: { label: t("common.undo"), onPress: undo },
    });
    onClose();
  }

  return (
    <Dialog
      title={t(id ? "synonyms.edit" : "synonyms.add")}
      message={t("synonyms.hint")}
      onClose={changed ? () => setRefusal(t("synonyms.unsaved")) : onClose}
    >
      <ChipsField
        label={t("synonyms.terms")}
        autoCapitalize="none"
        {...typed}
        error={
          problem && t(`synonyms.problem.${problem}`, { limits: { ...LIMITS, ...GROUP_SIZE } })
        }
        onChange={(chips, text) => setTyped({ chips, text })}
        onFinish={save}
      />
      <FieldError error={refusal} />
      <Button label={t("common.save")} onPress={save} />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
      {id !== null && (
        <TextButton color="danger" label={t("synonyms.delete")} onPress={() => remove(id)} />
      )}
    </Dialog>
  );
}
