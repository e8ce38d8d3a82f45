import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../contexts/ColorsContext';

/** Keeps its content clear of the status bar and the keyboard. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
