import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ROW_CLASSES } from "@/components/ui/ListRow";

import { PersonAvatar } from "./PersonAvatar";

type PersonRowProps = {
  person: { id: string; fullName: string };
  subtitle: string;
  badge?: ReactNode;
  onPress(): void;
  /** Replaces the chevron with a button that removes the link. */
  onUnlink?(): void;
};

export function PersonRow({ person, subtitle, badge, onPress, onUnlink }: PersonRowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={`${ROW_CLASSES} flex-1 active:opacity-60`}
      >
        <PersonAvatar person={person} />
        <View className="flex-1">
          <AppText variant="strong">{person.fullName}</AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
          {!!badge && <View className="mt-1 items-start">{badge}</View>}
        </View>
        {!onUnlink && <Icon name="chevron-forward" size={18} color="foreground-muted" />}
      </Pressable>
      {onUnlink && (
        <View className="-ml-3 pr-1">
          <IconButton
            isPlain
            icon="remove-circle-outline"
            accessibilityLabel={t("adminPeople.link.unlinkName", { name: person.fullName })}
            onPress={onUnlink}
          />
        </View>
      )}
    </View>
  );
}
