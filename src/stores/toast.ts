import Toast from "react-native-toast-message";

export interface ToastContent {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: "notice",
    props: content,
    visibilityTime: content.action || content.failed ? 8000 : 4000,
  });
}
