const { version } = require('./package.json');

// With no key at all, the Google map crashes when it opens. With a wrong one, it stays blank.
const NO_KEY = 'no-key';

const ROUTE_FILE_TYPE = 'org.twisty.planner.route';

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
    infoPlist: {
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
    'expo-font',
    'expo-localization',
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
