import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { hasErrorCode } from '../services/api/requestError';

export function useProfile() {
  return useStore(useServices().session, ({ value }) => value?.profile);
}

export function useSignOut() {
  const { api, session } = useServices();

  return () => {
    // Offline, the token cannot be revoked; the device still discards it.
    api.account.signOut().catch(() => {});
    session.endSession();
  };
}

export function useAccountDeletion() {
  const { t } = useTranslation();
  const { api, session, favorites, toasts } = useServices();

  const [userId] = useState(session.getUserId);
  const hasUnansweredRequest = useRef(false);

  /** A 401 after a request that got no reply means that request deleted the account. */
  function rethrowUnlessDeleted(error: unknown) {
    if (hasUnansweredRequest.current && hasErrorCode(error, 'unauthorized')) return;
    if (hasErrorCode(error, 'offline')) hasUnansweredRequest.current = true;
    throw error;
  }

  return useMutation({
    async mutationFn() {
      await api.account.deleteAccount().catch(rethrowUnlessDeleted);
      session.endSession();
      if (userId) favorites.deleteUserFavorites(userId);
      toasts.showToast(t('account.deleted'));
    },
  });
}
