import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { keyOf } from "@/core/case/case";
import type { CaseFilter } from "@/core/library/filter";
import { tally } from "@/core/library/tally";
import { statusOptions } from "@/i18n/caseText";
import { useNotebookState } from "@/stores/notebook";

import { ChipRow } from "../ui";

export interface FilterProps {
  filter: CaseFilter;
  onChange(filter: CaseFilter): void;
}

/** "All", then each species or tag in use, most used first. */
export function InUseChips({
  part,
  filter,
  onChange,
}: FilterProps & { part: "species" | "tag" }): ReactNode {
  const { t } = useTranslation();
  const field = part === "tag" ? "tags" : part;
  const inUse = useNotebookState((state) => tally(state.cases, field));
  const wanted = filter[part];
  const chosen = wanted && (inUse.find(({ key }) => key === keyOf(wanted))?.label ?? wanted);
  const names = inUse.map(({ label }) => label);
  // A choice stays in view when its last case goes, or it could never be undone.
  if (chosen !== undefined && !names.includes(chosen)) names.unshift(chosen);
  return (
    <ChipRow
      label={t(`cases.field.${field}`)}
      options={[
        { value: undefined, label: t("common.all") },
        ...names.map((name) => ({ value: name, label: name || t("cases.noSpecies") })),
      ]}
      value={chosen}
      onChange={(value) => onChange({ ...filter, [part]: value })}
    />
  );
}

/** The species and status rows that the Library and Search share. */
export function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <InUseChips part="species" filter={filter} onChange={onChange} />
      <ChipRow
        label={t("cases.field.status")}
        options={[{ value: undefined, label: t("common.all") }, ...statusOptions(t)]}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </>
  );
}
