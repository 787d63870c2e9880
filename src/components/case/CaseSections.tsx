import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isFilled, SECTION_FIELDS, SECTIONS, type Section } from "@/core/case/sections";
import { useTopFirst } from "@/hooks/useTopFirst";
import { summarise } from "@/i18n/caseText";

import { Card, Heading, IconBadge, Text, TextButton } from "../ui";
import { FieldList, type FieldListProps } from "./FieldList";
import { SECTION_ICONS } from "./sectionIcons";

interface CaseSectionsProps extends Pick<FieldListProps, "content" | "chipActions"> {
  onEdit?(section: Section): void;
}

/** A card for each filled section. The basics are left to `CaseHeadline`. */
export function CaseSections({ content, chipActions, onEdit }: CaseSectionsProps): ReactNode {
  const { t } = useTranslation();
  const filled = SECTIONS.filter(
    (section) =>
      section !== "basics" && SECTION_FIELDS[section].some((field) => isFilled(content, field)),
  );
  return useTopFirst(filled, 3).map((section) => {
    const fields = SECTION_FIELDS[section];
    const name = t(`cases.section.${section}`);
    return (
      <Card key={section} className="gap-3 px-4 pb-4 pt-3">
        <View className="-mb-1 min-h-11 flex-row flex-wrap items-center gap-x-3">
          <IconBadge icon={SECTION_ICONS[section]} />
          <Heading className="grow">{name}</Heading>
          {onEdit && (
            <TextButton
              label={t("common.edit")}
              spokenLabel={t("detail.editSection", { section: name })}
              onPress={() => onEdit(section)}
            />
          )}
        </View>
        {section === "patient" ? (
          <Text selectable>{summarise(t, content, fields)}</Text>
        ) : (
          <FieldList content={content} fields={fields} chipActions={chipActions} />
        )}
      </Card>
    );
  });
}
