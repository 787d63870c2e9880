import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { usePalette } from "@/theme";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface BareInputProps extends InputProps {
  label: string;
  error?: string;
  onFocusChange(focused: boolean): void;
}

/** A text input with no outline. Autocorrect is off, since it turns clinical words into others. */
export function BareInput(props: BareInputProps): ReactNode {
  const { label, error, onFocusChange, className = "", ...rest } = props;
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      accessibilityHint={error}
      autoComplete="off"
      autoCorrect={false}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.accent}
      className={`min-h-11 px-3 pb-2 pt-3 font-plain text-base text-body web:outline-none ${className}`}
      {...rest}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
    />
  );
}
