import type { ReactNode } from 'react';
import { createStylesHook } from '../../contexts/ColorsContext';
import { RADII, SHADOWS } from '../../theme/layout';
import { AppText } from './AppText';
import { Column, Row, type FlexProps } from './Flex';

interface CardProps extends FlexProps {
  title?: string;
  /** Shown at the far end of the title row. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, children, style, ...columnProps }: CardProps) {
  const styles = useStyles();
  return (
    <Column {...columnProps} style={[styles.card, style]}>
      {title !== undefined && (
        <Row wraps style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  titleRow: { justifyContent: 'space-between' },
}));
