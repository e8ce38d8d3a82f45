import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../domain/search';
import { createStylesHook, useColors } from '../../contexts/ColorsContext';
import { RADII, SHADOWS } from '../../theme/layout';
import { INPUT_TEXT_STYLE } from '../../theme/typography';
import { Row } from './Flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChange: (text: string) => void;
}

export function SearchField({ value, placeholder, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  return (
    <Row style={styles.container}>
      <Icon name="search-outline" color="secondaryText" />
      <TextInput
        aria-label={t('common.search')}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCorrect={false}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    paddingStart: 16,
    paddingEnd: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  input: { ...INPUT_TEXT_STYLE, flex: 1, minWidth: 0, minHeight: 48, color: colors.primaryText },
}));
