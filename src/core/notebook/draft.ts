import * as z from "zod/mini";

import { CHIP_FIELDS, SEXES, STATUSES } from "../case/case";
import { newRowId } from "../case/ids";
import { KEYS } from "./keys";
import type { Records } from "./records";
import { openSlot, type Slot } from "./slot";
import type { Draft } from "./types";

// A draft may break any case rule. Only a part that the editor could not show is blanked.
const text = z.catch(z.string(), "");

function listOf<Item>(item: z.ZodMiniType<Item>): z.ZodMiniType<Item[]> {
  const readable = (items: unknown[]): Item[] =>
    items.flatMap((value) => item.safeParse(value).data ?? []);
  return z.catch(z.pipe(z.array(z.unknown()), z.transform(readable)), () => []);
}

const chips = listOf(z.string());

const formSchema = z.object({
  title: text,
  dateSeen: z.catch(z.nullable(z.iso.date()), null),
  status: z.catch(z.enum(STATUSES), "open"),
  patientName: text,
  species: text,
  breed: text,
  age: text,
  sex: z.catch(z.enum(SEXES), "unknown"),
  weightText: text,
  complaint: text,
  symptoms: chips,
  history: text,
  examFindings: text,
  diagnostics: listOf(z.object({ id: z.catch(z.string(), newRowId), name: text, result: text })),
  diagnoses: chips,
  differentials: chips,
  treatmentPlan: text,
  outcome: text,
  lessonsLearned: text,
  tags: chips,
  pendingChips: z.catch(z.partialRecord(z.enum(CHIP_FIELDS), text), () => ({})),
});

const draftSchema = z.object({
  caseId: z.catch(z.nullable(z.string()), null),
  values: formSchema,
  savedAt: z.catch(z.iso.datetime(), () => new Date().toISOString()),
});

export function openDraft(records: Records): Slot<Draft | null> {
  return openSlot<Draft | null>(records, KEYS.draft, draftSchema, null);
}
