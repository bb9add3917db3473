import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { BareTextInput } from "./BareTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { getInputBoxClasses } from "./InputFrame";

const DEBOUNCE_MS = 250;

type SearchInputProps = {
  placeholder: string;
  autoFocus?: boolean;
  /** Called with the trimmed text once typing pauses. Give the input a new `key` to clear it. */
  onSearch(search: string): void;
};

export function SearchInput({ placeholder, autoFocus, onSearch }: SearchInputProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(nextText: string) {
    setText(nextText);
    scheduleSearch(nextText.trim());
    if (nextText === "") scheduleSearch.flush();
  }

  return (
    <View className={`${getInputBoxClasses(false)} pl-3`}>
      <Icon name="search-outline" color="foreground-muted" />
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        className="pl-2"
      />
      {text !== "" && (
        <IconButton
          isPlain
          icon="close-circle"
          accessibilityLabel={t("common.clearSearch")}
          onPress={() => changeText("")}
        />
      )}
    </View>
  );
}
