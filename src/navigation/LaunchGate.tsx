import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAlarmAnnouncements } from '@/components/alarms/useAlarmAnnouncements';
import { RenderErrorBoundary } from '@/components/launch/RenderErrorBoundary';
import { useRuntime, useSetting } from '@/runtime/hooks';
import { DisclaimerScreen } from '@/screens/DisclaimerScreen';
import { StorageProblemScreen } from '@/screens/StorageProblemScreen';
import { FONT_ASSETS } from '@/theme/typography';

import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen until storage and fonts have loaded, then shows the first screen. */
export function LaunchGate() {
  const { stores } = useRuntime();
  const isStorageLoaded = useStore(stores.storage, (state) => state.isLoaded);
  const hasLoadProblems = useStore(stores.storage, (state) => state.loadProblems.length > 0);
  const isDisclaimerAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // On `fontError`, text falls back to the system font.
  const isReady = isStorageLoaded && (areFontsLoaded || fontError !== null);
  useAlarmAnnouncements();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (hasLoadProblems) return <StorageProblemScreen />;
  return (
    <RenderErrorBoundary>
      {isDisclaimerAccepted ? <RootNavigator /> : <DisclaimerScreen />}
    </RenderErrorBoundary>
  );
}
