import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileClock from "lucide-react-native/icons/file-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Case } from "@/core/case/case";
import type { PastVersion } from "@/core/notebook/types";
import { useOpen } from "@/hooks/useOpen";
import { describeDaysLeft, describeDifference, formatKeptAt } from "@/i18n/versionText";

import { Card, GestureRow, Icon, IconBadge, Text } from "../ui";
import { versionHref } from "./versionHref";

export function VersionRow({
  version,
  present,
}: {
  version: PastVersion;
  present: Case;
}): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const when = t("history.replaced.when", { when: formatKeptAt(version) });
  const difference = describeDifference(t, version, present);
  const left = describeDaysLeft(t, version);
  return (
    <GestureRow
      label={`${when}, ${difference}, ${left}`}
      onPress={() => open(versionHref(version))}
    >
      <Card className="flex-row items-center gap-3 p-3.5">
        <IconBadge icon={FileClock} />
        <View className="flex-1">
          <Text variant="strong">{when}</Text>
          <Text variant="caption" color="body">
            {difference}
          </Text>
          <Text variant="meta">{left}</Text>
        </View>
        <Icon icon={ChevronRight} color="quiet" size={18} />
      </Card>
    </GestureRow>
  );
}
