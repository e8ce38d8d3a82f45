import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../brand/colors';

const ColorsContext = createContext(LIGHT_COLORS);

export function ColorsProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Builds a style sheet per color scheme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
