// Package record synchronizes projects and films, which follow one protocol: every write takes the
// next value of the account's change counter, and a client pulls what lies above its cursor.
package record

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"bobbin/server/internal/events"
	"bobbin/server/internal/media"
)

// The failures that a client can cause.
var (
	ErrNotFound        = errors.New("id does not exist")
	ErrVersionConflict = errors.New("remoteVersion differs from the stored version")
)

// QuotaError means that an edit would take the account past Service.ManifestQuotaBytes.
type QuotaError struct{ LimitBytes int64 }

func (e *QuotaError) Error() string {
	return fmt.Sprintf("projects and films exceed the manifest quota of %d bytes", e.LimitBytes)
}

// Kind separates projects from films.
type Kind string

// The kinds of record.
const (
	KindProject Kind = "project"
	KindFilm    Kind = "film"
)

// Key identifies a record. Two accounts may use the same ID.
type Key struct {
	OwnerID uuid.UUID `gorm:"primaryKey"`
	Kind    Kind      `gorm:"primaryKey"`
	ID      uuid.UUID `gorm:"primaryKey"`
}

// Content is the part of a record that the client writes.
type Content struct {
	Title string
	// ClientUpdatedAt is not called UpdatedAt, which GORM would overwrite with server time.
	ClientUpdatedAt string
	Document        []byte
	MediaKeys       pq.StringArray `gorm:"type:text[]"`
}

// countBytes includes a fixed size for the row, so the quota also bounds the number of records.
func (c Content) countBytes() int64 {
	const rowBytes, mediaKeyBytes = 512, 64
	return int64(rowBytes + len(c.Document) + len(c.MediaKeys)*mediaKeyBytes)
}

// Record is a row of records: a project, a film, or the tombstone of one.
type Record struct {
	Key
	Content
	Version int64
	Deleted bool
}

// Service reads and writes records. All fields are required.
type Service struct {
	DB                 *gorm.DB
	Bus                events.Bus
	Media              *media.Service
	ManifestQuotaBytes int64
}
