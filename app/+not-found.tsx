import type { ReactNode } from "react";

import { MissingScreen } from "@/components/app/MissingScreen";

export default function NotFound(): ReactNode {
  return <MissingScreen what="page" />;
}
