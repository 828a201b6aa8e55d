package blobstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"
)

// S3Config locates a private bucket on an S3-compatible server.
type S3Config struct {
	// Endpoint is the server's base URL, without the bucket name.
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
	// UseVirtualHost puts the bucket name in the host name instead of the URL path.
	UseVirtualHost bool
}

// S3 is a Store with one object per blob.
type S3 struct {
	client *s3.Client
	bucket string
}

// NewS3 returns a Store on an existing bucket. It sends no request.
func NewS3(config S3Config) *S3 {
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		UsePathStyle: !config.UseVirtualHost,
		// The SDK's optional checksums are an extension that not every S3-compatible server accepts.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3{client: client, bucket: config.Bucket}
}

// Put uploads content in one request, which S3 applies atomically.
func (s *S3) Put(ctx context.Context, key uuid.UUID, content []byte) error {
	input := &s3.PutObjectInput{Bucket: &s.bucket, Key: new(key.String()), Body: bytes.NewReader(content)}
	if _, err := s.client.PutObject(ctx, input); err != nil {
		return fmt.Errorf("write blob %s to bucket %q: %w", key, s.bucket, err)
	}
	return nil
}

// Get downloads the object of key.
func (s *S3) Get(ctx context.Context, key uuid.UUID) ([]byte, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: new(key.String())})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get blob %s from bucket %q: %w", key, s.bucket, err)
	}
	defer object.Body.Close()

	content, err := io.ReadAll(object.Body)
	if err != nil {
		return nil, fmt.Errorf("read blob %s from bucket %q: %w", key, s.bucket, err)
	}
	return content, nil
}

// Delete removes the object of key.
func (s *S3) Delete(ctx context.Context, key uuid.UUID) error {
	input := &s3.DeleteObjectInput{Bucket: &s.bucket, Key: new(key.String())}
	if _, err := s.client.DeleteObject(ctx, input); err != nil {
		return fmt.Errorf("delete blob %s from bucket %q: %w", key, s.bucket, err)
	}
	return nil
}
