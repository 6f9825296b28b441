const { version } = require('./package.json');

// With no key at all, the Google map crashes when it opens. With a wrong one, it stays blank.
const NO_KEY = 'no-key';

const ROUTE_FILE_TYPE = 'org.twisty.planner.route';

const WHILE_RIDING =
  'Twisty keeps guiding you by voice while the screen is off. It stops when the ride ends.';

// App Store Connect rejects a build whose libraries link such an API with no text for it.
const neverAskedFor = (what) =>
  `Twisty does not use ${what}. A library in the app can, but is never asked to.`;

module.exports = {
  name: 'Twisty',
  slug: 'twisty',
  scheme: 'twisty',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'org.twisty.planner',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: ROUTE_FILE_TYPE,
          UTTypeDescription: 'Twisty route',
          UTTypeConformsTo: ['public.data'],
          UTTypeTagSpecification: { 'public.filename-extension': ['twisty'] },
        },
      ],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Twisty route',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [ROUTE_FILE_TYPE],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: 'org.twisty.planner',
    permissions: [
      // The task manager delivers fixes as persisted jobs, which throw without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    // Android hands over a file of an extension that it does not know as plain bytes.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content', mimeType: 'application/octet-stream' }],
      },
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#FF5C00' },
  },
  web: { favicon: './assets/icon.png', name: 'Twisty Road Route Planner' },
  plugins: [
    // From iOS 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Twisty finds twisty roads near you, starts routes where you are, and guides you along them.',
        locationAlwaysAndWhenInUsePermission: WHILE_RIDING,
        locationAlwaysPermission: WHILE_RIDING,
        motionUsagePermission: neverAskedFor('motion data'),
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/mark.png',
      },
    ],
    // On Android the location service keeps the app alive, so it needs no media service too.
    [
      'expo-audio',
      {
        microphonePermission: neverAskedFor('the microphone'),
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', backgroundColor: '#FF5C00' }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY || NO_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY || NO_KEY,
      },
    ],
  ],
};
