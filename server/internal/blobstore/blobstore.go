// Package blobstore stores opaque byte strings on disk or in S3-compatible storage.
// It does not encrypt; callers pass ciphertext.
package blobstore

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ErrNotFound is returned by Get for a key that holds no blob.
var ErrNotFound = errors.New("blob not found")

// Store is a key-value store of blobs that is safe for concurrent use.
type Store interface {
	// Put stores content atomically under a key that no other Put uses.
	// The blob is durable when Put returns nil.
	Put(ctx context.Context, key uuid.UUID, content []byte) error
	// Get returns the content of key, or an error that wraps ErrNotFound.
	Get(ctx context.Context, key uuid.UUID) ([]byte, error)
	// Delete removes key. Deleting a missing key is not an error.
	Delete(ctx context.Context, key uuid.UUID) error
}
