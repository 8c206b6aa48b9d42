import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Radar: undefined;
  Targets: undefined;
  Messages: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Connections: undefined;
  ConnectionEditor: { profileId: string | null };
  TargetDetail: { mmsi: number };
  Diagnostics: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

export function navigateToTab(
  navigation: Pick<RootNavigation, 'navigate'>,
  screen: keyof TabParamList,
): void {
  navigation.navigate('Tabs', { screen }, { pop: true });
}
