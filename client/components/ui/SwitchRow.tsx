import { Switch } from "react-native";

import { useColorResolver } from "@/theme/palette";

import { ListRow } from "./ListRow";

const OFF_TRACK_ALPHA_HEX = "66";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const resolveColor = useColorResolver();
  const offTrackColor = resolveColor("foreground-muted") + OFF_TRACK_ALPHA_HEX;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessible
          aria-label={title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: resolveColor("brand"), false: offTrackColor }}
          ios_backgroundColor={offTrackColor}
          thumbColor="white"
        />
      }
    />
  );
}
