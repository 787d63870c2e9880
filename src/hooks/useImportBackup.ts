import { useTranslation } from "react-i18next";

import { usePickedBackupStore } from "@/stores/pickedBackup";
import { useServices } from "@/stores/services";
import { showToast } from "@/stores/toast";

import { useOpen } from "./useOpen";

/** Opens the file picker, and says whether the user chose a file. */
export function usePickBackup(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { files } = useServices();
  const picked = usePickedBackupStore();
  return async () => {
    const file = await files
      .pick()
      .catch(() => showToast({ message: t("backup.import.pickFailed"), failed: true }));
    if (file) picked.setState(({ picks }) => ({ file, picks: picks + 1 }));
    return Boolean(file);
  };
}

/** Opens the file picker, then the preview of what was picked. */
export function useImportBackup(): () => Promise<void> {
  const pick = usePickBackup();
  const open = useOpen();
  return async () => {
    if (await pick()) open("/import");
  };
}
