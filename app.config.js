const CANVAS_LIGHT = '#F9F9F9';

const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Pitkaki',
  slug: 'pitkaki',
  scheme: 'pitkaki',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: CANVAS_LIGHT,
  ios: { bundleIdentifier: 'sg.pitkaki.app' },
  android: { package: 'sg.pitkaki.app', allowBackup: false },
  plugins: ['expo-router'],
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};
