// Package standin replaces Redis and S3 for development and tests. cmd/server does not link it.
package standin

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// DiskStore implements media.ObjectStore with one file per object.
type DiskStore struct {
	directory string
}

// NewDiskStore creates directory if it does not exist.
func NewDiskStore(directory string) (*DiskStore, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	return &DiskStore{directory: directory}, nil
}

// PutObject writes sizeBytes from content.
func (s *DiskStore) PutObject(_ context.Context, name string, content io.Reader, sizeBytes int64) error {
	file, err := os.Create(filepath.Join(s.directory, name))
	if err != nil {
		return err
	}
	_, err = io.CopyN(file, content, sizeBytes)
	return errors.Join(err, file.Close())
}

// OpenObject opens the file of an object.
func (s *DiskStore) OpenObject(_ context.Context, name string) (io.ReadSeekCloser, error) {
	return os.Open(filepath.Join(s.directory, name))
}

// RemoveObject deletes the file of an object if it exists.
func (s *DiskStore) RemoveObject(_ context.Context, name string) error {
	if err := os.Remove(filepath.Join(s.directory, name)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// Ping returns an error unless the directory exists.
func (s *DiskStore) Ping(context.Context) error {
	_, err := os.Stat(s.directory)
	return err
}
