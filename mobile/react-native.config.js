const { existsSync } = require('node:fs');
const { join } = require('node:path');

// Firebase breaks the build and the launch without its config files, so it is linked only beside them.
const hasFirebase = ['google-services.json', 'GoogleService-Info.plist'].some((file) =>
    existsSync(join(__dirname, file))
);
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
    dependencies: hasFirebase
        ? {}
        : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked }
};
