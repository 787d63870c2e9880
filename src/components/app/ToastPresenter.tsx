import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { KeepToastsAbove, type ToastContent } from "@/stores/toast";
import { shadows } from "@/theme";

import { LiveText, TextButton } from "../ui";

function Notice({ message, failed, action }: ToastContent): ReactNode {
  function act(): void {
    Toast.hide();
    action?.onPress();
  }

  const ground = failed ? "bg-danger" : "bg-action";
  return (
    <View
      className={`mx-5 flex-row items-center gap-3 self-stretch rounded-control px-4 ${ground}`}
      style={shadows.floating}
    >
      <LiveText role="alert" variant="label" color="action-label" className="my-3 flex-1">
        {message}
      </LiveText>
      {action && <TextButton color="action-label" label={action.label} onPress={act} />}
    </View>
  );
}

// The library only slides a toast out of sight, where its button could still take focus.
const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => (isVisible ? <Notice {...(props as ToastContent)} /> : null),
};

export function ToastPresenter({ children }: { children: ReactNode }): ReactNode {
  const { left, right, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => state.height);
  const reducedMotion = useReducedMotion();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <KeepToastsAbove value={setBarHeight}>
      {children}
      <View
        pointerEvents="box-none"
        className="absolute top-0 overflow-hidden"
        style={{ left, right, bottom: Math.max(keyboard, bottom) + barHeight }}
      >
        <Toast
          type="notice"
          config={CONFIG}
          position="bottom"
          bottomOffset={14}
          avoidKeyboard={false}
          animationConfig={{ type: "timing", duration: reducedMotion ? 0 : 160 }}
        />
      </View>
    </KeepToastsAbove>
  );
}
