import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { Column } from './layout';
import { useType } from './reading';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, size, space, type } from './tokens';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, style, ...input }: Props) {
  const palette = usePalette();
  const typed = useType(type.body);
  const danger = palette.tones.danger.strong;
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <TextInput
        {...typed}
        aria-label={label}
        placeholderTextColor={palette.outline}
        {...input}
        style={[
          typed.style,
          {
            color: palette.ink,
            backgroundColor: palette.stone,
            minHeight: input.multiline ? 2 * size.touch : size.touch,
            paddingHorizontal: space.l,
            paddingVertical: space.m,
            borderRadius: radius.field,
            borderWidth: 2,
            borderColor: error ? danger : palette.outline,
            textAlignVertical: input.multiline ? 'top' : 'center',
          },
          style,
        ]}
      />
      {(error ?? hint) && (
        <Text variant="detail" quiet role={error ? 'alert' : undefined} color={error ? danger : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Omit<Props, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** What to say when the value breaks the field's rule. */
  invalid: string;
}

/** A text field in a react-hook-form form. An error set with type `told` shows its own message. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  ...rest
}: FormProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && (fieldState.error.type === 'told' ? fieldState.error.message : invalid);
  return <TextField {...rest} value={field.value} onChangeText={field.onChange} onBlur={field.onBlur} error={error} />;
}
