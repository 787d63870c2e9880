import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

const DOUBLE_TAP_MS = 300;

/** Briefly covers buttons that appear under a thumb, so that a double tap can't press them too. */
export function DoubleTapShield(): ReactNode {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up && <View className="absolute inset-0" onStartShouldSetResponder={() => true} />;
}
