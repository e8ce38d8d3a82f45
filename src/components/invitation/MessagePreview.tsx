import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/place';
import { createStylesHook } from '../../contexts/ColorsContext';
import { RADII } from '../../theme/layout';
import { CoverPhoto } from '../place/PlacePhoto';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Column } from '../ui/Flex';

export function MessagePreview({ place, text }: { place: Place; text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = text.split('\n');

  return (
    <Field label={t('invitation.preview')}>
      <Column gap={6} style={styles.bubble}>
        <CoverPhoto place={place} style={styles.photo} />
        <AppText>{lines.slice(0, -1).join('\n')}</AppText>
        <AppText
          variant="caption"
          color="info"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.url}
        >
          {lines.at(-1)}
        </AppText>
      </Column>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    padding: 10,
    borderRadius: RADII.card,
    borderTopStartRadius: 4,
    backgroundColor: colors.positiveTint,
  },
  photo: { height: 112, borderRadius: RADII.field },
  url: { writingDirection: 'ltr' },
}));
