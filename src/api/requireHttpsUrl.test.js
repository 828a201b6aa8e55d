import { requireHttpsUrl } from './requireHttpsUrl';

test.each(['http://lontar.example', 'lontar.example', undefined])(
  'refuses %s',
  url => {
    expect(() => requireHttpsUrl(url)).toThrow(
      'EXPO_PUBLIC_API_URL must start with https://',
    );
  },
);

test('removes a trailing slash', () => {
  expect(requireHttpsUrl('https://lontar.example/')).toBe(
    'https://lontar.example',
  );
});
