package blobstore_test

import (
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/blobstore"
)

func newDisk(t *testing.T, rootDirectory string) *blobstore.Disk {
	t.Helper()
	store, err := blobstore.NewDisk(rootDirectory)
	require.NoError(t, err)
	return store
}

// simulateInterruptedPut writes the temporary file that a process killed during Put leaves.
func simulateInterruptedPut(t *testing.T, rootDirectory string, key uuid.UUID) (temporaryPath string) {
	t.Helper()
	temporaryPath = filepath.Join(rootDirectory, key.String()[:2], key.String()+".tmp")
	require.NoError(t, os.MkdirAll(filepath.Dir(temporaryPath), 0o700))
	require.NoError(t, os.WriteFile(temporaryPath, []byte("partial"), 0o600))
	return temporaryPath
}

func TestDiskGrantsNoPermissionToOtherUsers(t *testing.T) {
	t.Parallel()
	rootDirectory := filepath.Join(t.TempDir(), "blobs")

	require.NoError(t, newDisk(t, rootDirectory).Put(t.Context(), uuid.New(), []byte("content")))

	var permissions []fs.FileMode
	require.NoError(t, filepath.Walk(rootDirectory, func(_ string, info fs.FileInfo, err error) error {
		permissions = append(permissions, info.Mode().Perm())
		return err
	}))
	require.Equal(t, []fs.FileMode{0o700, 0o700, 0o600}, permissions)
}

func TestDiskDoesNotServeInterruptedPut(t *testing.T) {
	t.Parallel()
	rootDirectory, key := t.TempDir(), uuid.New()
	simulateInterruptedPut(t, rootDirectory, key)

	_, err := newDisk(t, rootDirectory).Get(t.Context(), key)

	require.ErrorIs(t, err, blobstore.ErrNotFound)
}

func TestDiskDeleteRemovesFileOfInterruptedPut(t *testing.T) {
	t.Parallel()
	rootDirectory, key := t.TempDir(), uuid.New()
	temporaryPath := simulateInterruptedPut(t, rootDirectory, key)

	require.NoError(t, newDisk(t, rootDirectory).Delete(t.Context(), key))

	require.NoFileExists(t, temporaryPath)
}

func TestNewDiskErrorNamesUnusableDirectory(t *testing.T) {
	t.Parallel()
	regularFile := filepath.Join(t.TempDir(), "regular-file")
	require.NoError(t, os.WriteFile(regularFile, nil, 0o600))

	_, err := blobstore.NewDisk(regularFile)

	require.ErrorContains(t, err, "regular-file")
}
