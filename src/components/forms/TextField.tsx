import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { BareInput, type InputProps } from "./BareInput";
import { Field, outlineClasses, type FieldProps } from "./Field";

/** It takes no `maxLength`: pasted text over a limit gets an error, never a silent cut. */
export type TextFieldProps = FieldProps & Omit<InputProps, "maxLength" | "onFocus" | "onBlur">;

export function TextField(props: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={props.label} error={props.error}>
      <View className={outlineClasses(focused, props.error)}>
        <BareInput
          scrollEnabled={false}
          textAlignVertical={props.multiline ? "top" : undefined}
          {...props}
          onFocusChange={setFocused}
        />
      </View>
    </Field>
  );
}
