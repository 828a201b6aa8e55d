package blobstore_test

import (
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/blobstore"
)

// startS3Server runs an in-memory S3 simulator with one bucket until the test ends.
func startS3Server(t *testing.T) blobstore.S3Config {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("attachments"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return blobstore.S3Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "attachments",
		AccessKeyID: "access-key", SecretAccessKey: "secret-key",
	}
}

func TestS3DistinguishesMissingBucketFromMissingBlob(t *testing.T) {
	t.Parallel()
	config := startS3Server(t)
	config.Bucket = "missing-bucket"

	_, err := blobstore.NewS3(config).Get(t.Context(), uuid.New())

	require.ErrorContains(t, err, "missing-bucket")
	require.NotErrorIs(t, err, blobstore.ErrNotFound)
}
