import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useCatalog } from '../../hooks/useCatalog';
import { Skeleton } from '../ui/Skeleton';
import { LoadErrorMessage, NoMatchesMessage, StateMessage } from '../ui/StateMessage';

/** Explains why a list of places is empty. */
export function CatalogPlaceholder({ skeletonHeights = [216, 216, 216] }) {
  const { t } = useTranslation();
  const { filters } = useServices();
  const { catalog, error, refreshCatalog } = useCatalog();

  if (!catalog && error) return <LoadErrorMessage error={error} onRetry={refreshCatalog} />;
  if (!catalog) return <Skeleton heights={skeletonHeights} />;
  if (catalog.placesById.size > 0) return <NoMatchesMessage onClear={filters.clearFilters} />;
  return (
    <StateMessage
      icon="trail-sign-outline"
      title={t('home.empty')}
      detail={t('home.emptyDetail')}
      actionLabel={t('home.refresh')}
      onAction={refreshCatalog}
    />
  );
}
