// The owner's AdMob ids, read from the environment. Plain JavaScript, because autolinking loads it.
const NAMES = [
  'ADMOB_ANDROID_APP_ID',
  'ADMOB_IOS_APP_ID',
  'EXPO_PUBLIC_ADMOB_ANDROID_UNIT_ID',
  'EXPO_PUBLIC_ADMOB_IOS_UNIT_ID',
];

/** @returns {{ androidAppId?: string, iosAppId?: string } | null} Null for a build without ads. */
exports.adAppIds = () => {
  const missing = NAMES.filter((name) => !process.env[name]);
  if (missing.length === NAMES.length) return null;
  // A linked SDK without its app id crashes the app at start.
  if (missing.length > 0) throw new Error(`A build with ads also needs ${missing.join(', ')}.`);
  return { androidAppId: process.env.ADMOB_ANDROID_APP_ID, iosAppId: process.env.ADMOB_IOS_APP_ID };
};
