// A fixed zone west of UTC with daylight saving time exposes code that confuses local and UTC dates.
process.env.TZ = 'America/Chicago';

/** Tests that reach no platform branch in the app's code. They run on the iOS preset only. */
const PLATFORM_INDEPENDENT_PATHS = [
  '<rootDir>/src/lib/(content|db|domain|reports|theme)/',
  '<rootDir>/src/components/',
  '<rootDir>/test/(commands|native)/',
  '<rootDir>/test/screens/(?!check-in|check-runner|route-accessibility)',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'android' ? PLATFORM_INDEPENDENT_PATHS : [],
    // Global lookups are slow in Jest's sandbox, and these dominate in Drizzle and React.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'String', 'Symbol'],
    setupFilesAfterEnv: ['./test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev|modules|test)/(.*)$': '<rootDir>/$1/$2',
    },
    // lucide-react-native ships .mjs files.
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(nanoid|d3-|lucide-react-native|'),
    ),
  };
}

module.exports = {
  // With a cold cache, the first render of a suite transforms every route.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [createProject('ios'), createProject('android')],
};
