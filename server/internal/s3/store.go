// Package s3 implements media.ObjectStore on an S3-compatible service.
package s3

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"bobbin/server/internal/config"
)

const (
	// partSizeBytes is the smallest part that S3 accepts. Each upload buffers one part.
	partSizeBytes = 5 << 20
	// maxAttempts is low because the app retries, and an outage should fail quickly.
	maxAttempts = 2
)

// Store keeps objects in one existing bucket.
type Store struct {
	Client *minio.Client
	Bucket string
}

// NewStore returns a Store without contacting the service.
func NewStore(settings config.S3) (*Store, error) {
	endpoint, err := url.Parse(settings.Endpoint)
	if err != nil {
		return nil, fmt.Errorf("parse S3_ENDPOINT: %w", err)
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(settings.AccessKey, settings.SecretKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     settings.Region,
		MaxRetries: maxAttempts,
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client: %w", err)
	}
	return &Store{Client: client, Bucket: settings.Bucket}, nil
}

// PutObject streams sizeBytes from content. minio-go buffers each part of a large object; a small
// one is buffered here, or a pause on the phone's network would time the S3 request out.
func (s *Store) PutObject(ctx context.Context, name string, content io.Reader, sizeBytes int64) error {
	if sizeBytes <= partSizeBytes {
		buffer := make([]byte, sizeBytes)
		if _, err := io.ReadFull(content, buffer); err != nil {
			return err
		}
		content = bytes.NewReader(buffer)
	}
	_, err := s.Client.PutObject(ctx, s.Bucket, name, content, sizeBytes, minio.PutObjectOptions{PartSize: partSizeBytes})
	return err
}

// OpenObject returns a reader that turns seeks into ranged requests.
func (s *Store) OpenObject(ctx context.Context, name string) (io.ReadSeekCloser, error) {
	object, err := s.Client.GetObject(ctx, s.Bucket, name, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	// GetObject sends no request; Stat detects a failure before the response headers are written.
	if _, err := object.Stat(); err != nil {
		if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
			err = fs.ErrNotExist
		}
		return nil, errors.Join(err, object.Close())
	}
	return object, nil
}

// RemoveObject deletes an object if it exists.
func (s *Store) RemoveObject(ctx context.Context, name string) error {
	return s.Client.RemoveObject(ctx, s.Bucket, name, minio.RemoveObjectOptions{})
}

// Ping returns an error unless the bucket is reachable.
func (s *Store) Ping(ctx context.Context) error {
	exists, err := s.Client.BucketExists(ctx, s.Bucket)
	if err == nil && !exists {
		return fmt.Errorf("bucket %q does not exist", s.Bucket)
	}
	return err
}
