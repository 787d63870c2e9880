import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useGoBack } from "@/hooks/useGoBack";

import { Heading, IconButton } from "../ui";

interface BackButtonProps {
  /** A cross in place of the arrow, for a task that is left rather than a place. */
  closes?: boolean;
  onBack?(): void;
}

export function BackButton({ closes, onBack }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon={closes ? X : ChevronLeft}
      label={t(closes ? "common.close" : "common.back")}
      onPress={onBack ?? goBack}
    />
  );
}

interface HeaderProps extends BackButtonProps {
  title: string;
  action?: ReactNode;
}

export function Header({ title, action, ...back }: HeaderProps): ReactNode {
  return (
    <>
      <View className="min-w-14 items-start">
        <BackButton {...back} />
      </View>
      <Heading variant="title" aria-level={1} className="flex-1 text-center">
        {title}
      </Heading>
      <View className="min-w-14 items-end">{action}</View>
    </>
  );
}
