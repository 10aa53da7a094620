import { requireSecureUrl } from './require-secure-url';

it.each(['https://forest.example', 'http://localhost:8080', 'http://127.0.0.1/'])(
  'allows %s',
  (url) => {
    expect(requireSecureUrl(url)).toBe(url);
  },
);

it.each([
  'http://forest.example',
  'http://localhost.example',
  'http://localhost:80@forest.example',
  'forest.example',
])('refuses %s', (url) => {
  expect(() => requireSecureUrl(url)).toThrow(/https/);
});
