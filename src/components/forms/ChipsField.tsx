import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { finishesChips, splitChips, uniqueChips } from "@/core/case/chips";

import { Badge, Tappable } from "../ui";
import { BareInput, type InputProps } from "./BareInput";
import { Field, outlineClasses, type FieldProps } from "./Field";

interface ChipsFieldProps extends FieldProps, Pick<InputProps, "ref" | "autoCapitalize"> {
  chips: string[];
  /** What is typed but not yet a chip. The owner keeps it, so that saving can't lose it. */
  text: string;
  onChange(chips: string[], text: string): void;
  /** Return was pressed with nothing typed. */
  onFinish?(): void;
}

export function ChipsField(props: ChipsFieldProps): ReactNode {
  const { chips, text, onChange, onFinish, ...input } = props;
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);

  const add = (typed: string): void => onChange(uniqueChips([...chips, ...splitChips(typed)]), "");
  const submit = (): void => (text.trim() === "" ? onFinish?.() : add(text));

  function change(typed: string): void {
    if (typed === `${text}\n`) submit();
    else if (finishesChips(text, typed)) add(typed);
    else onChange(chips, typed);
  }

  return (
    <Field label={input.label} error={input.error}>
      <View className={`flex-row flex-wrap ${outlineClasses(focused, input.error)}`}>
        {chips.map((chip) => (
          <Tappable
            key={chip}
            aria-label={t("common.remove", { item: chip })}
            onPress={() =>
              onChange(
                chips.filter((other) => other !== chip),
                text,
              )
            }
            className="max-w-full justify-center py-1 pl-2"
          >
            <Badge tone="accent" endIcon={X}>
              {chip}
            </Badge>
          </Tappable>
        ))}
        {/* Multi-line, because a one-line input flattens a pasted list. */}
        <BareInput
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          enterKeyHint="next"
          placeholder={chips.length === 0 ? t("editor.chipHint") : undefined}
          value={text}
          onChangeText={change}
          onSubmitEditing={submit}
          onFocusChange={setFocused}
          className="grow basis-28"
          {...input}
        />
      </View>
    </Field>
  );
}
