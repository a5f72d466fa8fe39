const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'react-error-boundary',
  'nanoid',
];

const baseProject = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

function createPlatformProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPlatform.tsx'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core unused, which doubles the time on a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...baseProject,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/server/', '<rootDir>/src/adapters/'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupUnit.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...baseProject,
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/server/**/*.test.ts'],
      // node-pg-migrate ships only ES modules.
      transformIgnorePatterns: ['/node_modules/(?!node-pg-migrate/)'],
    },
  ],
};
