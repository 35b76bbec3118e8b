import { afterEach, expect, jest, test } from '@jest/globals';

function addressInRelease(url: string) {
  Object.assign(globalThis, { __DEV__: false });
  process.env.EXPO_PUBLIC_API_URL = url;
  jest.resetModules();
  return jest.requireActual<{ SERVER_URL: string }>('./server-address').SERVER_URL;
}

afterEach(() => {
  Object.assign(globalThis, { __DEV__: true });
  delete process.env.EXPO_PUBLIC_API_URL;
});

test('a release build takes HTTPS and refuses plain HTTP, even on a local network', () => {
  expect(addressInRelease('https://wallet.example.com/')).toBe('https://wallet.example.com');
  expect(() => addressInRelease('http://localhost:3000')).toThrow('https://');
});
