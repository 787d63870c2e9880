import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/app/MissingScreen";
import { CaseDetail } from "@/components/detail/CaseDetail";
import { useBackWhenGone } from "@/hooks/useBackWhenGone";
import { useCase } from "@/stores/notebook";

export default function Detail(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const record = useBackWhenGone(useCase(id));
  if (!record) return <MissingScreen what="case" />;
  return <CaseDetail record={record} justCreated={from === "new"} />;
}
