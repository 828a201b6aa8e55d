package attachment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/blobstore"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

const blobStoreTimeout = time.Minute

// stageBlob encrypts file and stores it under a new key, so concurrent transfers to one URL cannot
// overwrite each other. It first records the key in a detached row whose ID is the key. Unless
// unstageBlob commits, that row makes DeleteUnusedAttachments erase the blob, even after a crash.
func (s *Service) stageBlob(ctx context.Context, file receivedFile) (storageKey uuid.UUID, err error) {
	storageKey = uuid.New()
	err = s.DB.InsertUpload(ctx, database.InsertUploadParams{ID: storageKey, StorageKey: &storageKey, CreatedAt: s.Clock.Now()})
	if err != nil {
		return uuid.Nil, fmt.Errorf("record blob %s: %w", storageKey, err)
	}

	ctx, cancel := context.WithTimeout(ctx, blobStoreTimeout)
	defer cancel()
	if err := s.Blobs.Put(ctx, storageKey, s.Keyring.Encrypt(file.content)); err != nil {
		return uuid.Nil, s.convertBlobStoreError(ctx, err)
	}
	return storageKey, nil
}

// unstageBlob deletes the row that stageBlob inserted, which makes the blob permanent.
func unstageBlob(ctx context.Context, tx *database.Tx, storageKey uuid.UUID) error {
	rowCount, err := tx.DeleteUnusedAttachment(ctx, storageKey)
	if err != nil {
		return fmt.Errorf("unstage blob %s: %w", storageKey, err)
	}
	if rowCount == 0 {
		return fmt.Errorf("blob %s was deleted as abandoned before its upload committed", storageKey)
	}
	return nil
}

func (s *Service) readBlob(ctx context.Context, storageKey uuid.UUID) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, blobStoreTimeout)
	defer cancel()
	ciphertext, err := s.Blobs.Get(ctx, storageKey)
	if err != nil {
		return nil, s.convertBlobStoreError(ctx, err)
	}
	return s.Keyring.Decrypt(ciphertext)
}

// convertBlobStoreError turns an outage into a refusal that the client can retry.
// A missing blob is data loss, so it stays an internal error.
func (s *Service) convertBlobStoreError(ctx context.Context, err error) error {
	if errors.Is(err, blobstore.ErrNotFound) || errors.Is(err, context.Canceled) {
		return err
	}
	s.Logger.ErrorContext(ctx, "blob store request failed", "error", err)
	return problem.New(api.ErrorCodeServiceUnavailable, "blob store is unavailable")
}
