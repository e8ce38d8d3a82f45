import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { APP_NAME } from '../../brand/labels';
import { OfflineFavorites } from '../components/favorites/OfflineFavorites';
import { useColors } from '../contexts/ColorsContext';
import { CrowdReportSheet } from '../screens/CrowdReportSheet';
import { DeleteAccountSheet } from '../screens/DeleteAccountSheet';
import { EditorListScreen } from '../screens/EditorListScreen';
import { FiltersSheet } from '../screens/FiltersSheet';
import { OpenWithSheet } from '../screens/OpenWithSheet';
import { PlaceDetailScreen } from '../screens/PlaceDetailScreen';
import { PlaceEditorScreen } from '../screens/PlaceEditorScreen';
import { ShareSheet } from '../screens/ShareSheet';
import { SignInSheet } from '../screens/SignInSheet';
import { StoryPlayerSheet } from '../screens/StoryPlayerSheet';
import type { StackParams } from '../types/routes';
import { TabNavigator } from './TabNavigator';
import { useIncomingLinks } from './useIncomingLinks';

const Stack = createStackNavigator<StackParams>();

const SCREEN_OPTIONS: StackNavigationOptions = {
  title: APP_NAME,
  headerShown: false,
  cardStyle: { flex: 1 },
};

const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  cardOverlayEnabled: false,
  gestureEnabled: false,
};

export function RootNavigator() {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const enableIncomingLinks = useIncomingLinks(navigationRef);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

  return (
    <NavigationContainer
      ref={navigationRef}
      direction="rtl"
      theme={theme}
      onReady={enableIncomingLinks}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="EditorList" component={EditorListScreen} />
        <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="Filters" component={FiltersSheet} />
          <Stack.Screen name="OpenWith" component={OpenWithSheet} />
          <Stack.Screen name="Share" component={ShareSheet} />
          <Stack.Screen name="CrowdReport" component={CrowdReportSheet} />
          <Stack.Screen name="StoryPlayer" component={StoryPlayerSheet} />
          <Stack.Screen name="SignIn" component={SignInSheet} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountSheet} />
        </Stack.Group>
      </Stack.Navigator>
      <OfflineFavorites />
    </NavigationContainer>
  );
}
