import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInputProps } from "react-native";

import { TextField } from "../forms";
import { Completions } from "./Completions";
import { RETURN_MOVES_ON, type FormAccess } from "./fieldProps";

/** Return starts a new line in these. */
const PARAGRAPHS = { multiline: true, style: { minHeight: 72 } };

const INPUTS = {
  title: RETURN_MOVES_ON,
  patientName: { ...RETURN_MOVES_ON, autoCapitalize: "words" },
  species: RETURN_MOVES_ON,
  breed: RETURN_MOVES_ON,
  age: RETURN_MOVES_ON,
  weightKg: { ...RETURN_MOVES_ON, multiline: false, inputMode: "decimal" },
  complaint: RETURN_MOVES_ON,
  history: PARAGRAPHS,
  examFindings: PARAGRAPHS,
  treatmentPlan: PARAGRAPHS,
  outcome: PARAGRAPHS,
  lessonsLearned: PARAGRAPHS,
} satisfies Record<string, TextInputProps>;

interface CaseTextFieldProps extends FormAccess {
  field: keyof typeof INPUTS;
  value: string;
  error?: string;
}

export const CaseTextField = memo(function CaseTextField(props: CaseTextFieldProps): ReactNode {
  const { field, value, error, setForm, controls } = props;
  const { t } = useTranslation();
  const [initial] = useState(value);
  const completed = field === "species" || field === "breed" ? field : undefined;
  // Species are few, so they are offered before anything is typed.
  const offers = value === "" ? field === "species" : value !== initial;

  const change = (text: string): void =>
    setForm((form) => ({ ...form, [field === "weightKg" ? "weightText" : field]: text }));

  return (
    <View>
      <TextField
        ref={controls.inputRef({ field })}
        label={t(`cases.field.${field}`)}
        placeholder={field === "age" ? t("editor.ageHint") : undefined}
        value={value}
        error={error}
        onChangeText={change}
        onSubmitEditing={() => controls.goPast(field)}
        {...INPUTS[field]}
      />
      {completed && offers && <Completions field={completed} typed={value} onPick={change} />}
    </View>
  );
});
