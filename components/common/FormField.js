import { useController } from "react-hook-form";
import { TextField } from "./TextField";

/** A TextField bound to react-hook-form. It shows errorMessage while its value is invalid. */
export function FormField({ control, name, errorMessage, error, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error ? (errorMessage ?? fieldState.error.message) : error}
      {...textFieldProps}
    />
  );
}
