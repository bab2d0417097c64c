const PAGE = '#141414';
const BRAND = '#e31b1b';
const CAMERA = "The camera scans machines' QR codes and takes photos for service records.";
const appId = process.env.APP_ID ?? 'org.example.machineaftersales';
// iOS only offers the passkeys of a server that the app named when it was built.
const { PUBLIC_URL } = process.env;
const associatedDomains = PUBLIC_URL
  ? [`webcredentials:${new URL(PUBLIC_URL).hostname}`]
  : undefined;

module.exports = {
  name: 'Machine After Sales',
  slug: 'machine-after-sales',
  scheme: 'machine-after-sales',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  ios: { bundleIdentifier: appId, supportsTablet: true, associatedDomains },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE }],
    [
      'expo-camera',
      { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        photosPermission: 'Photos that you choose are added to the work order.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position is recorded once, when you check in on site.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
  // Only the web build is served below a path, which scripts/build-web.js names.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
};
