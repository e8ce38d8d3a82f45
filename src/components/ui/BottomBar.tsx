import type { PropsWithChildren } from 'react';
import { createStylesHook } from '../../contexts/ColorsContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { PAGE_MARGIN } from '../../theme/layout';
import { Column } from './Flex';

/** Holds the main actions below scrolling content. */
export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <Column gap={8} style={[styles.bar, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.page,
  },
}));
