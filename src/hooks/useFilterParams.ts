import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { readFilter, type CaseFilter } from "@/core/library/filter";

/** A filter that starts as the link that opened the screen asks. */
export function useFilterParams(): [CaseFilter, (filter: CaseFilter) => void] {
  const params = useLocalSearchParams();
  return useState(() => readFilter(params));
}
