import type { ReactNode } from "react";

import { WhenLoaded } from "@/components/layout";
import { StudyRound } from "@/components/study/StudyRound";
import { useFilterParams } from "@/hooks/useFilterParams";

export default function Round(): ReactNode {
  const [filter] = useFilterParams();
  return (
    <WhenLoaded>
      <StudyRound filter={filter} />
    </WhenLoaded>
  );
}
