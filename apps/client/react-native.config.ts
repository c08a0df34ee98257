// Crashlytics' iOS build phase fails without a Firebase project, so such a build does not link it.
const firebase = process.env.GOOGLE_SERVICES_JSON
  ? {}
  : { platforms: { ios: null, android: null } };

export default {
  dependencies: {
    "@react-native-firebase/app": firebase,
    "@react-native-firebase/crashlytics": firebase,
  },
};
