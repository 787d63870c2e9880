import type { Href } from "expo-router";

import type { PastVersion } from "@/core/notebook/types";

export function versionHref({ record, keptAt }: PastVersion): Href {
  return { pathname: "/case/[id]/version", params: { id: record.id, keptAt } };
}
