import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends Omit<InputBoxProps, 'hasError'> {
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, style, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox label={label} hasError={error !== undefined} {...inputProps} />
    </Field>
  );
}
