import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#030816';
const ACCENT_COLOR = '#D9A84E';
const APPLICATION_ID = 'org.atiya.app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

if (!apiUrl?.match(/^https?:\/\/./)) {
  throw new Error(`EXPO_PUBLIC_API_URL must be the server's http(s) URL, received ${apiUrl}`);
}

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;
type CollectedDataType = NonNullable<PrivacyManifest['NSPrivacyCollectedDataTypes']>[number];

function declareCollectedData(dataType: string, isLinkedToUser: boolean): CollectedDataType {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

const config: ExpoConfig = {
  name: 'Atiya',
  slug: 'atiya',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  extra: { apiUrl, hasGoogleMapsKey: Boolean(googleMapsKey) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        declareCollectedData('Name', true),
        declareCollectedData('EmailAddress', true),
        declareCollectedData('UserID', true),
        declareCollectedData('PhotosorVideos', true),
        declareCollectedData('OtherUserContent', true),
        declareCollectedData('CoarseLocation', false),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A cloud backup would copy the saved location and journal drafts off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it, Android may deliver a reminder after the Space Station has passed.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries add these in their own manifests; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission:
          'Atiya adds the events you choose to your calendar, and updates them when you ask.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Atiya uses the photos you choose for the gallery and your journal.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Atiya uses your approximate location to show the sky above you. It is never linked to your account.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

export default config;
