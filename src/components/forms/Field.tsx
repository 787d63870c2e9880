import type { ReactNode } from "react";
import { View } from "react-native";

import { LiveText, Text } from "../ui";

export interface FieldProps {
  label: string;
  error?: string;
}

export function Field({ label, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      {/* The control carries the same label, so a screen reader need not hear it twice. */}
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({ error }: Pick<FieldProps, "error">): ReactNode {
  return error ? (
    <LiveText role="alert" variant="label" color="danger">
      {error}
    </LiveText>
  ) : null;
}

/** The outline of anything that is filled in. Padding makes up for the thinner border at rest. */
export function outlineClasses(focused: boolean, error?: string): string {
  const colour = error ? "border-danger" : focused ? "border-accent" : "border-outline";
  const width = focused || error ? "border-2 p-0" : "border p-px";
  return `rounded-control bg-surface ${width} ${colour}`;
}
