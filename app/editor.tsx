import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { MissingScreen } from "@/components/app/MissingScreen";
import { CaseEditor } from "@/components/editor/CaseEditor";
import { DraftInTheWay } from "@/components/editor/DraftInTheWay";
import { dayOf } from "@/core/case/day";
import { editCase, editDraft, editNewCase, type Editing } from "@/core/case/editing";
import { SECTIONS } from "@/core/case/sections";
import { useCase, useNotebook } from "@/stores/notebook";

type Params = { id?: string; section?: string; after?: string; resume?: string };

export default function Editor(): ReactNode {
  const { id, section, after, resume } = useLocalSearchParams<Params>();
  const notebook = useNotebook();
  const record = useCase(id);
  const previous = useCase(after);
  const { draft } = notebook.getState();

  const fresh = (): Editing =>
    record ? editCase(record) : editNewCase(dayOf(new Date()), previous);

  const [editing, setEditing] = useState(() =>
    draft ? (resume ? editDraft(draft, notebook) : null) : fresh(),
  );

  if (id && !record) return <MissingScreen what="case" />;
  if (editing) {
    return (
      <CaseEditor
        editing={editing}
        openedFrom={id}
        startAt={SECTIONS.find((name) => name === section)}
      />
    );
  }
  return (
    draft && (
      <DraftInTheWay
        draft={draft}
        onResume={() => setEditing(editDraft(draft, notebook))}
        onDiscarded={() => setEditing(fresh())}
      />
    )
  );
}
