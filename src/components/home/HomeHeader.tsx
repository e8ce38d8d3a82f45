import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CATEGORIES } from '../../../domain/filters';
import { useServices } from '../../contexts/ServicesContext';
import { useCatalog } from '../../hooks/useCatalog';
import { UpcomingOutings } from '../invitation/UpcomingOutings';
import { ATTRIBUTE_ICONS } from '../place/attributeIcons';
import { AppText } from '../ui/AppText';
import { ChipCarousel } from '../ui/ChipCarousel';
import { TabHeader } from '../ui/Header';
import { OfflineNotice } from '../ui/OfflineNotice';
import { SearchField } from '../ui/SearchField';
import { FiltersButton } from './FiltersButton';

function PlaceSearch() {
  const { t } = useTranslation();
  const { filters } = useServices();
  const query = useStore(filters, (state) => state.query);
  return (
    <SearchField
      value={query}
      placeholder={t('home.searchPlaceholder')}
      onChange={filters.setQuery}
    />
  );
}

const SearchControls = memo(function SearchControls() {
  const { t } = useTranslation();
  const { filters } = useServices();
  const selectedCategory = useStore(filters, (state) => state.filters.category);
  return (
    <>
      <TabHeader leadIn={t('home.leadIn')} title={t('home.title')} action={<FiltersButton />} />
      <PlaceSearch />
      <ChipCarousel
        options={CATEGORIES}
        labels={t('home.categories', { returnObjects: true })}
        icons={ATTRIBUTE_ICONS}
        allLabel={t('common.all')}
        value={selectedCategory}
        onChange={(category) => filters.updateFilters({ category })}
      />
    </>
  );
});

export function HomeHeader({
  placeCount,
  isFiltered,
}: {
  placeCount: number;
  isFiltered: boolean;
}) {
  const { t } = useTranslation();
  const { catalog } = useCatalog();
  return (
    <>
      <SearchControls />
      {catalog && <OfflineNotice />}
      {!isFiltered && <UpcomingOutings />}
      {placeCount > 0 && (
        <AppText aria-live="polite" variant="label" color="secondaryText">
          {t('common.placeCount', { count: placeCount })}
        </AppText>
      )}
    </>
  );
}
