// Crashlytics adds an Xcode phase that uploads symbols and needs GoogleService-Info.plist.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
};

export default { dependencies: process.env.GOOGLE_SERVICES_PLIST ? {} : withoutSymbolUpload };
