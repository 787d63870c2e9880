import { useRouter } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNotebook } from "@/stores/notebook";
import { useServices } from "@/stores/services";
import { showFailure, showToast } from "@/stores/toast";

import { TextField } from "../forms";
import { Button, Callout, Dialog, MenuRow } from "../ui";

function DeleteAllDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { eraser } = useServices();
  const router = useRouter();
  const [typed, setTyped] = useState("");
  const [leaving, setLeaving] = useState<{ erase(): void }>();

  function erase(): void {
    onClose();
    try {
      notebook.eraseAll(eraser);
    } catch {
      return showFailure(t("backup.deleteAll.failed"));
    }
    showToast({ message: t("backup.deleteAll.done") });
    router.dismissTo("/");
  }

  return (
    <Dialog
      title={t("backup.deleteAll.question")}
      message={t("backup.deleteAll.warning")}
      onClose={onClose}
      leaveThen={leaving?.erase}
    >
      <Callout
        icon={TriangleAlert}
        tone="caution"
        title={t("backup.deleteAll.check")}
        message={t("backup.deleteAll.checkNote")}
      />
      <TextField
        label={t("backup.deleteAll.field")}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label={t("backup.deleteAll.confirm")}
        disabled={typed.trim() !== t("backup.deleteAll.word")}
        onPress={() => setLeaving({ erase })}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuRow
        destructive
        icon={Trash}
        label={t("backup.deleteAll.title")}
        detail={t("backup.deleteAll.detail")}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteAllDialog onClose={() => setAsking(false)} />}
    </>
  );
}
