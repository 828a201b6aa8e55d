// Package encryption encrypts personal data at rest and derives the server's HMAC keys.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"sync"

	"github.com/bytedance/sonic"
)

// KeySize is the length of a master key in bytes.
const KeySize = 32

// Keyring encrypts with the key that has the highest ID and decrypts with any of its keys.
// HMAC keys derive from the lowest ID, so adding a key keeps indexes and tokens valid.
type Keyring struct {
	ciphers      map[byte]cipher.AEAD
	fingerprints map[byte][]byte
	activeKeyID  byte
	rootKey      []byte
	// derivedKeys maps a purpose to its key.
	derivedKeys sync.Map
}

// NewKeyring builds a Keyring from master keys by key ID.
func NewKeyring(keys map[byte][]byte) (*Keyring, error) {
	if len(keys) == 0 {
		return nil, errors.New("keyring needs at least one key")
	}
	keyIDs := slices.Sorted(maps.Keys(keys))
	keyring := &Keyring{
		ciphers:      map[byte]cipher.AEAD{},
		fingerprints: map[byte][]byte{},
		activeKeyID:  keyIDs[len(keyIDs)-1],
		rootKey:      keys[keyIDs[0]],
	}
	for keyID, key := range keys {
		if len(key) != KeySize {
			return nil, fmt.Errorf("key %d has %d bytes, expected %d", keyID, len(key), KeySize)
		}
		keyring.fingerprints[keyID] = computeHMAC(key, "fingerprint")
		block, err := aes.NewCipher(computeHMAC(key, "encryption"))
		if err != nil {
			return nil, fmt.Errorf("create AES cipher for key %d: %w", keyID, err)
		}
		if keyring.ciphers[keyID], err = cipher.NewGCMWithRandomNonce(block); err != nil {
			return nil, fmt.Errorf("create GCM cipher for key %d: %w", keyID, err)
		}
	}
	return keyring, nil
}

// GetFingerprints returns a one-way digest of each master key, by key ID.
func (k *Keyring) GetFingerprints() map[byte][]byte {
	return maps.Clone(k.fingerprints)
}

// Encrypt returns the key ID byte followed by the AES-256-GCM nonce, ciphertext and tag.
func (k *Keyring) Encrypt(plaintext []byte) []byte {
	return k.ciphers[k.activeKeyID].Seal([]byte{k.activeKeyID}, nil, plaintext, nil)
}

// Decrypt reverses Encrypt.
func (k *Keyring) Decrypt(ciphertext []byte) ([]byte, error) {
	if len(ciphertext) == 0 {
		return nil, errors.New("decrypt: ciphertext is empty")
	}
	keyID := ciphertext[0]
	aead, ok := k.ciphers[keyID]
	if !ok {
		return nil, fmt.Errorf("decrypt: key %d is not in the keyring", keyID)
	}
	plaintext, err := aead.Open(nil, nil, ciphertext[1:], nil)
	if err != nil {
		return nil, fmt.Errorf("decrypt with key %d: %w", keyID, err)
	}
	return plaintext, nil
}

// EncryptJSON encrypts the JSON encoding of value.
func (k *Keyring) EncryptJSON(value any) ([]byte, error) {
	plaintext, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode %T: %w", value, err)
	}
	return k.Encrypt(plaintext), nil
}

// DecryptJSON decodes ciphertext into target. A nil ciphertext (SQL NULL) leaves target unchanged.
func (k *Keyring) DecryptJSON(ciphertext []byte, target any) error {
	if ciphertext == nil {
		return nil
	}
	plaintext, err := k.Decrypt(ciphertext)
	if err != nil {
		return err
	}
	return sonic.Unmarshal(plaintext, target)
}

// DeriveKey returns a stable 256-bit key that is independent for each purpose.
func (k *Keyring) DeriveKey(purpose string) []byte {
	key, isDerived := k.derivedKeys.Load(purpose)
	if !isDerived {
		key = computeHMAC(k.rootKey, "derived:"+purpose)
		k.derivedKeys.Store(purpose, key)
	}
	return slices.Clone(key.([]byte))
}

// ComputeHMAC returns the HMAC-SHA256 of message under the key derived for purpose.
func (k *Keyring) ComputeHMAC(purpose, message string) []byte {
	return computeHMAC(k.DeriveKey(purpose), message)
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
