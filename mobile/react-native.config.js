const { existsSync } = require('node:fs');

/** Firebase's native build steps need the platform's service file, so without it it isn't linked. */
const platforms = {
  ...(!existsSync(`${__dirname}/google-services.json`) && { android: null }),
  ...(!existsSync(`${__dirname}/GoogleService-Info.plist`) && { ios: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
