import { useTranslation } from "react-i18next";

import { usePickedBackupStore } from "@/stores/pickedBackup";
import { useServices } from "@/stores/services";
import { showFailure } from "@/stores/toast";

import { useOneAtATime } from "./useOneAtATime";
import { useOpen } from "./useOpen";

/** Opens the file picker, and keeps the choice for the import screen. */
export function usePickBackup(onPicked?: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const { files } = useServices();
  const picked = usePickedBackupStore();
  return useOneAtATime(async () => {
    const file = await files.pick().catch(() => showFailure(t("backup.import.pickFailed")));
    if (!file) return;
    picked.setState(({ picks }) => ({ file, picks: picks + 1 }));
    onPicked?.();
  });
}

/** Opens the file picker, then the preview of what was picked. */
export function useImportBackup(): () => Promise<void> {
  const open = useOpen();
  return usePickBackup(() => open("/import"));
}
