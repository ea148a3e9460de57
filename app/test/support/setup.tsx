import 'react-native-gesture-handler/jestSetup';
import './datePicker';
import './hermes';
import { FakeSocket, server } from './server';
import { files, rows, secrets } from './storage';

jest.mock('expo/fetch', () => ({ fetch: require('./server').fetch }));
jest.mock('@react-native-async-storage/async-storage', () => require('./storage').asyncStorage);
jest.mock('expo-secure-store', () => require('./storage').secureStore);
jest.mock('expo-file-system', () => require('./storage').fileSystem);
jest.mock('expo-file-system/legacy', () => require('./storage').legacyFileSystem);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-av', () => require('./av'));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => require('./storage').documentPicker);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-linking', () => ({ createURL: () => 'vlm:///', getLinkingURL: jest.fn(() => null) }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing has a size under Jest, so a list would show no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});

// React Native's own mock never reports that it has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useRef } = require('react');
  function Modal({ visible = true, onDismiss, children }) {
    const before = useRef(visible);
    useEffect(() => {
      if (before.current && !visible && require('react-native').Platform.OS === 'ios') onDismiss?.();
      before.current = visible;
    });
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

Object.assign(globalThis, { WebSocket: FakeSocket });

const complaints: unknown[][] = [];
console.error = console.warn = (...complaint) => {
  // FlashList lays itself out on timers of its own, which fire between a test's steps and so outside any act().
  if (!String(complaint[0]).includes('not wrapped in act')) complaints.push(complaint);
};

// React's and React Native's complaints, such as a missing key or a crash that a boundary caught, fail the test.
afterEach(() => expect(complaints.splice(0)).toEqual([]));

beforeEach(() => {
  server.reset();
  for (const store of [rows, secrets, files]) store.clear();
});
