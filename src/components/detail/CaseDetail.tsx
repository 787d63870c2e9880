import { useRouter } from "expo-router";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Pencil from "lucide-react-native/icons/pencil";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Case } from "@/core/case/case";
import { useOpen } from "@/hooks/useOpen";
import { formatAgo } from "@/i18n/dates";

import { CaseHeadline } from "../case/CaseHeadline";
import { CaseSections } from "../case/CaseSections";
import { Header, Screen, ScrollBody } from "../layout";
import { Button, Card, IconButton, MenuRow, Text, TextButton } from "../ui";
import { useCaseActions } from "./useCaseActions";

interface CaseDetailProps {
  record: Case;
  justCreated: boolean;
}

export function CaseDetail({ record, justCreated }: CaseDetailProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const open = useOpen();
  const { changeStatus, showMenu } = useCaseActions(record);
  const { id } = record;

  const menu = <IconButton icon={EllipsisVertical} label={t("detail.more")} onPress={showMenu} />;
  return (
    <Screen
      header={<Header title={t("detail.title")} action={menu} />}
      actions={
        <>
          <Button
            variant="secondary"
            icon={Pencil}
            label={t("common.edit")}
            onPress={() => open({ pathname: "/editor", params: { id } })}
          />
          <Button
            icon={ScanSearch}
            label={t("detail.findSimilar")}
            onPress={() => open({ pathname: "/search", params: { similarTo: id } })}
          />
        </>
      }
    >
      <ScrollBody>
        <CaseHeadline
          content={record}
          action={<TextButton label={t("detail.changeStatus")} onPress={changeStatus} />}
        />
        {justCreated && (
          <Card className="px-4 py-3">
            <MenuRow
              icon={CopyPlus}
              label={t("detail.another")}
              detail={t("detail.anotherNote")}
              onPress={() => router.replace({ pathname: "/editor", params: { after: id } })}
            />
          </Card>
        )}
        <CaseSections
          content={record}
          onEdit={(section) => open({ pathname: "/editor", params: { id, section } })}
          chipActions={{
            tags: (tag) => open({ pathname: "/library", params: { tag } }),
            diagnoses: (diagnosis) => open({ pathname: "/library", params: { diagnosis } }),
          }}
        />
        <Text variant="meta" className="text-center">
          {t("detail.timestamps", {
            created: formatAgo(t, record.createdAt),
            updated: formatAgo(t, record.updatedAt),
          })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
