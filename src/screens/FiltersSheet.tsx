import { useTranslation } from 'react-i18next';
import { REGION_LABELS, SEASON_LABELS } from '../../brand/labels';
import { FEATURES } from '../../domain/filters';
import { SEASONS } from '../../domain/place';
import { REGIONS } from '../../domain/regions';
import { ATTRIBUTE_ICONS } from '../components/place/attributeIcons';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { MultiChoiceField, SingleChoiceField, toggleItem } from '../components/ui/ChoiceField';
import { Row } from '../components/ui/Flex';
import { LocationErrorNotice } from '../components/ui/LocationErrorNotice';
import { Sheet } from '../components/ui/Sheet';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useFilterDraft } from '../hooks/useFilterDraft';
import type { ScreenProps } from '../types/routes';

export function FiltersSheet({ navigation }: ScreenProps<'Filters'>) {
  const { t } = useTranslation();
  const draft = useFilterDraft();
  const { filters, updateFilters } = draft;

  function applyAndClose() {
    draft.applyDraft();
    navigation.goBack();
  }

  const footer = (
    <>
      {draft.locationError && (
        <LocationErrorNotice
          error={draft.locationError}
          deniedText={t('home.filters.locationDenied')}
        />
      )}
      <Row>
        <Button
          grows
          label={t('home.filters.apply', { count: draft.matchCount })}
          isBusy={draft.isLocating}
          onPress={applyAndClose}
        />
        <Button variant="secondary" label={t('common.clear')} onPress={draft.clearFilters} />
      </Row>
    </>
  );

  return (
    <Sheet title={t('home.filters.title')} footer={footer}>
      <SingleChoiceField
        label={t('home.filters.region')}
        options={REGIONS}
        formatOption={(region) => REGION_LABELS[region]}
        value={filters.region}
        onChange={(region) => updateFilters({ region })}
      />
      <MultiChoiceField
        label={t('home.filters.seasons')}
        options={SEASONS}
        formatOption={(season) => SEASON_LABELS[season]}
        value={filters.seasons}
        onChange={(seasons) => updateFilters({ seasons })}
      />
      <Card gap={0}>
        {FEATURES.map((feature) => (
          <SwitchRow
            key={feature}
            icon={ATTRIBUTE_ICONS[feature]}
            label={t(`home.filters.features.${feature}`)}
            value={filters.features.includes(feature)}
            onChange={() => updateFilters({ features: toggleItem(filters.features, feature) })}
          />
        ))}
        <SwitchRow
          icon="locate-outline"
          label={t('home.filters.sortByDistance')}
          value={draft.isSortedByDistance}
          onChange={draft.setSortedByDistance}
        />
      </Card>
      {draft.activityTypes.length > 0 && (
        <SingleChoiceField
          label={t('home.filters.activityType')}
          options={draft.activityTypes}
          value={filters.activityType}
          onChange={(activityType) => updateFilters({ activityType })}
        />
      )}
    </Sheet>
  );
}
