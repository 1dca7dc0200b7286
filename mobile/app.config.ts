/// <reference types="node" />
import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

import fonts from './scripts/fonts.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = process.env.APP_ID ?? 'app.vetpractice';
const CREAM = '#FFF8DE';
const DEEP_BLUE = '#3F5FC9';

const PURPOSES = {
  en: {
    camera: "Scans the practice's check-in code and takes your pet's photo.",
    photos: 'Lets you choose a photo of your pet, or a picture for its file.',
    calendar: 'Adds your appointment to your calendar.',
    faceId: "Unlocks your pet's treatment file.",
  },
  de: {
    camera: 'Scannt den Check-in-Code der Praxis und fotografiert Ihr Tier.',
    photos: 'Damit wählen Sie ein Foto Ihres Tieres oder ein Bild für seine Akte.',
    calendar: 'Trägt Ihren Termin in Ihren Kalender ein.',
    faceId: 'Entsperrt die Behandlungsakte Ihres Tieres.',
  },
};
const { camera, photos, calendar, faceId } = PURPOSES.en;

function serviceFile(name: string): string | undefined {
  return existsSync(`${__dirname}/${name}`) ? `./${name}` : undefined;
}
const firebaseAndroid = serviceFile('google-services.json');
const firebaseIos = serviceFile('GoogleService-Info.plist');

// Firebase's plugins fail without the service files, and the app then reports no crashes.
const crashReports: Plugins =
  firebaseAndroid || firebaseIos
    ? [
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
      ]
    : [];

const devicePlugins: Plugins = [
  [
    'react-native-vision-camera',
    {
      cameraPermissionText: camera,
      enableCodeScanner: true,
      enableFrameProcessors: false,
      enableLocation: false,
    },
  ],
  [
    'expo-image-picker',
    { cameraPermission: camera, photosPermission: photos, microphonePermission: false },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-calendar', { calendarPermission: calendar, remindersPermission: calendar }],
  ['expo-local-authentication', { faceIDPermission: faceId }],
  ['expo-secure-store', { faceIDPermission: faceId, configureAndroidBackup: false }],
  './plugins/withoutRemotePush',
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: DEEP_BLUE, sounds: ['./assets/call.wav'] },
  ],
  [
    'react-native-notify-kit',
    {
      android: {
        foregroundService: {
          types: ['specialUse'],
          specialUseSubtype: 'Holds the connection to the practice from check-in until the call',
        },
      },
    },
  ],
  './plugins/withAndroidSettings',
  '@config-plugins/react-native-blob-util',
  '@config-plugins/react-native-pdf',
  '@react-native-community/datetimepicker',
  'expo-image',
  'expo-video',
  'expo-web-browser',
];

const config: ExpoConfig = {
  name: 'Vet Practice',
  slug: 'vetpractice',
  scheme: 'vetpractice',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#FFFFFF',
  icon: './assets/icon.png',
  locales: {
    de: {
      ios: {
        CFBundleDisplayName: 'Tierarztpraxis',
        NSCameraUsageDescription: PURPOSES.de.camera,
        NSPhotoLibraryUsageDescription: PURPOSES.de.photos,
        NSCalendarsUsageDescription: PURPOSES.de.calendar,
        NSCalendarsFullAccessUsageDescription: PURPOSES.de.calendar,
        NSFaceIDUsageDescription: PURPOSES.de.faceId,
      },
      android: { app_name: 'Tierarztpraxis' },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseIos,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    // Plain http only on the local network, for a development server.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseAndroid,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: CREAM },
    softwareKeyboardLayoutMode: 'resize',
    predictiveBackGestureEnabled: false,
    permissions: ['POST_NOTIFICATIONS', 'VIBRATE', 'WAKE_LOCK', 'SCHEDULE_EXACT_ALARM'],
    // The system's pickers and its calendar dialog need none of these.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-font', fonts],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: CREAM },
    ],
    ...devicePlugins,
    ...crashReports,
  ],
  extra: { crashReports: { android: Boolean(firebaseAndroid), ios: Boolean(firebaseIos) } },
  experiments: { typedRoutes: true },
};

export default config;
