import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTabBarClearance } from '../../hooks/useBottomInset';
import { RADII, SHADOWS, TOUCH_TARGET } from '../../theme/layout';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

export function ToastHost() {
  const styles = useStyles();
  const { toasts } = useServices();
  const { toast } = useStore(toasts);
  const bottom = useTabBarClearance();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      toasts.hideToast,
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const { text, action } = toast;

  function runAction() {
    toasts.hideToast();
    action?.onPress();
  }

  return (
    <Row role="status" style={[styles.toast, !action && styles.passive, { bottom }]}>
      <AppText variant="label" color="onToast" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="strong" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    start: 16,
    end: 16,
    borderRadius: RADII.row,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, padding: 16 },
  action: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: 16 },
}));
