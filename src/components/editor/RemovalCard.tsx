import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

interface RemovalCardProps {
  isPublished: boolean;
  onRemove: (action: 'unpublish' | 'delete') => void;
}

export function RemovalCard({ isPublished, onRemove }: RemovalCardProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletionTexts = { title: t('editor.delete'), detail: t('editor.deleteDetail') };

  return (
    <Card>
      {isPublished && (
        <ListRow
          tone="neutral"
          icon="eye-off-outline"
          title={t('editor.unpublish')}
          onPress={() => onRemove('unpublish')}
        />
      )}
      <ListRow
        {...deletionTexts}
        tone="negative"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          {...deletionTexts}
          destructiveLabel={t('editor.deleteConfirm')}
          onConfirm={() => onRemove('delete')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
