import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Heading } from "./Heading";
import { IconButton } from "./IconButton";
import { Overlay, type OverlayProps } from "./Overlay";

const SLIDE = { duration: 200 };

// The library's own background and handle each announce themselves as a slider.
function Background({ style }: Pick<ViewProps, "style">): ReactNode {
  return <View style={style} className="rounded-t-card bg-surface" />;
}

function Handle(): ReactNode {
  return <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-outline" />;
}

/** Catches a tap outside the sheet. Screen readers and keyboards use its Close button. */
function Scrim({ onPress }: { onPress(): void }): ReactNode {
  return (
    <View
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}

/** Mount it to show it. For a list of choices, `useAsk` does this in one awaited call. */
export function Sheet({ children, ...overlay }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      {/* A modal is its own native window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView>
        <Scrim onPress={overlay.onClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={Background}
          handleComponent={Handle}
          animationConfigs={SLIDE}
          topInset={insets.top + 24}
          enablePanDownToClose
          // Otherwise the sheet takes the drags meant for a chip row or a calendar inside it.
          enableContentPanningGesture={false}
          onClose={overlay.onClose}
        >
          <BottomSheetScrollView>
            <View
              className="gap-2.5 px-5"
              style={{
                marginLeft: insets.left,
                marginRight: insets.right,
                paddingBottom: insets.bottom + 20,
              }}
            >
              <View className="-mr-2.5 flex-row items-center">
                <Heading variant="title" className="flex-1">
                  {overlay.title}
                </Heading>
                <IconButton icon={X} label={t("common.close")} onPress={overlay.onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}
