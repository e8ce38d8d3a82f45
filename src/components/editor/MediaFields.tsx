import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Media, MediaKind } from '../../../domain/media';
import type { MediaEditor } from '../../hooks/editor/useMediaEditor';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { PhotoItem, StoryItem } from './MediaItems';
import { UploadRow } from './UploadRow';

interface MediaFieldsProps {
  kind: MediaKind;
  media: Media[];
  editor: MediaEditor;
}

export function MediaFields({ kind, media, editor }: MediaFieldsProps) {
  const { t } = useTranslation();
  const [mediaToDelete, setMediaToDelete] = useState<Media | null>(null);
  const items = media.filter((item) => item.kind === kind);
  const uploads = editor.uploads.filter((upload) => upload.kind === kind);
  const removeLabel = t(`editor.media.remove.${kind}`);

  return (
    <>
      {items.map((item, index) => (
        <Row key={item.id}>
          {item.kind === 'photo' ? (
            <PhotoItem
              photo={item}
              isCover={index === 0}
              onSetCover={() => editor.setCover(item)}
            />
          ) : (
            <StoryItem story={item} />
          )}
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={removeLabel}
            onPress={() => setMediaToDelete(item)}
          />
        </Row>
      ))}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} editor={editor} />
      ))}
      <Field label={t(`editor.media.hints.${kind}`)}>
        <Button
          variant="secondary"
          icon="add"
          label={t(`editor.media.add.${kind}`)}
          disabled={kind === 'photo' && editor.freePhotoCount <= 0}
          onPress={() => editor.addMedia(kind)}
        />
      </Field>
      {mediaToDelete && (
        <Dialog
          title={removeLabel}
          detail={t('editor.media.removeDetail')}
          destructiveLabel={t('editor.deleteConfirm')}
          onConfirm={() => editor.deleteMedia(mediaToDelete)}
          onClose={() => setMediaToDelete(null)}
        />
      )}
    </>
  );
}
