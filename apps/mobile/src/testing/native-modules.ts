// Stand-ins for what only a phone has. Everything above them is the app's own code.
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock('expo-crypto', () => ({
  getRandomBytes: require('node:crypto').randomBytes,
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@gorhom/bottom-sheet', () => {
  const { ScrollView, View } = require('react-native');
  const { createElement } = require('react');
  const Sheet = ({ handleComponent, footerComponent, children }) =>
    createElement(
      View,
      null,
      createElement(handleComponent),
      children,
      footerComponent && createElement(footerComponent)
    );
  return {
    __esModule: true,
    default: Sheet,
    BottomSheetScrollView: ScrollView,
    BottomSheetFooter: View,
  };
});
jest.mock('react-native-passkeys', () => ({ isSupported: () => false }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ granted: false, status: 'denied' }),
  requestPermissionsAsync: async () => ({ granted: false, status: 'denied' }),
}));
jest.mock('@/db/device-storage', () => {
  require('fake-indexeddb/auto');
  return require('@/db/device-storage.web');
});

globalThis.structuredClone = (value) => value && JSON.parse(JSON.stringify(value));
globalThis.WebSocket = require('ws');
globalThis.fetch = (url, { method, headers, body, signal } = {}) =>
  new Promise((resolve, reject) => {
    request(url, { method, headers, signal, agent: false }, async (response) => {
      const [status, reply] = [response.statusCode, await text(response)];
      resolve({ status, ok: status < 400, json: async () => JSON.parse(reply) });
    })
      .on('error', reject)
      .end(body);
  });
