import { useRouter } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { dayOf } from "@/core/case/day";
import { differs, latestDayFor, type Editing } from "@/core/case/editing";
import { checkForm, contentOf, isOverLimit } from "@/core/case/form";
import { SECTION_FIELDS, sectionOf, SECTIONS, type Section } from "@/core/case/sections";
import { caseHref } from "@/hooks/useOpen";
import { useWrite } from "@/hooks/useWrite";
import { describeCaseProblem } from "@/i18n/caseProblem";
import { summarise } from "@/i18n/caseText";
import { useNotebook } from "@/stores/notebook";
import { showToast } from "@/stores/toast";

import { Header, Screen } from "../layout";
import { Button, Callout } from "../ui";
import { DraftNote } from "./DraftNote";
import { EditorSection } from "./EditorSection";
import { SectionFields } from "./SectionFields";
import { useDraft } from "./useDraft";
import { useFormLayout } from "./useFormLayout";
import { useGuardedExit } from "./useGuardedExit";

/** Between the cursor and the keyboard stand the Save bar and a line of completions. */
const ROOM_BELOW_CURSOR = 160;

interface CaseEditorProps {
  editing: Editing;
  startAt?: Section;
  /** The case whose screen lies under the editor. A resumed draft may be of another. */
  openedFrom?: string;
}

export function CaseEditor({
  editing,
  startAt = "basics",
  openedFrom,
}: CaseEditorProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const notebook = useNotebook();
  const write = useWrite();
  const { caseId, caveat } = editing;

  const [form, setForm] = useState(editing.form);
  const [triedToSave, setTriedToSave] = useState(false);
  const saved = useRef(false);
  const changed = differs(form, editing.untouched);
  const checked = checkForm(form, latestDayFor(editing, dayOf(new Date())));
  const problems = checked.ok ? [] : checked.problems.filter((p) => triedToSave || isOverLimit(p));
  const typed = contentOf(form);

  const { openSections, controls, scroller, content } = useFormLayout(startAt, caseId === null);
  const draft = useDraft(caseId, form, changed);
  const leave = useGuardedExit(changed, {
    keepDraft: () => write(() => notebook.saveDraft(caseId, form)),
    discard: draft.drop,
  });

  function save(): void {
    if (saved.current) return;
    if (!checked.ok) {
      setTriedToSave(true);
      if (checked.problems[0]) controls.goTo(checked.problems[0], "scroll");
      return;
    }
    saved.current = write(() => {
      const { id } = notebook.saveCase(caseId, checked.value);
      draft.drop();
      showToast({ message: t("editor.saved") });
      leave(() =>
        id === openedFrom
          ? router.dismissTo(caseHref(id))
          : router.replace({
              pathname: "/case/[id]",
              params: { id, from: caseId ? "draft" : "new" },
            }),
      );
    });
  }

  return (
    <Screen
      header={<Header closes title={t(caseId ? "editor.editCase" : "editor.newCase")} />}
      actions={
        <>
          <DraftNote status={draft.status} />
          <Button label={t("common.save")} onPress={save} />
        </>
      }
    >
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={ROOM_BELOW_CURSOR}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} className="gap-3 px-5 pb-6 pt-4">
          {caveat && (
            <Callout
              icon={TriangleAlert}
              tone="caution"
              title={t(`editor.draft.${caveat}.title`)}
              message={t(`editor.draft.${caveat}.message`)}
            />
          )}
          {SECTIONS.map((section) => {
            const open = openSections.includes(section);
            const problem = problems.find(({ field }) => sectionOf(field) === section);
            return open ? (
              <EditorSection key={section} section={section} controls={controls}>
                <SectionFields {...{ section, form, setForm, problems, controls }} />
              </EditorSection>
            ) : (
              <EditorSection
                key={section}
                section={section}
                controls={controls}
                summary={summarise(t, typed, SECTION_FIELDS[section]) || t("editor.nothingAdded")}
                error={problem && describeCaseProblem(t, problem)}
              />
            );
          })}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
