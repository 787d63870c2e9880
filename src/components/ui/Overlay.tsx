import { useEffect, type ReactNode } from "react";
import { Modal, Platform, View } from "react-native";

export interface OverlayProps {
  title: string;
  /** Called for Android's back, VoiceOver's escape gesture and the Escape key. */
  onClose(): void;
  /**
   * Hides the overlay and runs once it has gone. iOS drops a share sheet or a second dialog that
   * is presented while this one is still leaving.
   */
  leaveThen?: () => void;
  children: ReactNode;
}

/** The modal layer under dialogs and sheets. It takes focus while mounted, and gives it back. */
export function Overlay({ title, onClose, leaveThen, children }: OverlayProps): ReactNode {
  const waitsForDismissal = Platform.OS === "ios";
  useEffect(() => {
    if (!waitsForDismissal) leaveThen?.();
  }, [leaveThen, waitsForDismissal]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      visible={!leaveThen}
      onRequestClose={onClose}
      onDismiss={waitsForDismissal ? leaveThen : undefined}
    >
      <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </Modal>
  );
}
