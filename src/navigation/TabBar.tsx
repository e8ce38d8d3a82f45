import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MiniPlayer } from '../components/stories/MiniPlayer';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { createStylesHook } from '../contexts/ColorsContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { MAX_BAR_FONT_SCALE, RADII, SHADOWS, TAB_BAR_HEIGHT } from '../theme/layout';
import type { TabParams } from '../types/routes';

const TAB_ICONS = { Home: 'home', Map: 'map', Favorites: 'heart', Account: 'person' } as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomInset();

  return (
    <View style={[styles.container, { bottom }]}>
      <MiniPlayer />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isActive = index === state.index;
          const selectTab = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={selectTab}
              style={styles.tab}
            >
              {isActive && <View style={styles.indicator} />}
              <Icon
                name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={24}
                color={isActive ? 'accentIcon' : 'secondaryText'}
              />
              <AppText
                variant="caption"
                color={isActive ? 'accent' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { position: 'absolute', start: 16, end: 16, gap: 8, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 4 },
  indicator: {
    position: 'absolute',
    top: 4,
    width: 16,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentIcon,
  },
}));
