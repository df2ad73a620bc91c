// Jest runs no native code, so these packages use the test doubles that they publish.
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// This package does not export its test double.
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

// React Native's preset makes this a mock, which would record each of React's many calls.
performance.now = Date.now;
