import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { listStories } from '../../../domain/media';
import type { PlaceInput } from '../../../domain/placeInput';
import { useServices } from '../../contexts/ServicesContext';
import { hasErrorCode, shouldRetry } from '../../services/api/requestError';
import { useEditorCache } from './editorQueries';

/** Writes one place's fields, and tracks the version that the form is based on. */
export function usePlaceWriter(placeId: string) {
  const { api } = useServices();
  const cache = useEditorCache(placeId);
  // Only this form's own saves advance it. A refetch must not, or it would hide a conflict.
  const baseVersion = useRef(cache.getPlace()?.updatedAt);
  const creation = useMutation({ mutationFn: api.editor.createPlace, retry: shouldRetry });

  async function createDraftIfNew({ name, type }: Pick<PlaceInput, 'name' | 'type'>) {
    if (baseVersion.current) return;
    const draft = await creation.mutateAsync({ id: placeId, name, type });
    baseVersion.current ??= draft.updatedAt;
    cache.setPlace(draft);
  }

  async function saveFields(input: PlaceInput, ignoresConflict: boolean) {
    await createDraftIfNew(input);
    const updatedAt = ignoresConflict ? undefined : baseVersion.current;
    try {
      const place = await api.editor.updatePlace(placeId, { ...input, updatedAt });
      baseVersion.current = place.updatedAt;
      cache.setPlace(place);
    } catch (error) {
      // Another editor deleted the place. The next save creates it again as a draft.
      if (hasErrorCode(error, 'not_found')) baseVersion.current = undefined;
      throw error;
    }
  }

  async function saveStoryTitles(titlesById: Record<string, string>) {
    for (const story of listStories(cache.getPlace() ?? { media: [] })) {
      const title = titlesById[story.id] ?? story.title;
      if (title === story.title) continue;
      cache.replaceMedia(story.id, await api.media.updateMedia(placeId, story.id, { title }));
    }
  }

  return { createDraftIfNew, saveFields, saveStoryTitles };
}
