import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, Screen } from "@/components/layout";
import { GroupDialog, type GroupToEdit } from "@/components/synonyms/GroupDialog";
import { GroupList } from "@/components/synonyms/GroupList";
import { Button } from "@/components/ui";

export default function Synonyms(): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<GroupToEdit>();
  const add = (): void => setEditing({ id: null, terms: [] });
  return (
    <Screen
      header={<Header title={t("synonyms.title")} />}
      actions={<Button icon={Plus} label={t("synonyms.add")} onPress={add} />}
    >
      <GroupList onEdit={setEditing} />
      {editing && <GroupDialog group={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
