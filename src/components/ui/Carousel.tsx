import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { PAGE_MARGIN } from '../../theme/layout';

/**
 * A horizontal row that extends over the page margins. It is a ScrollView because virtualized
 * horizontal lists misplace their items in RTL.
 */
export function Carousel({ gap = 8, ...scrollProps }: ScrollViewProps & { gap?: number }) {
  return (
    <ScrollView
      {...scrollProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { gap }]}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN, marginVertical: -4 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 },
});
