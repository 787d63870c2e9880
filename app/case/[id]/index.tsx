import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { MissingScreen } from "@/components/app/MissingScreen";
import { CaseDetail } from "@/components/detail/CaseDetail";
import type { Case } from "@/core/case/case";
import { useGoBack } from "@/hooks/useGoBack";
import { useCase } from "@/stores/notebook";

export default function Detail(): ReactNode {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const goBack = useGoBack();
  // A case deleted here stays drawn while the screen slides away.
  const [leaving, setLeaving] = useState<Case>();
  const record = useCase(id) ?? leaving;

  function leave(): void {
    setLeaving(record);
    goBack();
  }

  if (!record) return <MissingScreen what="case" />;
  return <CaseDetail record={record} justCreated={from === "new"} onDeleted={leave} />;
}
