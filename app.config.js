const { version } = require('./package.json');

const NAVY = '#0f172a';
const CAMERA_REASON = 'Midrail uses the camera to add photos to reports and scan equipment tags.';
const PHOTOS_REASON = 'Midrail attaches the photos that you choose to your reports.';
const LOCATION_REASON = 'Midrail saves where an observation or a site is, when you ask it to.';

// docs/building-the-app.md describes these variables.
const {
  MIDRAIL_API_URL,
  MIDRAIL_APP_ID = 'app.midrail.mobile',
  MIDRAIL_BUILD_NUMBER = '1',
  MIDRAIL_PASSKEY_DOMAIN,
  MIDRAIL_GOOGLE_SERVICES_FILE,
} = process.env;

module.exports = {
  name: 'Midrail',
  slug: 'midrail',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: MIDRAIL_API_URL?.replace(/\/+$/, '') },
  ios: {
    bundleIdentifier: MIDRAIL_APP_ID,
    buildNumber: MIDRAIL_BUILD_NUMBER,
    associatedDomains: MIDRAIL_PASSKEY_DOMAIN && [`webcredentials:${MIDRAIL_PASSKEY_DOMAIN}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: MIDRAIL_APP_ID,
    versionCode: Number(MIDRAIL_BUILD_NUMBER),
    googleServicesFile: MIDRAIL_GOOGLE_SERVICES_FILE,
    // A restored backup would hold safety records and an outbox without their sign-in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    './plugins/withRequiredApiUrl',
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 200 }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#f9fafb',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#111111' },
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: PHOTOS_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2563eb' }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};
