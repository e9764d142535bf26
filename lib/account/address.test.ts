import { serverAddress } from './address';

test.each([
  'https://sync.example.com',
  'http://localhost:3000',
  'http://127.0.0.1:3000',
  'http://[::1]:3000',
])('a release may talk to %s', (address) => {
  expect(serverAddress({ configured: address, pageOrigin: 'https://app.example.com' })).toBe(address);
  expect(serverAddress({ pageOrigin: address })).toBe(address);
});

test.each([
  'http://sync.example.com',
  'http://192.168.1.20:3000',
  'http://localhost.example.com',
  'http://127.0.0.1@example.com',
])('a release sends nothing to %s', (address) => {
  expect(() => serverAddress({ configured: address })).toThrow(/does not use HTTPS/);
  expect(() => serverAddress({ pageOrigin: address })).toThrow(/does not use HTTPS/);
});

test('a phone build with no address says so', () => {
  expect(() => serverAddress({})).toThrow(/without a sync server/);
});

test('in development the server is beside Expo', () => {
  expect(serverAddress({ development: { host: '192.168.1.20', port: '3000' } })).toBe(
    'http://192.168.1.20:3000',
  );
});
