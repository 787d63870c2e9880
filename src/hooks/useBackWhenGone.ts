import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { useGoBack } from "./useGoBack";

/**
 * Leaves a screen once its subject is deleted, here or on a screen above. Returns the subject as
 * last seen, so that it stays drawn while the screen slides away.
 */
export function useBackWhenGone<Subject>(subject: Subject | undefined): Subject | undefined {
  const [lastSeen, setLastSeen] = useState(subject);
  if (subject && subject !== lastSeen) setLastSeen(subject);

  const leaving = useIsFocused() && !subject && lastSeen !== undefined;
  const leave = useEffectEvent(useGoBack());
  useEffect(() => {
    if (leaving) leave();
  }, [leaving]);

  return subject ?? lastSeen;
}
