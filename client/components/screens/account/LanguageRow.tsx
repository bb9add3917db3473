import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { OptionsSheet } from "@/components/ui/SelectInput";
import { resolveLanguage } from "@/locales/setup";
import { chooseLanguage, useLanguageStore } from "@/stores/language";

const CHOICES = ["device", "es", "en"] as const;
/** Each language is named in itself, so that its speakers find it whichever one is active. */
const LANGUAGE_NAMES = { en: "English", es: "Español" };

export function LanguageRow() {
  const { t } = useTranslation();
  const currentChoice = useLanguageStore((state) => state.choice);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="language-outline" />}
        title={t("account.language.title")}
        subtitle={LANGUAGE_NAMES[resolveLanguage(currentChoice)]}
        onPress={() => setIsOpen(true)}
      />
      <OptionsSheet
        title={t("account.language.title")}
        options={CHOICES.map((value) => ({
          value,
          label: value === "device" ? t("account.language.device") : LANGUAGE_NAMES[value],
        }))}
        value={currentChoice}
        isOpen={isOpen}
        onChange={chooseLanguage}
        onClose={() => setIsOpen(false)}
      >
        {" "}
        <AppText variant="secondary">{t("account.language.hint")}</AppText>
      </OptionsSheet>
    </>
  );
}
