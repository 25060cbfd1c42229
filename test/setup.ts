jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's test library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Tests inject failures on purpose, and the app logs each one that it handles.
const HANDLED_FAILURE_PATTERN = /^(Command \w*|createRuntime) failed$/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!HANDLED_FAILURE_PATTERN.test(message)) logWarning(message, ...details);
};

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
