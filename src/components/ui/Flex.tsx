import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, View } from 'react-native';

export interface FlexProps extends ComponentPropsWithRef<typeof View> {
  gap?: number;
  /** Takes the remaining space in the parent. */
  fills?: boolean;
}

export function Column({ gap = 12, fills, style, ...viewProps }: FlexProps) {
  return <View {...viewProps} style={[{ gap }, fills && styles.fill, style]} />;
}

export function Row({
  gap = 8,
  fills,
  wraps,
  style,
  ...viewProps
}: FlexProps & { wraps?: boolean }) {
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap }, fills && styles.fill, wraps && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
