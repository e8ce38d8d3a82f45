import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { MINI_PLAYER_HEIGHT, TAB_BAR_HEIGHT } from '../theme/layout';

const BAR_GAP = 12;

/** The distance that a bottom bar keeps from the screen edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, BAR_GAP);
}

/** The height that the tab bar and the mini player cover. */
export function useTabBarClearance(): number {
  const hasMiniPlayer = useStore(useServices().storyPlayer, (state) => state.track !== null);
  const playerHeight = hasMiniPlayer ? MINI_PLAYER_HEIGHT + BAR_GAP : 0;
  return useBottomInset() + TAB_BAR_HEIGHT + BAR_GAP + playerHeight;
}
