import type { ReactNode } from "react";

import { NoticeScreen } from "@/components/app/NoticeScreen";
import { useGoBack } from "@/hooks/useGoBack";

export default function Notice(): ReactNode {
  return <NoticeScreen onAccept={useGoBack()} />;
}
