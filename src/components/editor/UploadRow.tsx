import { useTranslation } from 'react-i18next';
import { isolateLtr } from '../../../brand/placeText';
import type { MediaEditor, Upload } from '../../hooks/editor/useMediaEditor';
import { findErrorText } from '../../services/api/requestError';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

export function UploadRow({ upload, editor }: { upload: Upload; editor: MediaEditor }) {
  const { t } = useTranslation();
  const { id, file, progress, error } = upload;
  const fileName = isolateLtr(file.name);

  if (!error) {
    return (
      <Notice
        tone="info"
        icon="cloud-upload-outline"
        text={t('editor.media.uploading', { percent: Math.round(progress * 100) })}
        detail={fileName}
      >
        <ProgressBar fraction={progress} color="info" />
      </Notice>
    );
  }

  const refusalText = findErrorText(error, t('editor.media.errors', { returnObjects: true }));
  return (
    <Notice text={refusalText ?? t('editor.media.failed')} detail={fileName}>
      <Row wraps>
        {!refusalText && (
          <Button
            grows
            isCompact
            label={t('common.retry')}
            onPress={() => editor.retryUpload(upload)}
          />
        )}
        <Button
          grows
          isCompact
          variant="secondary"
          label={t('editor.media.discard')}
          onPress={() => editor.discardUpload(id)}
        />
      </Row>
    </Notice>
  );
}
