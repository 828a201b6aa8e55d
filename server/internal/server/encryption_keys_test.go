package server_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/database"
	"lontar/server/internal/encryption"
	"lontar/server/internal/server"
	"lontar/server/testkit/testdb"
)

// keyLetters maps a key ID to the letter that fills the key.
type keyLetters map[byte]string

func registerKeys(t *testing.T, db *database.DB, letters keyLetters) error {
	keys := map[byte][]byte{}
	for keyID, letter := range letters {
		keys[keyID] = []byte(strings.Repeat(letter, encryption.KeySize))
	}
	keyring, err := encryption.NewKeyring(keys)
	require.NoError(t, err)
	return server.RegisterEncryptionKeys(t.Context(), db, keyring)
}

func TestUnchangedKeysAreAccepted(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	require.NoError(t, registerKeys(t, db, keyLetters{1: "a"}))

	require.NoError(t, registerKeys(t, db, keyLetters{1: "a"}))
}

func TestAddedKeyBecomesRequired(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	require.NoError(t, registerKeys(t, db, keyLetters{1: "a"}))

	require.NoError(t, registerKeys(t, db, keyLetters{1: "a", 2: "b"}))

	require.ErrorContains(t, registerKeys(t, db, keyLetters{1: "a"}), "key 2 is missing")
}

func TestKeysThatDoNotMatchStoredDataAreRefused(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	require.NoError(t, registerKeys(t, db, keyLetters{2: "a", 3: "b"}))

	lettersByExpectedError := map[string]keyLetters{
		"key 2 is missing":              {3: "b"},
		"key 3 is missing":              {2: "a"},
		"key 2 differs":                 {2: "x", 3: "b"},
		"key 3 differs":                 {2: "a", 3: "x"},
		"new key 1 needs an ID above 3": {1: "x", 2: "a", 3: "b"},
	}
	for expectedError, letters := range lettersByExpectedError {
		require.ErrorContains(t, registerKeys(t, db, letters), expectedError)
	}
}

func TestRefusedKeysAreNotRecorded(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t)
	require.NoError(t, registerKeys(t, db, keyLetters{1: "a"}))

	require.Error(t, registerKeys(t, db, keyLetters{2: "b"}))

	require.NoError(t, registerKeys(t, db, keyLetters{1: "a"}))
}
