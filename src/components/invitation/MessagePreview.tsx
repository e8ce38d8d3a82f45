import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/place';
import { createStylesHook } from '../../contexts/ColorsContext';
import { RADII } from '../../theme/layout';
import { CoverPhoto } from '../place/PlacePhoto';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Flex';

/** Draws `text` as a chat bubble, with its last line, the URL, as a link preview. */
export function MessagePreview({ place, text }: { place: Place; text: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = text.split('\n');

  return (
    <Field label={t('invitation.preview')}>
      <Column gap={8} style={styles.bubble}>
        <AppText>{lines.slice(0, -1).join('\n')}</AppText>
        <Row gap={12} style={styles.link}>
          <CoverPhoto place={place} style={styles.photo} />
          <AppText variant="caption" color="info" numberOfLines={3} style={styles.url}>
            {lines.at(-1)}
          </AppText>
        </Row>
      </Column>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    padding: 12,
    borderRadius: RADII.card,
    borderTopStartRadius: 4,
    backgroundColor: colors.positiveTint,
  },
  link: {
    overflow: 'hidden',
    paddingEnd: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.card,
  },
  photo: { alignSelf: 'stretch', width: 96, minHeight: 72 },
  url: { writingDirection: 'ltr' },
}));
