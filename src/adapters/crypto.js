import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

// A ciphertext starts with its 12-byte IV, which is 16 base64 characters without padding.
const ENCODED_IV_LENGTH = 16;

/** UUIDs and AES-256-GCM. Keys and ciphertexts are base64. */
export const crypto = {
  generateId: () => randomUUID(),

  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encryptText(text, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(text),
      key,
    );
    return sealedData.combined('base64');
  },

  async decryptText(ciphertext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // On Android, fromCombined throws on a base64 string.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, ENCODED_IV_LENGTH),
      ciphertext.slice(ENCODED_IV_LENGTH),
    );
    const bytes = await aesDecryptAsync(sealedData, key);
    // Older Android versions return a buffer with `tagSize` zero bytes after the plaintext.
    const { combinedSize, ivSize, tagSize } = sealedData;
    const plaintextSize = combinedSize - ivSize - tagSize;
    return new TextDecoder().decode(bytes.subarray(0, plaintextSize));
  },
};
