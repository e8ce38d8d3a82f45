import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { parseInvitationUrl } from '../../domain/invitationLink';
import { useServices } from '../contexts/ServicesContext';
import type { StackParams } from '../types/routes';

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/**
 * Pushes Place Detail for each invitation link, and returns the container's onReady callback.
 * The `linking` prop is not used: it drops a launch URL that takes over 150 ms to arrive.
 */
export function useIncomingLinks(navigation: NavigationContainerRef<StackParams>): () => void {
  const { links } = useServices().device;
  const [readiness] = useState(createDeferred);

  useEffect(() => {
    async function openInvitation(url: string | null) {
      const invitation = parseInvitationUrl(url ?? '');
      await readiness.promise;
      if (!invitation) return;
      // Back leads to Home, except over the editor's form, which may hold unsaved text.
      const isEditing = navigation
        .getRootState()
        ?.routes.some(({ name }) => name === 'PlaceEditor');
      if (!isEditing) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
      navigation.dispatch(StackActions.push('PlaceDetail', invitation));
    }
    void links.takeInitialUrl().then(openInvitation);
    return links.subscribeToUrls((url) => void openInvitation(url));
  }, [links, navigation, readiness]);

  return readiness.resolve;
}
