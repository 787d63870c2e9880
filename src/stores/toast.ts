import { createContext } from "react";
import Toast from "react-native-toast-message";

export interface ToastContent {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress(): void };
}

/** Each bottom bar reports its height here, so that no toast covers a button. */
export const KeepToastsAbove = createContext<(height: number) => void>(() => {});

export function showToast(content: ToastContent): void {
  Toast.show({
    type: "notice",
    props: content,
    visibilityTime: content.action || content.failed ? 8000 : 4000,
  });
}

export function showFailure(message: string): void {
  showToast({ message, failed: true });
}
