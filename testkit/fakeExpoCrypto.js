// The AES functions of expo-crypto on Node's cipher, with the argument types of its Android module.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_SIZE = 32;
const IV_SIZE = 12;
const TAG_SIZE = 16;

function buildSealedData(parts) {
  const bytes = Buffer.concat(parts);
  return {
    bytes,
    combinedSize: bytes.length,
    ivSize: parts[0].length,
    tagSize: TAG_SIZE,
    combined: async encoding => bytes.toString(encoding),
  };
}

export const AESEncryptionKey = {
  async generate() {
    const key = randomBytes(KEY_SIZE);
    return { encoded: async encoding => key.toString(encoding) };
  },
  import: async (encodedKey, encoding) => Buffer.from(encodedKey, encoding),
};

export const AESSealedData = {
  fromParts: (iv, ciphertextWithTag) =>
    buildSealedData([
      Buffer.from(iv, 'base64'),
      Buffer.from(ciphertextWithTag, 'base64'),
    ]),
};

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_SIZE);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  return buildSealedData([
    iv,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export const aesDecryptAsync = jest.fn(async ({ bytes, ivSize }, key) => {
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, ivSize));
  decipher.setAuthTag(bytes.subarray(-TAG_SIZE));
  return Buffer.concat([
    decipher.update(bytes.subarray(ivSize, -TAG_SIZE)),
    decipher.final(),
  ]);
});
