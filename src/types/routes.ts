import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Destination } from '../../brand/messages';
import type { Schedule } from '../../domain/invitationLink';
import type { Place } from '../../domain/place';

export type TabParams = {
  Home: undefined;
  Map: undefined;
  Favorites: undefined;
  Account: undefined;
};

// Sheets receive a snapshot of their place, so a catalog refresh cannot empty an open sheet.
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceDetail: { placeId: string } & Partial<Schedule>;
  EditorList: undefined;
  PlaceEditor: { placeId: string; isNew: boolean };
  Filters: undefined;
  OpenWith: { destination: Destination; hasFailed: boolean };
  Share: { place: Place; schedule?: Schedule };
  CrowdReport: { place: Place };
  StoryPlayer: undefined;
  SignIn: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;
export type StackNavigation = StackNavigationProp<StackParams>;
