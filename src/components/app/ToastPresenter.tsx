import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import type { ToastContent } from "@/stores/toast";
import { shadows } from "@/theme";

import { LiveText, TextButton } from "../ui";

const CLEAR_OF_BOTTOM_BAR = 88;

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

export function ToastPresenter(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => state.height);
  const reducedMotion = useReducedMotion();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ bottom: Math.max(keyboard, insets.bottom) }}
    >
      <Toast
        config={CONFIG}
        position="bottom"
        bottomOffset={CLEAR_OF_BOTTOM_BAR}
        avoidKeyboard={false}
        animationConfig={{ type: "timing", duration: reducedMotion ? 0 : 160 }}
      />
    </View>
  );
}
