import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** Smaller and greyer, for use inside a field or a row. The target stays the same size. */
  quiet?: boolean;
}

export function IconButton({ icon, label, onPress, quiet }: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} className="items-center justify-center">
      <Icon icon={icon} size={quiet ? 18 : 23} color={quiet ? "quiet" : "heading"} />
    </Tappable>
  );
}
