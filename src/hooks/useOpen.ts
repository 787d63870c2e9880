import { useNavigation, useRouter, type Href } from "expo-router";
import { useCallback } from "react";

/** Pushes a screen. The second tap of a double tap finds this one covered, and does nothing. */
export function useOpen(): (href: Href) => void {
  const router = useRouter();
  const navigation = useNavigation();
  return useCallback(
    (href) => {
      if (navigation.isFocused()) router.push(href);
    },
    [router, navigation],
  );
}

export function caseHref(id: string): Href {
  return { pathname: "/case/[id]", params: { id } };
}
