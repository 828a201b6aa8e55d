package encryption_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/encryption"
)

var plaintext = []byte("3404075203909001")

func newKeyring(t *testing.T, keyIDs ...byte) *encryption.Keyring {
	t.Helper()
	keys := map[byte][]byte{}
	for _, keyID := range keyIDs {
		keys[keyID] = bytes.Repeat([]byte{keyID}, encryption.KeySize)
	}
	keyring, err := encryption.NewKeyring(keys)
	require.NoError(t, err)
	return keyring
}

func TestEncryptUsesFreshNonce(t *testing.T) {
	keyring := newKeyring(t, 1)
	first, second := keyring.Encrypt(plaintext), keyring.Encrypt(plaintext)
	require.NotEqual(t, first, second)
}

func TestDecryptReadsCiphertextOfOlderKey(t *testing.T) {
	decrypted, err := newKeyring(t, 1, 2).Decrypt(newKeyring(t, 1).Encrypt(plaintext))
	require.NoError(t, err)
	require.Equal(t, plaintext, decrypted)
}

func TestDecryptNamesMissingKey(t *testing.T) {
	_, err := newKeyring(t, 1).Decrypt(newKeyring(t, 1, 2).Encrypt(plaintext))
	require.ErrorContains(t, err, "key 2 is not in the keyring")
}

func TestDecryptRejectsModifiedCiphertext(t *testing.T) {
	keyring := newKeyring(t, 1)
	ciphertext := keyring.Encrypt(plaintext)
	ciphertext[len(ciphertext)-1] ^= 1

	_, err := keyring.Decrypt(ciphertext)
	require.Error(t, err)
}

func TestAddingKeyKeepsHMACStable(t *testing.T) {
	require.Equal(t, newKeyring(t, 1).ComputeHMAC("nik", "1"), newKeyring(t, 1, 2).ComputeHMAC("nik", "1"))
}

func TestNewKeyringRejectsShortKey(t *testing.T) {
	_, err := encryption.NewKeyring(map[byte][]byte{1: make([]byte, 16)})
	require.ErrorContains(t, err, "key 1 has 16 bytes, expected 32")
}
