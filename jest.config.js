// A zone far from Singapore exposes any calendar rule that uses the phone's own.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];

function buildProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/__tests__/**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
    transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test-support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(buildProject), testTimeout: 30_000 };
