import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { checkout } from './checkout';

jest.mock('expo-linking', () => ({
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

function setLinkingUrl(url) {
  getLinkingURL.mockReturnValue(url);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
}

test('opens the checkout in a session that the return link closes', async () => {
  await checkout.openCheckout('https://provider.example/pay');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://provider.example/pay',
    'lontar://payment-return',
    { preferEphemeralSession: true, showInRecents: true },
  );
});

test.each([
  ['lontar://payment-return', true],
  ['lontar://payment-return?status=00', true],
  ['lontar://other', false],
  [null, false],
])('for the launch URL %s, reports a return link: %s', (url, expected) => {
  setLinkingUrl(url);

  expect(checkout.consumeReturnLink()).toBe(expected);
});

test('reports a return link only once', () => {
  setLinkingUrl('lontar://payment-return');
  checkout.consumeReturnLink();

  expect(checkout.consumeReturnLink()).toBe(false);
});

test('does not report a return link that closed a running checkout', async () => {
  setLinkingUrl('lontar://payment-return');

  await checkout.openCheckout('https://provider.example/pay');

  expect(checkout.consumeReturnLink()).toBe(false);
});
