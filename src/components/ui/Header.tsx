import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { PAGE_MARGIN } from '../../theme/layout';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  action?: ReactNode;
}

export function TabHeader({ leadIn, title, action }: HeaderProps & { leadIn: string }) {
  return (
    <Row>
      <Column fills gap={0}>
        <AppText variant="small" color="secondaryText">
          {leadIn}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}

export function StackHeader({ title, action }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Row gap={12} style={styles.stackHeader}>
      <IconButton
        icon="arrow-forward"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText role="heading" variant="heading" numberOfLines={1} style={styles.stackTitle}>
          {title}
        </AppText>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: {
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 12,
    pointerEvents: 'box-none',
  },
  stackTitle: { flex: 1 },
});
