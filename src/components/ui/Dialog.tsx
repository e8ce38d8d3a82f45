import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { createStylesHook } from '../../contexts/ColorsContext';
import { PAGE_MARGIN } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Flex';

interface DialogProps extends PropsWithChildren {
  title: string;
  detail?: string;
  /** Replaces the plain confirm button with a red one. */
  destructiveLabel?: string;
  onConfirm: () => void;
  /** Called on cancellation, and before `onConfirm`. */
  onClose: () => void;
}

/** A modal confirmation, open while mounted. */
export function Dialog({
  title,
  detail,
  destructiveLabel,
  onConfirm,
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function confirmDialog() {
    onClose();
    onConfirm();
  }

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Card title={title} gap={16}>
          {detail !== undefined && <AppText color="secondaryText">{detail}</AppText>}
          {children}
          <Row wraps>
            <Button
              grows
              variant={destructiveLabel ? 'destructive' : 'primary'}
              label={destructiveLabel ?? t('common.confirm')}
              onPress={confirmDialog}
            />
            <Button grows variant="secondary" label={t('common.cancel')} onPress={onClose} />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: PAGE_MARGIN, backgroundColor: colors.scrim },
}));
