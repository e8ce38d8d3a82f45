import { TextInput, type TextInputProps } from 'react-native';
import { createStylesHook, useColors } from '../../contexts/ColorsContext';
import { RADII } from '../../theme/layout';
import { INPUT_TEXT_STYLE } from '../../theme/typography';
import { Field, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange'> {
  onChange: (text: string) => void;
  /** For e-mail addresses, coordinates and URLs. */
  isLtr?: boolean;
}

export function TextField({
  label,
  hint,
  errorText,
  isLtr,
  onChange,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <Field label={label} hint={hint} errorText={errorText}>
      <TextInput
        {...inputProps}
        {...(isLtr && { autoCapitalize: 'none', autoCorrect: false })}
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isLtr && styles.ltr,
          errorText !== undefined && styles.invalid,
        ]}
      />
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...INPUT_TEXT_STYLE,
    minHeight: 48,
    padding: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
    color: colors.primaryText,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  invalid: { borderColor: colors.negative },
}));
