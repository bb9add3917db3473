import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

import { AppText } from "./AppText";
import { MultiSelectInput } from "./MultiSelectInput";
import { RowGroup } from "./RowGroup";
import { SelectInput, type SelectOption } from "./SelectInput";
import { SwitchRow } from "./SwitchRow";

type FormInputProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
};

type FormSelectProps<Values extends FieldValues, Output> = FormInputProps<Values, Output> & {
  options: SelectOption<string | number>[];
  placeholder?: string;
};

export function FormSelectInput<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FormSelectProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput
      {...selectProps}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormMultiSelectInput<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: FormSelectProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiSelectInput
      {...selectProps}
      values={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormSwitchInput<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormInputProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <RowGroup>
        <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
      </RowGroup>
      {fieldState.error && (
        <AppText role="alert" variant="secondary" className="-mt-1.5 text-danger">
          {fieldState.error.message}
        </AppText>
      )}
    </>
  );
}
