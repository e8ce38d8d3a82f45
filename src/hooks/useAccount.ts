import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';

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

  return useMutation({
    async mutationFn() {
      const userId = session.getUserId();
      await api.account.deleteAccount();
      session.endSession();
      if (userId) favorites.deleteUserFavorites(userId);
      toasts.showToast(t('account.deleted'));
    },
  });
}
