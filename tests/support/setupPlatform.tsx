import 'react-native-gesture-handler/jestSetup';
import './setupUnit';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// The prebuilt copy lacks the worklet transform, which Metro applies to the source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-US', measurementSystem: 'us' }],
}));

// The preset replaces XMLHttpRequest and fetch, so axios reaches the stub server through node:http.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));

// Jest has no layout, so FlashList gets a 400 x 900 viewport with 80 pt rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

// Stores are module state, which a real restart clears; `resetStores` does the same between launches.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores: {
    setState: (state: unknown, replace: true) => void;
    getInitialState: () => unknown;
  }[] = [];
  return {
    ...zustand,
    create: (initializer: unknown) => {
      const store = zustand.create(initializer);
      stores.push(store);
      return store;
    },
    resetStores: () => stores.forEach((store) => store.setState(store.getInitialState(), true)),
  };
});

configure({ asyncUtilTimeout: 10_000 });

// Real SQLite and HTTP calls settle between a test's steps, so their updates cannot be inside act.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};
