import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listPhotos, MAX_PHOTO_COUNT, type Media, type MediaKind } from '../../../domain/media';
import { useServices } from '../../contexts/ServicesContext';
import { formatError, RequestError, shouldRetry } from '../../services/api/requestError';
import {
  getDefaultStoryTitle,
  pickAudio,
  pickPhotos,
  type PickedFile,
} from '../../services/device/mediaPicker';
import { useEditorCache } from './editorQueries';
import type { PlaceEditor } from './usePlaceEditor';

export interface Upload {
  /** Sent with every attempt, so that a retry never creates a second record. */
  id: string;
  kind: MediaKind;
  file: PickedFile;
  progress: number;
  error: Error | null;
}

export function useMediaEditor(placeId: string, media: Media[], editor: PlaceEditor) {
  const { t } = useTranslation();
  const { api, device, toasts } = useServices();
  const cache = useEditorCache(placeId);
  const [uploads, setUploads] = useState<Upload[]>([]);

  // Leaving the form discards its pending uploads.
  const unmountSignal = useRef<AbortSignal>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  const pendingPhotos = uploads.filter(({ kind, file }) => kind === 'photo' && !file.refusal);
  const freePhotoCount = MAX_PHOTO_COUNT - listPhotos({ media }).length - pendingPhotos.length;

  const updateUpload = (id: string, changes: Partial<Upload>) =>
    setUploads((all) =>
      all.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  const discardUpload = (id: string) =>
    setUploads((all) => all.filter((upload) => upload.id !== id));
  const showError = (error: Error) =>
    toasts.showToast(formatError(error, t('editor.media.errors', { returnObjects: true })));

  const transfer = useMutation({
    // Mutations that share a scope run in order, so photos keep the order of selection.
    scope: { id: placeId },
    retry: shouldRetry,
    async mutationFn({ id, kind, file }: Upload) {
      const title = kind === 'audio' ? getDefaultStoryTitle(file) : '';
      const part = await device.createUploadPart(file);
      return api.media.uploadMedia(placeId, { id, kind, title }, part, {
        signal: unmountSignal.current,
        onProgress: (progress) => updateUpload(id, { progress }),
      });
    },
  });

  function sendUploads(newUploads: Upload[]) {
    const draftCreation = editor.createDraftIfNew();
    async function sendUpload(upload: Upload) {
      updateUpload(upload.id, { progress: 0, error: null });
      await draftCreation;
      cache.replaceMedia(upload.id, await transfer.mutateAsync(upload));
      discardUpload(upload.id);
    }
    for (const upload of newUploads) {
      sendUpload(upload).catch((error: Error) => updateUpload(upload.id, { error }));
    }
  }

  async function pickAndUpload(kind: MediaKind) {
    if (!(await editor.validateName())) return;
    const files = await (kind === 'photo' ? pickPhotos(freePhotoCount) : pickAudio());
    const newUploads = files.map((file) => {
      const error = file.refusal ? new RequestError(file.refusal) : null;
      return { id: randomUUID(), kind, file, progress: 0, error };
    });
    setUploads((all) => [...all, ...newUploads]);
    const acceptedUploads = newUploads.filter((upload) => !upload.error);
    if (acceptedUploads.length > 0) sendUploads(acceptedUploads);
  }

  return {
    uploads,
    freePhotoCount,
    discardUpload,
    retryUpload: (upload: Upload) => sendUploads([upload]),
    addMedia: (kind: MediaKind) => {
      pickAndUpload(kind).catch(() => toasts.showToast(t('editor.media.pickFailed')));
    },
    setCover: ({ id }: Media) => {
      api.media
        .updateMedia(placeId, id, { sortOrder: 0 })
        .then((cover) => cache.replaceMedia(id, cover), showError);
    },
    deleteMedia: ({ id }: Media) => {
      api.media.deleteMedia(placeId, id).then(() => cache.replaceMedia(id), showError);
    },
  };
}

export type MediaEditor = ReturnType<typeof useMediaEditor>;
