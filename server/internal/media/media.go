// Package media stores each account's immutable blobs under their SHA-256.
//
// A row of media maps an account's media key to an object with a random name. No name is reused,
// so neither a corrupt upload nor a late erasure can touch the bytes of a live row.
//
// An item counts towards the quota while a record refers to it, and a new upload while it waits for
// its record. Any other item is released: it no longer counts, but is served until it is collected.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// TransferTimeout bounds one upload or download.
const TransferTimeout = 2 * time.Hour

// ObjectStore holds the bytes of media.
type ObjectStore interface {
	// PutObject streams exactly sizeBytes from content.
	PutObject(ctx context.Context, name string, content io.Reader, sizeBytes int64) error
	// OpenObject fails at once, not on the first read, if the object is unreadable.
	// The error is fs.ErrNotExist if the store has no such object.
	OpenObject(ctx context.Context, name string) (io.ReadSeekCloser, error)
	// RemoveObject succeeds if the object does not exist.
	RemoveObject(ctx context.Context, name string) error
	Ping(ctx context.Context) error
}

// Item is a row of media.
type Item struct {
	OwnerID    uuid.UUID `gorm:"primaryKey"`
	MediaKey   string    `gorm:"primaryKey"`
	ObjectName string
	SizeBytes  int64
	// ReleasedAt starts the retention period. It is nil until collection finds the item unreferenced,
	// and in the future for a new upload.
	ReleasedAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (Item) TableName() string { return "media" }

// Service stores, serves and collects media. All fields are required.
type Service struct {
	DB            *gorm.DB
	Objects       ObjectStore
	QuotaBytes    int64
	MaxMediaBytes int64
}

// GetItem returns the owner's item with mediaKey, without contacting the object store. It restarts
// the retention period of a released item, because a sync is about to download it or refer to it.
func (s *Service) GetItem(ctx context.Context, ownerID uuid.UUID, mediaKey string) (Item, error) {
	db := s.DB.WithContext(ctx)
	err := db.Model(&Item{OwnerID: ownerID, MediaKey: mediaKey}).Where("released_at < now()").Update("released_at", gorm.Expr("now()")).Error
	if err != nil {
		return Item{}, fmt.Errorf("extend retention of media %s: %w", mediaKey, err)
	}
	return findItem(db, ownerID, mediaKey)
}

func findItem(db *gorm.DB, ownerID uuid.UUID, mediaKey string) (Item, error) {
	var item Item
	err := db.Take(&item, "owner_id = ? AND media_key = ?", ownerID, mediaKey).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Item{}, ErrNotFound
	}
	if err != nil {
		return Item{}, fmt.Errorf("get media %s: %w", mediaKey, err)
	}
	return item, nil
}

// OpenContent returns the bytes of the owner's item with mediaKey. The caller closes the reader.
func (s *Service) OpenContent(ctx context.Context, ownerID uuid.UUID, mediaKey string) (io.ReadSeekCloser, error) {
	item, err := s.GetItem(ctx, ownerID, mediaKey)
	if err != nil {
		return nil, err
	}
	content, err := s.Objects.OpenObject(ctx, item.ObjectName)
	if errors.Is(err, fs.ErrNotExist) {
		slog.Error("media row has no object", "accountId", ownerID, "object", item.ObjectName)
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w: %w", item.ObjectName, ErrStoreUnavailable, err)
	}
	return content, nil
}
