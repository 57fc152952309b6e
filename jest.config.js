process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:8000';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    // `findBy` and `waitFor` advance this clock, so no test depends on the machine's speed or date.
    fakeTimers: {
      enableGlobally: true,
      now: Date.parse('2027-01-12T12:00:00Z'),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    // This package ships untranspiled code too.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(gifted-charts-core|'),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
