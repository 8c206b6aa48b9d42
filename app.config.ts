import type { ExpoConfig } from 'expo/config';

import packageManifest from './package.json';

const APPLICATION_ID = 'app.searoom';
const BACKGROUND_COLOR = '#0a0d0d';

// Signing fails with this entitlement until Apple has granted it to the team.
const hasMulticastEntitlement = process.env.SEAROOM_IOS_MULTICAST === '1';

const config: ExpoConfig = {
  name: 'Searoom',
  slug: 'searoom',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(hasMulticastEntitlement && { 'com.apple.developer.networking.multicast': true }),
    },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Searoom connects to the AIS receiver on your boat’s WiFi.',
      UIBackgroundModes: ['audio', 'location'],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Declared by the push library that expo-notifications links.
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    // Background playback would add Android's media service. iOS gets its `audio` mode above.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Searoom uses your position to work out how close other vessels will pass, and to keep watch with the screen off.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#10b981',
        sounds: ['distress', 'collision', 'caution'].map((tone) => `./assets/sounds/${tone}.wav`),
      },
    ],
  ],
};

export default config;
