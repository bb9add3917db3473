import { useState } from "react";
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View, type TextInputProps } from "react-native";

import { BareTextInput } from "./BareTextInput";
import { IconButton } from "./IconButton";
import { getInputBoxClasses, InputFrame } from "./InputFrame";

type FormTextInputProps<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isPassword?: boolean;
};

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;

/** Makes the keyboard's return key move to the input called nextName, without closing the keyboard. */
export function buildNextInputProps<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  nextName: Path<Values>,
) {
  return {
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(nextName),
  } satisfies TextInputProps;
}

export function FormTextInput<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isPassword = false,
  ...inputProps
}: FormTextInputProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <InputFrame label={label} hint={hint} errorMessage={error?.message}>
      <View className={getInputBoxClasses(!!error, isFocused)}>
        <BareTextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          {...(isPassword && {
            secureTextEntry: !isPasswordVisible,
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          {...(inputProps.multiline && { className: "min-h-24", textAlignVertical: "top" })}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            isPlain
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            accessibilityLabel={t(
              isPasswordVisible ? "common.hidePassword" : "common.showPassword",
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
    </InputFrame>
  );
}
