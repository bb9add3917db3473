import { Keyboard, Pressable } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { getInputBoxClasses, InputFrame, type InputFrameProps } from "./InputFrame";

type PickerButtonProps = InputFrameProps & {
  valueLabel?: string;
  placeholder: string;
  icon?: IconName;
  onPress(): void;
};

/** Looks like an input and opens a picker. */
export function PickerButton({
  valueLabel,
  placeholder,
  icon = "chevron-down",
  onPress,
  ...frame
}: PickerButtonProps) {
  return (
    <InputFrame {...frame}>
      <Pressable
        role="button"
        aria-label={`${frame.label}: ${valueLabel ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`${getInputBoxClasses(!!frame.errorMessage)} gap-2 px-3.5 py-2 active:opacity-70`}
      >
        <AppText className={valueLabel ? "flex-1" : "flex-1 text-foreground-muted"}>
          {valueLabel ?? placeholder}
        </AppText>
        <Icon name={icon} size={18} color="foreground-muted" />
      </Pressable>
    </InputFrame>
  );
}
