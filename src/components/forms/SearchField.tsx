import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";

import { Icon, IconButton } from "../ui";
import { BareInput, type InputProps } from "./BareInput";
import { outlineClasses } from "./Field";

interface SearchFieldProps extends Pick<InputProps, "autoFocus" | "multiline" | "onSubmitEditing"> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  function clear(): void {
    props.onChangeText("");
    input.current?.focus();
  }

  return (
    <View className={`flex-row items-center ${outlineClasses(focused)}`}>
      <View className="pl-3">
        <Icon icon={Search} color="quiet" />
      </View>
      <BareInput
        ref={input}
        role="searchbox"
        placeholder={props.label}
        enterKeyHint="search"
        autoCapitalize="none"
        blurOnSubmit
        className="max-h-28 min-w-0 flex-1"
        onFocusChange={setFocused}
        {...props}
      />
      {props.value !== "" && (
        <IconButton quiet icon={X} label={t("common.clearSearch")} onPress={clear} />
      )}
    </View>
  );
}
