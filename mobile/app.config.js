const { version } = require('./package.json');

// With no key at all, the Google map crashes when it opens. With a wrong one, it stays blank.
const NO_KEY = 'no-key';

module.exports = {
  name: 'Twisty',
  slug: 'twisty',
  scheme: 'twisty',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'org.twisty.planner' },
  android: {
    package: 'org.twisty.planner',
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
