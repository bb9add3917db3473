import type { Control, FieldValues, Path } from "react-hook-form";

import { InputFrame } from "./InputFrame";
import { MultiSelectInput } from "./MultiSelectInput";
import { RowGroup } from "./RowGroup";
import { SelectInput, type SelectOption } from "./SelectInput";
import { SwitchRow } from "./SwitchRow";
import { useFormInput } from "./useFormInput";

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

export function FormSelectInput<Values extends FieldValues, Output>(
  props: FormSelectProps<Values, Output>,
) {
  const { control, name, ...selectProps } = props;
  return <SelectInput {...selectProps} {...useFormInput(control, name)} />;
}

export function FormMultiSelectInput<Values extends FieldValues, Output>(
  props: FormSelectProps<Values, Output>,
) {
  const { control, name, ...selectProps } = props;
  return <MultiSelectInput {...selectProps} {...useFormInput(control, name)} />;
}

export function FormSwitchInput<Values extends FieldValues, Output>(
  props: FormInputProps<Values, Output>,
) {
  const { errorMessage, ...switchProps } = useFormInput(props.control, props.name);
  return (
    <InputFrame errorMessage={errorMessage}>
      <RowGroup>
        <SwitchRow title={props.label} subtitle={props.hint} {...switchProps} />
      </RowGroup>
    </InputFrame>
  );
}
