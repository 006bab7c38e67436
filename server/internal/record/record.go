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
)

// The failures that a client can cause.
var (
	ErrNotFound        = errors.New("id does not exist")
	ErrVersionConflict = errors.New("remoteVersion differs from the stored version")
)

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

// Record is a row of records: a project, a film, or the tombstone of one.
type Record struct {
	Key
	Content
	Version int64
	Deleted bool
}

// Service reads and writes records. All fields are required.
type Service struct {
	DB  *gorm.DB
	Bus events.Bus
}

// recordState is a record without its content. Version is 0 if the record does not exist.
type recordState struct {
	Version int64
	Deleted bool
}

func getRecordState(tx *gorm.DB, recordKey Key) (recordState, error) {
	var state recordState
	if err := selectRecord(tx, recordKey).Find(&state).Error; err != nil {
		return recordState{}, fmt.Errorf("get record state: %w", err)
	}
	return state, nil
}

func selectRecord(tx *gorm.DB, recordKey Key) *gorm.DB {
	return tx.Model(&Record{}).Where("owner_id = ? AND kind = ? AND id = ?", recordKey.OwnerID, recordKey.Kind, recordKey.ID)
}
