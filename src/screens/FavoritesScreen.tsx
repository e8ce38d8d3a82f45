import { useTranslation } from 'react-i18next';
import { FavoriteRow } from '../components/favorites/FavoriteRow';
import { SyncStatusLine } from '../components/favorites/SyncStatusLine';
import { CatalogPlaceholder } from '../components/home/CatalogPlaceholder';
import { TabHeader } from '../components/ui/Header';
import { OfflineNotice } from '../components/ui/OfflineNotice';
import { PageList } from '../components/ui/PageList';
import { Screen } from '../components/ui/Screen';
import { StateMessage } from '../components/ui/StateMessage';
import { useServices } from '../contexts/ServicesContext';
import { useCatalog } from '../hooks/useCatalog';
import { useFavoriteItems } from '../hooks/useFavorites';
import { useStackNavigation } from '../hooks/useStackNavigation';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const { syncScheduler } = useServices();
  const navigation = useStackNavigation();
  const { catalog, refreshCatalog } = useCatalog();
  const items = useFavoriteItems();

  const noFavoritesMessage = (
    <StateMessage
      icon="heart-outline"
      title={t('favorites.empty')}
      detail={t('favorites.emptyDetail')}
      actionLabel={t('place.browse')}
      onAction={() => navigation.navigate('Tabs', { screen: 'Home' })}
    />
  );

  return (
    <Screen>
      <PageList
        // Without a catalog, every favorite would wrongly show as unavailable.
        items={catalog ? items : []}
        renderItem={(item) => <FavoriteRow item={item} />}
        emptyState={
          items.length === 0 ? (
            noFavoritesMessage
          ) : (
            <CatalogPlaceholder skeletonHeights={[152, 152]} />
          )
        }
        onRefresh={() => Promise.all([syncScheduler.runTask(), refreshCatalog()])}
        header={
          <>
            <TabHeader leadIn={t('favorites.leadIn')} title={t('common.tabs.Favorites')} />
            <SyncStatusLine />
            {items.length > 0 && <OfflineNotice text={t('directions.offline')} />}
          </>
        }
      />
    </Screen>
  );
}
