import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDay } from "@/i18n/dates";

import { DateField } from "../forms";
import { Button, Chip, Sheet, Text, TextButton } from "../ui";
import { InUseChips, type FilterProps } from "./FilterChips";

const PARTS = ["tag", "diagnosis", "from", "to"] as const;

/** Tag and date live in a sheet, so that they don't crowd the two chip rows. */
export function MoreFilters({
  filter,
  onChange,
  count,
}: FilterProps & { count: number }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <TextButton
        icon={SlidersHorizontal}
        label={t("library.filter")}
        spokenLabel={t("library.moreFilters")}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t("library.moreFilters")} onClose={close}>
          <Text variant="label">{t("cases.field.tags")}</Text>
          <InUseChips part="tag" filter={filter} onChange={onChange} />
          {(["from", "to"] as const).map((end) => (
            <DateField
              key={end}
              label={t(`library.${end}`)}
              value={filter[end] ?? null}
              onChange={(day) => onChange({ ...filter, [end]: day ?? undefined })}
            />
          ))}
          <View className="mt-2">
            <Button label={t("library.show", { count })} onPress={close} />
          </View>
        </Sheet>
      )}
    </>
  );
}

/** A removable chip for each filter that the two rows don't show. */
export function MoreFiltersInForce({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const chips = PARTS.flatMap((part) => {
    const set = filter[part];
    if (!set) return [];
    const value = part === "from" || part === "to" ? formatDay(set) : set;
    const label = t(`library.narrowed.${part}`, { value });
    return (
      <Chip
        key={part}
        selected
        endIcon={X}
        label={label}
        spokenLabel={t("common.remove", { item: label })}
        onPress={() => onChange({ ...filter, [part]: undefined })}
      />
    );
  });
  return chips.length > 0 && <View className="flex-row flex-wrap gap-2">{chips}</View>;
}
