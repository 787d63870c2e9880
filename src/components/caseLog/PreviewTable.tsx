import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { CaseField } from "@/core/case/case";
import type { CaseLog } from "@/core/caseLog/log";
import { printedText } from "@/core/caseLog/words";
import { caseWords } from "@/i18n/caseLogWords";

import { Text } from "../ui";

const SHORT_FIELDS: readonly CaseField[] = [
  "dateSeen",
  "patientName",
  "species",
  "age",
  "sex",
  "weightKg",
  "status",
];

const widthOf = (field: CaseField): string => (SHORT_FIELDS.includes(field) ? "w-20" : "w-28");

export function PreviewTable({ cases, columns }: CaseLog): ReactNode {
  const { t } = useTranslation();
  const words = caseWords(t);
  return (
    <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
      <View role="table" aria-label={t("caseLog.preview")} className="grow">
        <View role="row" className="flex-row items-end gap-3 px-4 py-2">
          {columns.map((field) => (
            <Text
              key={field}
              role="columnheader"
              variant="badge"
              color="accent"
              className={widthOf(field)}
            >
              {words.field[field]}
            </Text>
          ))}
        </View>
        {cases.map((record) => (
          <View
            key={record.id}
            role="row"
            className="flex-row gap-3 border-t border-divider px-4 py-2"
          >
            {columns.map((field) => (
              <Text
                key={field}
                role="cell"
                variant={field === "title" ? "badge" : "meta"}
                color="body"
                numberOfLines={3}
                className={widthOf(field)}
              >
                {printedText(record, field, words)}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
