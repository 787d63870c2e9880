import type { ReactNode } from "react";

import { Bar } from "./Bar";

export function ProgressBar({ label, value }: { label: string; value: number }): ReactNode {
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      value={value}
    />
  );
}
