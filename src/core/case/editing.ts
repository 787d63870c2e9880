import type { Draft, Notebook } from "../notebook/types";
import { blankContent, type Case } from "./case";
import type { Day } from "./day";
import { contentOf, formOf, type CaseForm } from "./form";

/** What an editor starts from. */
export interface Editing {
  caseId: string | null;
  form: CaseForm;
  /** The form with nothing to save. It differs from `form` only for a resumed draft. */
  untouched: CaseForm;
  /** What has happened to a resumed draft's case since the draft was written. */
  caveat?: "changed" | "gone";
}

export function editCase(record: Case): Editing {
  const form = formOf(record);
  return { caseId: record.id, form, untouched: form };
}

/** Following on from another case carries over its date and tags. */
export function editNewCase(today: Day, previous?: Case): Editing {
  const { dateSeen, tags } = previous ?? { dateSeen: today, tags: [] };
  const form = formOf({ ...blankContent(), dateSeen, tags });
  return { caseId: null, form, untouched: form };
}

export function editDraft({ caseId, values, savedAt }: Draft, notebook: Notebook): Editing {
  const record = caseId === null ? undefined : notebook.getCase(caseId);
  const editing = { caseId, form: values, untouched: formOf(record ?? blankContent()) };
  if (!record) return caseId === null ? editing : { ...editing, caveat: "gone" };
  // A rename or an import replaces a case without giving it the present time.
  const changed = notebook.versionsOf(record.id).some(({ keptAt }) => keptAt > savedAt);
  return changed || record.updatedAt > savedAt ? { ...editing, caveat: "changed" } : editing;
}

/** Stray spaces and blank test rows are no change, since saving would drop them. */
export function differs(a: CaseForm, b: CaseForm): boolean {
  const text = (form: CaseForm): string =>
    JSON.stringify([{ ...blankContent(), ...contentOf(form) }, form.weightText.trim()]);
  return a !== b && text(a) !== text(b);
}

/** A date that was already saved stays allowed, even if the user has since flown west. */
export function latestDayFor({ form, untouched }: Editing, today: Day): Day {
  return [form.dateSeen, untouched.dateSeen].reduce<Day>(
    (latest, day) => (day !== null && day > latest ? day : latest),
    today,
  );
}
