import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOpen } from "@/hooks/useOpen";

import { Button } from "../ui";

export function NewCaseButton(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  return <Button icon={Plus} label={t("editor.newCase")} onPress={() => open("/editor")} />;
}
