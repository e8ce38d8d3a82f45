import './src/i18n';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/ui/CrashBoundary';
import { ToastHost } from './src/components/ui/ToastHost';
import { ColorsProvider } from './src/contexts/ColorsContext';
import { ServicesProvider } from './src/contexts/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { DeviceServices } from './src/services/device/types';
import { FONT_ASSETS } from './src/theme/typography';

export function App({ device }: { device: DeviceServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <ServicesProvider device={device}>
      {(areFontsLoaded || fontError) && (
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ColorsProvider>
              <StatusBar />
              <CrashBoundary reportError={device.reportError}>
                <RootNavigator />
                <ToastHost />
              </CrashBoundary>
            </ColorsProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      )}
    </ServicesProvider>
  );
}
