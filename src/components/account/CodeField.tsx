import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { CODE_LENGTH } from '../../../domain/account';
import { createStylesHook, useColors } from '../../contexts/ColorsContext';
import { RADII } from '../../theme/layout';
import { TEXT_VARIANTS } from '../../theme/typography';
import { Field } from '../ui/Field';

interface CodeFieldProps {
  code: string;
  errorText?: string;
  onChange: (text: string) => void;
}

/**
 * The library only draws the boxes: its cells truncate a pasted code and can throw on Backspace.
 * One invisible input above them receives typing, paste and autofill.
 */
export function CodeField({ code, errorText, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const borderColors = Array.from({ length: CODE_LENGTH }, (_, index) => {
    if (errorText) return colors.negative;
    return index === code.length ? colors.fill : colors.line;
  });

  return (
    <Field label={t('account.code')} errorText={errorText}>
      <View style={{ direction: 'ltr' }}>
        <View aria-hidden>
          <OtpTextInput
            key={code}
            disabled
            tabIndex={-1}
            allowFontScaling={false}
            defaultValue={code}
            inputCount={CODE_LENGTH}
            tintColor={borderColors}
            offTintColor={borderColors}
            containerStyle={styles.boxes}
            textInputStyle={styles.box}
          />
        </View>
        <TextInput
          aria-label={t('account.code')}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          selection={{ start: code.length, end: code.length }}
          value={code}
          onChangeText={onChange}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  boxes: { gap: 6 },
  box: {
    flexShrink: 1,
    width: 44,
    minWidth: 0,
    height: 52,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: RADII.field,
    backgroundColor: colors.card,
    color: colors.primaryText,
    fontFamily: TEXT_VARIANTS.label.fontFamily,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
