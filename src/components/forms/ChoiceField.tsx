import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip, type ChoiceProps } from "../ui";
import { Field } from "./Field";

/** A few choices, all in view, of which one is chosen. */
export function ChoiceField<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Field label={props.label}>
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
        {props.options.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}
