import Table from "lucide-react-native/icons/table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CaseFilter } from "@/core/library/filter";
import { useOpen } from "@/hooks/useOpen";

import { Button } from "../ui";

interface CaseLogButtonProps {
  filter: CaseFilter;
  variant: "primary" | "secondary";
}

export function CaseLogButton({ filter, variant }: CaseLogButtonProps): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  return (
    <Button
      variant={variant}
      icon={Table}
      label={t(variant === "primary" ? "settings.caseLog" : "library.exportLog")}
      onPress={() => open({ pathname: "/case-log", params: { ...filter } })}
    />
  );
}
