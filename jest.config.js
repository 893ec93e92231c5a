const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'color',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/tests/(acceptance|screens)/**/*.test.ts?(x)',
      '<rootDir>/apps/mobile/src/(adapters|constants)/**/*.test.ts',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first test of a worker includes the transform of every dependency.
  testTimeout: 180_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
};
