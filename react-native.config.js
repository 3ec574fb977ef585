const fs = require('node:fs');
const path = require('node:path');

// Firebase fails at build or launch without its file, so a platform that has none does not link it.
const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/Fixlane/GoogleService-Info.plist',
};

const unlinkedPlatforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, file]) => !fs.existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: unlinkedPlatforms },
    '@react-native-firebase/crashlytics': { platforms: unlinkedPlatforms },
  },
};
