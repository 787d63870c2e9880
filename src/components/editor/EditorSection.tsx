import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { shorten } from "@/core/case/limits";
import type { Section } from "@/core/case/sections";

import { SECTION_ICONS } from "../case/sectionIcons";
import { Card, GestureRow, Icon, IconBadge, Text } from "../ui";
import type { FormControls } from "./useFormLayout";

/** More than fits on the line, and few enough for a screen reader to read out. */
const SUMMARY_LENGTH = 120;

interface ToggleProps {
  section: Section;
  controls: FormControls;
  /** What a closed section holds. An open one has none. */
  summary?: string;
  error?: string;
}

const Toggle = memo(function Toggle({ section, controls, summary, error }: ToggleProps): ReactNode {
  const { t } = useTranslation();
  const open = summary === undefined;
  return (
    <GestureRow expanded={open} onPress={() => controls.toggle(section)}>
      <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2.5">
        <IconBadge icon={SECTION_ICONS[section]} tone={error ? "danger" : "accent"} />
        <View className="flex-1">
          <Text variant="strong">{t(`cases.section.${section}`)}</Text>
          {!open && (
            <Text
              variant="caption"
              color={error ? "danger" : "quiet"}
              numberOfLines={error ? 3 : 1}
            >
              {error ?? shorten(summary, SUMMARY_LENGTH)}
            </Text>
          )}
        </View>
        <Icon icon={open ? ChevronUp : ChevronDown} color="quiet" />
      </View>
    </GestureRow>
  );
});

export function EditorSection({
  children,
  ...toggle
}: ToggleProps & { children?: ReactNode }): ReactNode {
  return (
    <View ref={toggle.controls.sectionRef(toggle.section)} collapsable={false}>
      <Card className="p-0">
        <Toggle {...toggle} />
        {children ? <View className="gap-3.5 px-4 pb-4">{children}</View> : null}
      </Card>
    </View>
  );
}
