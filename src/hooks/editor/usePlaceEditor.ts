import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { EditorPlace } from '../../../domain/place';
import type { PlaceInput } from '../../../domain/placeInput';
import { useServices } from '../../contexts/ServicesContext';
import { getMissingRequirements, hasErrorCode } from '../../services/api/requestError';
import { useIsraelNow } from '../useNow';
import { useEditorCache } from './editorQueries';
import { resolvePlaceForm } from './placeFormResolver';
import { toFormValues, type PlaceFormValues } from './placeFormValues';
import { usePlaceWriter } from './usePlaceWriter';
import { listSectionsWithErrors, type SectionName } from './useSectionScroll';

interface SaveOptions {
  publishes: boolean;
  ignoresConflict?: boolean;
}

export function usePlaceEditor(
  placeId: string,
  place: EditorPlace | undefined,
  revealSections: (sections: SectionName[]) => void,
) {
  const { t } = useTranslation();
  const { api, toasts } = useServices();
  const cache = useEditorCache(placeId);
  const writer = usePlaceWriter(placeId);
  const today = useIsraelNow().day;
  const form = useForm<PlaceFormValues, unknown, PlaceInput>({
    defaultValues: toFormValues(place, today),
    resolver: resolvePlaceForm,
  });

  const saving = useMutation({
    async mutationFn({
      input,
      publishes,
      ignoresConflict = false,
    }: SaveOptions & { input: PlaceInput }) {
      form.setValue('activityTypes', input.activityTypes, { shouldDirty: true });
      form.setValue('newActivityTypes', '');
      const savedValues = structuredClone(form.getValues());
      await writer.saveFields(input, ignoresConflict);
      await writer.saveStoryTitles(savedValues.editedStoryTitles);
      // keepValues preserves whatever was typed while the request was in flight.
      form.reset(savedValues, { keepValues: true });
      if (publishes) cache.setPlace(await api.editor.publishPlace(placeId));
      toasts.showToast(t(publishes ? 'editor.published' : 'editor.saved'));
    },
    onError: (error) => revealSections(getMissingRequirements(error)),
  });

  const removal = useMutation({
    async mutationFn(action: 'unpublish' | 'delete') {
      if (action === 'unpublish') {
        cache.setPlace(await api.editor.unpublishPlace(placeId));
        toasts.showToast(t('editor.unpublished'));
      } else {
        await api.editor.deletePlace(placeId).catch((error: unknown) => {
          if (!hasErrorCode(error, 'not_found')) throw error;
        });
        cache.invalidateLists();
        toasts.showToast(t('editor.deleted'));
      }
    },
    onMutate: saving.reset,
  });

  function savePlace(options: SaveOptions) {
    Keyboard.dismiss();
    removal.reset();
    void form.handleSubmit(
      (input) => saving.mutate({ ...options, input }),
      (errors) => revealSections(listSectionsWithErrors(errors)),
    )();
  }

  /** A file belongs to a saved place, and saving requires a name. */
  async function validateName(): Promise<boolean> {
    const isValid = place !== undefined || (await form.trigger('name'));
    if (!isValid) revealSections(['basics']);
    return isValid;
  }

  return {
    form,
    error: saving.error ?? removal.error,
    isBusy: saving.isPending || removal.isPending,
    isDeleted: removal.isSuccess && removal.variables === 'delete',
    savePlace,
    overwriteConflict: () =>
      savePlace({ publishes: saving.variables?.publishes ?? false, ignoresConflict: true }),
    dismissError: saving.reset,
    removePlace: removal.mutate,
    validateName,
    createDraftIfNew: () => writer.createDraftIfNew(form.getValues()),
  };
}

export type PlaceEditor = ReturnType<typeof usePlaceEditor>;
