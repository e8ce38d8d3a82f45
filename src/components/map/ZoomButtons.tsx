import { useTranslation } from 'react-i18next';
import { PAGE_MARGIN } from '../../theme/layout';
import { Column } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

export function ZoomButtons({ top, onZoom }: { top: number; onZoom: (change: number) => void }) {
  const { t } = useTranslation();
  return (
    <Column gap={8} style={{ position: 'absolute', end: PAGE_MARGIN, top }}>
      <IconButton icon="add" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
      <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
    </Column>
  );
}
