import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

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
    const bytes = await aesDecryptAsync(
      AESSealedData.fromCombined(ciphertext),
      key,
    );
    return new TextDecoder().decode(bytes);
  },
};
