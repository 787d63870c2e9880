import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CaseFilter } from "@/core/library/filter";
import { describeFilter } from "@/i18n/filterText";

import { Chip } from "../ui";
import type { FilterProps } from "./FilterChips";

interface FiltersInForceProps extends FilterProps {
  parts: readonly (keyof CaseFilter)[];
}

/** A removable chip for each of some parts of a filter. */
export function FiltersInForce({ parts, filter, onChange }: FiltersInForceProps): ReactNode {
  const { t } = useTranslation();
  const chips = describeFilter(t, filter, parts).map(({ part, label }) => (
    <Chip
      key={part}
      selected
      endIcon={X}
      label={label}
      spokenLabel={t("common.remove", { item: label })}
      onPress={() => onChange({ ...filter, [part]: undefined })}
    />
  ));
  return chips.length > 0 && <View className="flex-row flex-wrap gap-2">{chips}</View>;
}
