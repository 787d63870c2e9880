import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError } from "../forms";
import { Icon, Text } from "../ui";
import type { DraftStatus } from "./useDraft";

/** Always takes the same room, so that Save never moves under a thumb. */
export function DraftNote({ status }: { status: DraftStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="w-[40%] flex-row items-center gap-1.5">
      {status === "failed" && <FieldError error={t("editor.draft.failed")} />}
      {status === "saved" && (
        <>
          <Icon icon={Check} color="quiet" size={16} />
          <Text variant="meta" className="shrink">
            {t("editor.draft.saved")}
          </Text>
        </>
      )}
    </View>
  );
}
