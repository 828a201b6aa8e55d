import { aesDecryptAsync } from 'expo-crypto';
import { crypto } from './crypto';

jest.mock('expo-crypto', () => require('../../testkit/fakeExpoCrypto'));

const TEXT = '{"childName":"Nur’aini"}';

test('decrypts the text that it encrypted', async () => {
  const key = await crypto.generateKey();
  const ciphertext = await crypto.encryptText(TEXT, key);
  expect(await crypto.decryptText(ciphertext, key)).toBe(TEXT);
});

test('ignores the zero bytes that older Android versions append', async () => {
  const key = await crypto.generateKey();
  const ciphertext = await crypto.encryptText(TEXT, key);
  aesDecryptAsync.mockResolvedValueOnce(
    Buffer.concat([Buffer.from(TEXT), Buffer.alloc(16)]),
  );
  expect(await crypto.decryptText(ciphertext, key)).toBe(TEXT);
});

test('rejects a ciphertext of another key', async () => {
  const ciphertext = await crypto.encryptText(TEXT, await crypto.generateKey());
  await expect(
    crypto.decryptText(ciphertext, await crypto.generateKey()),
  ).rejects.toThrow('unable to authenticate data');
});
