import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { countSheetFilters } from '../../../domain/filters';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { CENTERED, RADII } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export function FiltersButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const filterCount = useStore(useServices().filters, (state) => countSheetFilters(state.filters));

  return (
    <View>
      <IconButton
        icon="options-outline"
        label={t('home.filters.title')}
        onPress={() => navigation.navigate('Filters')}
      />
      {filterCount > 0 && (
        <View style={styles.count}>
          <AppText variant="caption" color="onFill" allowFontScaling={false}>
            {filterCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  count: {
    ...CENTERED,
    position: 'absolute',
    top: -4,
    end: -4,
    minWidth: 20,
    height: 20,
    pointerEvents: 'none',
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
}));
