import type { TFunction } from "i18next";

import type { Case } from "@/core/case/case";
import type { Day } from "@/core/case/day";
import type { CasePageWords } from "@/core/caseLog/caseHtml";
import type { LogWords } from "@/core/caseLog/logHtml";
import type { CaseWords } from "@/core/caseLog/words";
import type { CaseFilter } from "@/core/library/filter";

import { formatDay } from "./dates";
import { describeFilter, PARTS_BESIDES_DATES } from "./filterText";

export function caseWords(t: TFunction): CaseWords {
  // Formatting is slow, and a long log has each day many times.
  const days: Record<Day, string> = {};
  return {
    field: t("cases.field", { returnObjects: true }),
    status: t("cases.status", { returnObjects: true }),
    sex: t("cases.sex", { returnObjects: true }),
    day: (day) => (days[day] ??= formatDay(day)),
  };
}

export function casePageWords(t: TFunction, today: Day): CasePageWords {
  return {
    ...caseWords(t),
    section: t("cases.section", { returnObjects: true }),
    footer: t("caseLog.page.caseFooter", { day: formatDay(today) }),
  };
}

/** "24 cases · 3 Jan 2026 to 9 Mar 2026 · Dog", for cases in log order. */
function scopeOf(t: TFunction, cases: readonly Case[], filter: CaseFilter): string {
  const dated = cases.filter((record) => record.dateSeen);
  const [first = "", last = ""] = [
    filter.from ?? dated[0]?.dateSeen,
    filter.to ?? dated.at(-1)?.dateSeen,
  ].map((day) => (day ? formatDay(day) : ""));
  return [
    t("common.caseCount", { count: cases.length }),
    first === last ? first : t("caseLog.page.span", { first, last }),
    ...describeFilter(t, filter, PARTS_BESIDES_DATES).map(({ label }) => label),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function logWords(t: TFunction, cases: readonly Case[], filter: CaseFilter): LogWords {
  return {
    ...caseWords(t),
    title: t("caseLog.title"),
    scope: scopeOf(t, cases, filter),
    keptBy: t("caseLog.page.keptBy"),
    number: t("caseLog.page.number"),
    continued: (number) => t("caseLog.page.continued", { number }),
    page: (page, pages) => t("caseLog.page.pageOf", { page, pages }),
    totals: t("caseLog.page.totals"),
    total: t("caseLog.page.total"),
    noSpecies: t("cases.noSpecies"),
    signOff: t("caseLog.page.signOff"),
    signatureLines: [t("caseLog.page.name"), t("caseLog.page.signature"), t("caseLog.page.date")],
  };
}
