import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { createI18n } from "@/i18n";
import { createQuestionStore, QuestionContext } from "@/stores/questions";
import { usePalette } from "@/theme";
import { FONTS } from "@/theme/fonts";

import { QuestionPresenter } from "./QuestionPresenter";
import { ToastPresenter } from "./ToastPresenter";

/** What every screen needs, whether or not the notebook opens. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const [i18n] = useState(createI18n);
  const [questions] = useState(createQuestionStore);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { background } = usePalette();
  const ready = fontsLoaded || fontError !== null;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <QuestionContext value={questions}>
            <StatusBar style="auto" />
            <ToastPresenter>{children}</ToastPresenter>
            <QuestionPresenter />
          </QuestionContext>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
