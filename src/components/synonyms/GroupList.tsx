import BookA from "lucide-react-native/icons/book-a";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { browseSynonyms, TOPICS, type ListedGroup, type Shelf } from "@/core/synonyms/browse";
import { useNotebookState } from "@/stores/notebook";

import { SearchField } from "../forms";
import { ListBody } from "../layout";
import { Card, ChipRow, EditableRow, EmptyState, Text } from "../ui";

const SHELVES: readonly Shelf[] = ["own", ...TOPICS];

export function GroupList({ onEdit }: { onEdit(group: ListedGroup): void }): ReactNode {
  const { t } = useTranslation();
  const own = useNotebookState((state) => state.synonymGroups);
  const [shelf, setShelf] = useState<Shelf>();
  const [typed, setTyped] = useState("");
  const groups = useMemo(() => browseSynonyms(own, shelf, typed), [own, shelf, typed]);

  function row(group: ListedGroup): ReactNode {
    const terms = group.terms.join(" · ");
    const topic = t(`synonyms.topic.${group.shelf}`);
    return group.shelf === "own" ? (
      <EditableRow
        title={terms}
        detail={topic}
        spokenLabel={t("synonyms.editNamed", { terms })}
        onPress={() => onEdit(group)}
      />
    ) : (
      <Card accessible className="px-4 py-3">
        <Text variant="strong">{group.terms[0]}</Text>
        <Text>{group.terms.slice(1).join(" · ")}</Text>
        <Text variant="meta">{topic}</Text>
      </Card>
    );
  }

  return (
    <ListBody
      items={groups}
      keyOf={(group) => group.id}
      getItemType={(group) => String(group.shelf === "own")}
      renderRow={row}
      header={
        <>
          <SearchField label={t("synonyms.search")} value={typed} onChangeText={setTyped} />
          <ChipRow
            label={t("synonyms.topicLabel")}
            options={[
              { value: undefined, label: t("common.all") },
              ...SHELVES.map((value) => ({ value, label: t(`synonyms.topic.${value}`) })),
            ]}
            value={shelf}
            onChange={setShelf}
          />
          <Text variant="caption">{t("synonyms.intro")}</Text>
        </>
      }
      empty={
        <EmptyState
          icon={BookA}
          title={t("synonyms.none.title")}
          message={t("synonyms.none.message")}
        />
      }
    />
  );
}
