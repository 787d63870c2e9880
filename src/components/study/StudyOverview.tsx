import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { narrows } from "@/core/library/filter";
import type { StudyPlan } from "@/core/study/round";

import { InUseChips, type FilterProps } from "../library/FilterChips";
import { Callout, CountCard, EmptyState, Heading } from "../ui";

export function StudyOverview({
  plan,
  ...filtering
}: FilterProps & { plan: StudyPlan }): ReactNode {
  const { t } = useTranslation();
  const state =
    plan.round.length === 0 ? "empty" : plan.due + plan.unseen > 0 ? "intro" : "caughtUp";
  const note = {
    icon: GraduationCap,
    title: t(`study.${state}.title`),
    message: t(`study.${state}.message`),
  };

  if (state === "empty" && !narrows(filtering.filter)) return <EmptyState {...note} />;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <CountCard count={plan.due} label={t("study.due")} icon={Clock} tone="caution" />
        <CountCard count={plan.unseen} label={t("study.unseen")} icon={Plus} tone="accent" />
        <CountCard
          count={plan.later}
          label={t("study.later")}
          icon={CalendarCheck}
          tone="success"
        />
      </View>
      <Callout {...note} />
      <View className="mb-1 gap-2">
        <Heading>{t("cases.field.species")}</Heading>
        <InUseChips part="species" {...filtering} />
        <Heading>{t("cases.field.tags")}</Heading>
        <InUseChips part="tag" {...filtering} />
      </View>
    </>
  );
}
