import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { REGION_LABELS } from '../../../brand/labels';
import { REGIONS } from '../../../domain/regions';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useServices } from '../../contexts/ServicesContext';
import { RADII, SHADOWS, TOUCH_TARGET } from '../../theme/layout';
import { FiltersButton } from '../home/FiltersButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ChipCarousel } from '../ui/ChipCarousel';
import { Row } from '../ui/Flex';
import { OfflineNotice } from '../ui/OfflineNotice';

export function MapToolbar({
  placeCount,
  isFiltered,
}: {
  placeCount: number;
  isFiltered: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filters } = useServices();
  const selectedRegion = useStore(filters, (state) => state.filters.region);

  return (
    <>
      <Row>
        <Row fills style={styles.summary}>
          <AppText role="heading" variant="strong">
            {placeCount > 0 ? t('common.placeCount', { count: placeCount }) : t('common.tabs.Map')}
          </AppText>
          {isFiltered && placeCount > 0 && (
            <Button
              isCompact
              variant="text"
              label={t('common.clear')}
              onPress={filters.clearFilters}
            />
          )}
        </Row>
        <FiltersButton />
      </Row>
      <ChipCarousel
        isRaised
        options={REGIONS}
        labels={REGION_LABELS}
        allLabel={t('map.allRegions')}
        value={selectedRegion}
        onChange={(region) => filters.updateFilters({ region })}
      />
      <OfflineNotice text={t('common.offline')} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingStart: 16,
    paddingEnd: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
}));
