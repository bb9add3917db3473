import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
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
      <Sheet title={t("account.language.title")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup">
          {CHOICES.map((choice) => (
            <RadioRow
              key={choice}
              title={choice === "device" ? t("account.language.device") : LANGUAGE_NAMES[choice]}
              isSelected={choice === currentChoice}
              onSelect={() => {
                chooseLanguage(choice);
                setIsOpen(false);
              }}
            />
          ))}
        </RowGroup>
        <AppText variant="secondary">{t("account.language.hint")}</AppText>
      </Sheet>
    </>
  );
}
