const { isFirebaseConfigured } = require("./plugins/firebaseFiles");

// Firebase's native build steps fail without its configuration files.
const firebaseLinking = isFirebaseConfigured ? {} : { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: {
    "@react-native-firebase/app": firebaseLinking,
    "@react-native-firebase/crashlytics": firebaseLinking,
  },
};
