import { Switch } from "react-native";

import { useColorResolver } from "@/theme/palette";

import { ListRow } from "./ListRow";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const resolveColor = useColorResolver();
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
          trackColor={{ true: resolveColor("brand"), false: resolveColor("border") }}
          thumbColor="white"
        />
      }
    />
  );
}
