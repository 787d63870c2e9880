import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { STATUSES } from "@/core/case/case";
import { countByStatus } from "@/core/library/tally";
import { useOpen } from "@/hooks/useOpen";
import { useNotebookState } from "@/stores/notebook";

import { STATUS_TONES } from "../case/StatusBadge";
import { CountCard } from "../ui";

const ICONS = { open: FolderOpen, follow_up: Clock, closed: Check };

export function StatusCounts(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const cases = useNotebookState((state) => (state.loaded ? state.cases : undefined));
  const counts = useMemo(() => cases && countByStatus(cases), [cases]);
  return (
    <View className="flex-row flex-wrap gap-2">
      {STATUSES.map((status) => (
        <CountCard
          key={status}
          count={counts?.[status]}
          label={t(`cases.status.${status}`)}
          icon={ICONS[status]}
          tone={STATUS_TONES[status]}
          onPress={() => open({ pathname: "/library", params: { status } })}
        />
      ))}
    </View>
  );
}
