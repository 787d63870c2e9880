import { useRouter } from "expo-router";
import FileClock from "lucide-react-native/icons/file-clock";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PastVersion } from "@/core/notebook/types";
import { useGoBack } from "@/hooks/useGoBack";
import { caseHref } from "@/hooks/useOpen";
import { useWrite } from "@/hooks/useWrite";
import { describeDaysLeft, describeDifference, formatKeptAt } from "@/i18n/versionText";
import { useNotebook } from "@/stores/notebook";
import { showToast } from "@/stores/toast";

import { CaseHeadline } from "../case/CaseHeadline";
import { CaseSections } from "../case/CaseSections";
import { Header, Screen, ScrollBody } from "../layout";
import { Button, Callout } from "../ui";

/** A deleted case or an earlier version, read-only. */
export function PastVersionScreen({ version }: { version: PastVersion }): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const router = useRouter();
  const goBack = useGoBack();
  const write = useWrite();
  const { record } = version;
  // Read once, so that the screen does not change while it slides away after a restore.
  const [present] = useState(() => notebook.getCase(record.id));
  const [restored, setRestored] = useState(false);
  const kind = present ? "replaced" : "deleted";

  function restore(): void {
    if (!write(() => notebook.restore(version))) return;
    setRestored(true);
    showToast({ message: t(`history.${kind}.restored`) });
    if (present) router.dismissTo(caseHref(record.id));
    else goBack();
  }

  const label = t(`history.${kind}.restore`);
  return (
    <Screen
      header={<Header title={t(`history.${kind}.one`)} />}
      actions={<Button icon={RotateCcw} label={label} disabled={restored} onPress={restore} />}
    >
      <ScrollBody>
        <Callout
          icon={present ? FileClock : Trash}
          tone="caution"
          title={t(`history.${kind}.when`, { when: formatKeptAt(version) })}
          message={present ? describeDifference(t, version, present) : describeDaysLeft(t, version)}
        />
        <CaseHeadline content={record} />
        <CaseSections content={record} />
      </ScrollBody>
    </Screen>
  );
}
