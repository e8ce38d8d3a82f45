const { withAndroidManifest } = require('expo/config-plugins');

/** Declares the URL schemes that canOpenURL may ask about. Expo's config has no key for them. */
module.exports = function withAndroidQueries(config, schemes) {
  return withAndroidManifest(config, (manifestConfig) => {
    const [{ intent: intents }] = manifestConfig.modResults.manifest.queries;
    const declaredSchemes = intents.map((intent) => intent.data?.[0].$['android:scheme']);
    for (const scheme of schemes.filter((name) => !declaredSchemes.includes(name))) {
      intents.push({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      });
    }
    return manifestConfig;
  });
};
