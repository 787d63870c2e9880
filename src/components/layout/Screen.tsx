import { use, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { KeepToastsAbove } from "@/stores/toast";

import { DoubleTapShield } from "./DoubleTapShield";

interface ScreenProps {
  header?: ReactNode;
  /** The pinned bottom bar. Its buttons wrap onto more lines when text is large. */
  actions?: ReactNode;
  /** Changes when the bar's buttons take on a new meaning within one screen. */
  step?: string;
  /** A `ScrollBody` or a `ListBody`. */
  children: ReactNode;
}

/** The frame of every screen. It shrinks for the keyboard, so the bottom bar stays above it. */
export function Screen({ header, actions, step, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keepToastsAbove = use(KeepToastsAbove);
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View
        className={header ? "border-b border-divider bg-surface" : "bg-background"}
        style={{ ...sides, paddingTop: insets.top }}
      >
        {header ? (
          <View className="min-h-16 flex-row items-center px-2.5 py-2">{header}</View>
        ) : null}
      </View>
      <View role="main" className="flex-1 bg-background" style={sides}>
        {children}
      </View>
      <View
        className={actions ? "border-t border-divider bg-surface" : "bg-background"}
        style={{ ...sides, paddingBottom: insets.bottom }}
      >
        {actions ? (
          <View
            className="flex-row flex-wrap items-center gap-2.5 px-5 py-3"
            onLayout={({ nativeEvent }) => keepToastsAbove(nativeEvent.layout.height)}
          >
            {actions}
            <DoubleTapShield key={step} />
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
