import { useQuery } from '@tanstack/react-query';
import type { Media } from '../../../domain/media';
import type { EditorPlace } from '../../../domain/place';
import { useServices } from '../../contexts/ServicesContext';

// gcTime 0 drops drafts from memory as soon as the editor's screens close.
const LIST_KEY = ['editorPlaces'];
const getPlaceKey = (placeId: string) => ['editorPlace', placeId];

export function useEditorPlaces() {
  const { api } = useServices();
  return useQuery({ queryKey: LIST_KEY, queryFn: api.editor.fetchPlaces, gcTime: 0 });
}

/** A new place has no data until it is first saved. */
export function useEditorPlace(placeId: string, isNew: boolean) {
  const { api } = useServices();
  return useQuery({
    queryKey: getPlaceKey(placeId),
    queryFn: () => api.editor.fetchPlace(placeId),
    enabled: (query) => !isNew || query.state.data !== undefined,
    // The form starts from this data, so it refetches only to renew signed photo URLs.
    staleTime: 60_000,
    gcTime: 0,
  });
}

/** Records the result of a write, and refreshes the lists that it affects. */
export function useEditorCache(placeId: string) {
  const { queryClient } = useServices();
  const getPlace = () => queryClient.getQueryData<EditorPlace>(getPlaceKey(placeId));

  function invalidateLists() {
    void queryClient.invalidateQueries({ queryKey: LIST_KEY });
    void queryClient.invalidateQueries({ queryKey: ['catalog'] });
  }

  function setPlace(place: EditorPlace) {
    queryClient.setQueryData(getPlaceKey(placeId), place);
    invalidateLists();
  }

  /** Replaces the record `mediaId` with `media`, or removes it. */
  function replaceMedia(mediaId: string, media?: Media) {
    const place = getPlace();
    if (!place) return;
    const otherMedia = place.media.filter(({ id }) => id !== mediaId);
    const allMedia = media ? [media, ...otherMedia] : otherMedia;
    setPlace({
      ...place,
      media: allMedia.sort((first, second) => first.sortOrder - second.sortOrder),
    });
  }

  return { getPlace, setPlace, replaceMedia, invalidateLists };
}
