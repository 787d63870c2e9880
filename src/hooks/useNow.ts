import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The time to the minute, for a screen that may be left open overnight. */
export function useNow(): number {
  const [now, setNow] = useState(thisMinute);
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => setNow(thisMinute());
      refresh();
      const timer = setInterval(refresh, MINUTE_MS);
      const appState = AppState.addEventListener("change", refresh);
      return () => {
        clearInterval(timer);
        appState.remove();
      };
    }, []),
  );
  return now;
}
