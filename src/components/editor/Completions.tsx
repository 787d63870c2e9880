import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { completionsFor, type CompletedField } from "@/core/library/completion";
import { useNotebookState } from "@/stores/notebook";

import { Chip, Text } from "../ui";

interface CompletionsProps {
  field: CompletedField;
  typed: string;
  taken?: readonly string[];
  onPick(value: string): void;
}

/** One line of the user's own earlier entries, under the field being typed in. */
export function Completions({ field, typed, taken, onPick }: CompletionsProps): ReactNode {
  const { t } = useTranslation();
  const cases = useNotebookState((state) => state.cases);
  const offered = completionsFor(cases, field, typed, taken);
  if (offered.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 mt-2"
      contentContainerClassName="items-center gap-2 px-4"
    >
      <Text variant="meta">{t("editor.usedBefore")}</Text>
      {offered.map((value) => (
        <Chip
          key={value}
          label={value}
          spokenLabel={t("editor.use", { value })}
          onPress={() => onPick(value)}
        />
      ))}
    </ScrollView>
  );
}
