import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isChipField, type CaseContent, type CaseField, type ChipField } from "@/core/case/case";
import { isFilled } from "@/core/case/sections";
import { fieldText } from "@/i18n/caseText";

import { Badge, Rule, Tappable, Text } from "../ui";

export interface FieldListProps {
  content: CaseContent;
  fields: readonly CaseField[];
  /** Makes the chips of these fields into buttons. */
  chipActions?: Partial<Record<ChipField, (chip: string) => void>>;
  /** Rewrites the user's text, as Study does to hide a diagnosis. */
  present?(text: string): string;
}

function Entry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="meta">{label}</Text>
      {children}
    </View>
  );
}

/** The filled ones among some fields of a case, read-only. */
export function FieldList(props: FieldListProps): ReactNode {
  const { content, fields, chipActions, present = (text: string) => text } = props;
  const { t } = useTranslation();

  function chip(field: ChipField, text: string): ReactNode {
    const act = chipActions?.[field];
    if (!act) return <Badge key={text}>{present(text)}</Badge>;
    return (
      <Tappable
        key={text}
        aria-label={t("detail.casesSharing", { name: text })}
        onPress={() => act(text)}
        className="max-w-full justify-center"
      >
        <Badge tone="accent" endIcon={ChevronRight}>
          {text}
        </Badge>
      </Tappable>
    );
  }

  function tests(): ReactNode {
    return content.diagnostics.map((test, index) => (
      <Fragment key={index}>
        {index > 0 && <Rule />}
        <Entry label={present(test.name)}>
          <Text selectable color={test.result ? "body" : "quiet"}>
            {test.result ? present(test.result) : t("detail.noResult")}
          </Text>
        </Entry>
      </Fragment>
    ));
  }

  function entry(field: CaseField): ReactNode {
    if (field === "diagnostics") return <Fragment key={field}>{tests()}</Fragment>;
    const chipField = isChipField(field) && field;
    const spacing = chipField && chipActions?.[chipField] ? "-my-1.5 gap-x-1.5" : "gap-1.5";
    return (
      <Entry key={field} label={t(`cases.field.${field}`)}>
        {chipField ? (
          <View className={`flex-row flex-wrap ${spacing}`}>
            {content[chipField].map((text) => chip(chipField, text))}
          </View>
        ) : (
          <Text selectable>{present(fieldText(t, content, field))}</Text>
        )}
      </Entry>
    );
  }

  return fields.filter((field) => isFilled(content, field)).map(entry);
}
