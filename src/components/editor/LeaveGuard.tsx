import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { Dialog } from '../ui/Dialog';

interface LeaveGuardProps {
  hasPendingUploads: boolean;
  isDeleted: boolean;
}

/** Asks before unsaved work is discarded, and leaves without asking once the place is deleted. */
export function LeaveGuard({ hasPendingUploads, isDeleted }: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isDirty } = useFormState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove((isDirty || hasPendingUploads) && !isDeleted, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (!blockedAction) return null;
  return (
    <Dialog
      title={t('editor.leaveTitle')}
      detail={t('editor.leaveDetail')}
      destructiveLabel={t('editor.leave')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
