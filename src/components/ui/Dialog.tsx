import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { shadows } from "@/theme";

import { Heading } from "./Heading";
import { Overlay, type OverlayProps } from "./Overlay";
import { Text } from "./Text";

interface DialogProps extends OverlayProps {
  message?: string;
}

/**
 * Mount it to show it. A tap outside does not close it, since that could lose what was typed.
 * For a plain question, `useAsk` does all this in one awaited call.
 */
export function Dialog({ message, children, ...overlay }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 justify-center px-5"
          style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
        >
          <View
            className="w-full max-w-[420px] shrink self-center rounded-card bg-surface"
            style={shadows.floating}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2.5 p-5">
              <View className="mb-1.5 gap-1">
                <Heading variant="title">{overlay.title}</Heading>
                {message ? <Text>{message}</Text> : null}
              </View>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
