import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChipField } from "@/core/case/case";

import { ChipsField } from "../forms";
import { Completions } from "./Completions";
import type { FormAccess } from "./fieldProps";

interface CaseChipsFieldProps extends FormAccess {
  field: ChipField;
  chips: string[];
  text: string;
  error?: string;
}

export const CaseChipsField = memo(function CaseChipsField(props: CaseChipsFieldProps): ReactNode {
  const { field, chips, text, error, setForm, controls } = props;
  const { t } = useTranslation();

  const change = (next: string[], typed: string): void =>
    setForm((form) => ({
      ...form,
      [field]: next,
      pendingChips: { ...form.pendingChips, [field]: typed },
    }));

  function complete(chip: string): void {
    change([...chips, chip], "");
    controls.goTo({ field });
  }

  return (
    <View>
      <ChipsField
        ref={controls.inputRef({ field })}
        label={t(`cases.field.${field}`)}
        autoCapitalize={field === "tags" ? "none" : "sentences"}
        chips={chips}
        text={text}
        error={error}
        onChange={change}
        onFinish={() => controls.goPast(field)}
      />
      {(field === "symptoms" || field === "tags") && text.trim() !== "" && (
        <Completions field={field} typed={text} taken={chips} onPick={complete} />
      )}
    </View>
  );
});
