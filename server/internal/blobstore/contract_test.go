package blobstore_test

import (
	"bytes"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lontar/server/internal/blobstore"
)

func runOnEachStore(t *testing.T, runTest func(t *testing.T, store blobstore.Store)) {
	t.Run("disk", func(t *testing.T) { runTest(t, newDisk(t, t.TempDir())) })
	t.Run("s3", func(t *testing.T) { runTest(t, blobstore.NewS3(startS3Server(t))) })
}

func TestGetReturnsStoredContent(t *testing.T) {
	t.Parallel()
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		key := uuid.New()
		expectedContent := bytes.Repeat([]byte{0x00, 0xFF, '\n'}, 2<<20)
		require.NoError(t, store.Put(t.Context(), key, expectedContent))

		content, err := store.Get(t.Context(), key)

		require.NoError(t, err)
		require.True(t, bytes.Equal(expectedContent, content))
	})
}

func TestGetOfMissingKeyReturnsErrNotFound(t *testing.T) {
	t.Parallel()
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		_, err := store.Get(t.Context(), uuid.New())

		require.ErrorIs(t, err, blobstore.ErrNotFound)
	})
}

func TestDeleteRemovesOnlyItsKey(t *testing.T) {
	t.Parallel()
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		deletedKey, otherKey := uuid.New(), uuid.New()
		require.NoError(t, store.Put(t.Context(), deletedKey, []byte("deleted")))
		require.NoError(t, store.Put(t.Context(), otherKey, []byte("other")))

		require.NoError(t, store.Delete(t.Context(), deletedKey))

		_, err := store.Get(t.Context(), deletedKey)
		require.ErrorIs(t, err, blobstore.ErrNotFound)
		_, err = store.Get(t.Context(), otherKey)
		require.NoError(t, err)
	})
}

func TestDeleteOfMissingKeySucceeds(t *testing.T) {
	t.Parallel()
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		require.NoError(t, store.Delete(t.Context(), uuid.New()))
	})
}

func TestConcurrentPutsKeepEachContent(t *testing.T) {
	t.Parallel()
	runOnEachStore(t, func(t *testing.T, store blobstore.Store) {
		keys := make([]uuid.UUID, 20)
		var group errgroup.Group
		for index := range keys {
			keys[index] = uuid.New()
			group.Go(func() error { return store.Put(t.Context(), keys[index], []byte(keys[index].String())) })
		}
		require.NoError(t, group.Wait())

		for _, key := range keys {
			content, err := store.Get(t.Context(), key)
			require.NoError(t, err)
			require.Equal(t, key.String(), string(content))
		}
	})
}
