import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

/** A form field as the props that every choice input takes. */
export function useFormInput<Values extends FieldValues, Name extends Path<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, errorMessage: fieldState.error?.message };
}
