package blobstore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"

	"github.com/google/uuid"
)

const (
	directoryMode   = 0o700
	fileMode        = 0o600
	temporarySuffix = ".tmp"
)

// Disk is a Store with one file per blob, readable only by the server's user.
type Disk struct {
	rootDirectory string
}

// NewDisk creates rootDirectory if it is missing, and verifies that it is writable.
func NewDisk(rootDirectory string) (*Disk, error) {
	if err := os.MkdirAll(rootDirectory, directoryMode); err != nil {
		return nil, fmt.Errorf("create blob directory %q: %w", rootDirectory, err)
	}
	probeDirectory, err := os.MkdirTemp(rootDirectory, "probe")
	if err != nil {
		return nil, fmt.Errorf("write to blob directory %q: %w", rootDirectory, err)
	}
	if err := os.Remove(probeDirectory); err != nil {
		return nil, fmt.Errorf("delete from blob directory %q: %w", rootDirectory, err)
	}
	return &Disk{rootDirectory: rootDirectory}, nil
}

// Put writes a temporary file and renames it, so a reader never sees a partial blob.
func (d *Disk) Put(_ context.Context, key uuid.UUID, content []byte) error {
	path := d.getPath(key)
	shardDirectory := filepath.Dir(path)
	if err := os.MkdirAll(shardDirectory, directoryMode); err != nil {
		return fmt.Errorf("create directory of blob %s: %w", key, err)
	}
	if err := writeAndSyncFile(path+temporarySuffix, content); err != nil {
		return fmt.Errorf("write blob %s: %w", key, err)
	}
	if err := os.Rename(path+temporarySuffix, path); err != nil {
		return fmt.Errorf("rename blob %s: %w", key, err)
	}
	// A new directory entry survives a power failure only after its parent directory is synced.
	if err := errors.Join(syncDirectory(shardDirectory), syncDirectory(d.rootDirectory)); err != nil {
		return fmt.Errorf("sync directory of blob %s: %w", key, err)
	}
	return nil
}

// Get reads the file of key.
func (d *Disk) Get(_ context.Context, key uuid.UUID) ([]byte, error) {
	content, err := os.ReadFile(d.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read blob %s: %w", key, err)
	}
	return content, nil
}

// Delete removes the file of key, and the temporary file that an interrupted Put leaves.
func (d *Disk) Delete(_ context.Context, key uuid.UUID) error {
	for _, path := range []string{d.getPath(key), d.getPath(key) + temporarySuffix} {
		if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete blob %s: %w", key, err)
		}
	}
	return nil
}

// getPath shards keys over 256 directories, which bounds the size of each.
func (d *Disk) getPath(key uuid.UUID) string {
	fileName := key.String()
	return filepath.Join(d.rootDirectory, fileName[:2], fileName)
}

func writeAndSyncFile(path string, content []byte) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func syncDirectory(path string) error {
	// Windows refuses to sync a directory handle.
	if runtime.GOOS == "windows" {
		return nil
	}
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
