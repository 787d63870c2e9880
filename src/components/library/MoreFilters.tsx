import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Sheet, Text, TextButton } from "../ui";
import { DateRangeFields } from "./DateRangeFields";
import { InUseChips, type FilterProps } from "./FilterChips";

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
          <DateRangeFields filter={filter} onChange={onChange} />
          <View className="mt-2">
            <Button label={t("library.show", { count })} onPress={close} />
          </View>
        </Sheet>
      )}
    </>
  );
}
