package server

import (
	"bytes"
	"context"
	"fmt"

	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
)

// RegisterEncryptionKeys records the fingerprint of each new key in keyring. It fails when keyring
// lacks or has replaced a recorded key, because stored data would be unreadable.
func RegisterEncryptionKeys(ctx context.Context, db *database.DB, keyring *encryption.Keyring) error {
	return db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockEncryptionKeys(ctx); err != nil {
			return fmt.Errorf("lock encryption_keys: %w", err)
		}
		recordedKeys, err := tx.ListEncryptionKeys(ctx)
		if err != nil {
			return fmt.Errorf("list encryption keys: %w", err)
		}
		newFingerprints, err := findNewFingerprints(keyring, recordedKeys)
		if err != nil {
			return fmt.Errorf("ENCRYPTION_KEYS does not match the stored data: %w", err)
		}
		for keyID, fingerprint := range newFingerprints {
			key := database.InsertEncryptionKeyParams{ID: int(keyID), Fingerprint: fingerprint}
			if err := tx.InsertEncryptionKey(ctx, key); err != nil {
				return fmt.Errorf("record encryption key %d: %w", keyID, err)
			}
		}
		return nil
	})
}

func findNewFingerprints(keyring *encryption.Keyring, recordedKeys []database.EncryptionKey) (map[byte][]byte, error) {
	fingerprints := keyring.GetFingerprints()
	var highestKeyID byte
	for _, recordedKey := range recordedKeys {
		keyID := byte(recordedKey.ID)
		fingerprint, ok := fingerprints[keyID]
		if !ok {
			return nil, fmt.Errorf("key %d is missing", keyID)
		}
		if !bytes.Equal(fingerprint, recordedKey.Fingerprint) {
			return nil, fmt.Errorf("key %d differs from the key that encrypted it", keyID)
		}
		delete(fingerprints, keyID)
		highestKeyID = max(highestKeyID, keyID)
	}
	// Only the highest ID encrypts, and a new lowest ID would change every HMAC index.
	for keyID := range fingerprints {
		if keyID < highestKeyID {
			return nil, fmt.Errorf("new key %d needs an ID above %d", keyID, highestKeyID)
		}
	}
	return fingerprints, nil
}
