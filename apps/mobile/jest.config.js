const PUBLISHED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@legendapp',
  '@noble',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/src/testing/native-modules.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`],
  })),
};
