package record

import (
	"context"
	"fmt"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bobbin/server/internal/account"
	"bobbin/server/internal/media"
)

// Edit is a request to create or replace a record.
type Edit struct {
	Key     Key
	Content Content
	// RemoteVersion is the version that the edit is based on; 0 creates the record.
	RemoteVersion int64
	MutationID    string
}

// PutRecord applies edit and returns the record's new version. A repeated MutationID returns the
// version of its first application and changes nothing.
func (s *Service) PutRecord(ctx context.Context, edit Edit) (version int64, err error) {
	err = account.RunWithLock(ctx, s.DB, edit.Key.OwnerID, func(tx *gorm.DB, owner account.Account) error {
		var isApplied bool
		version, isApplied, err = findMutation(tx, edit)
		if err != nil || isApplied {
			return err
		}
		version, err = applyEdit(tx, owner, edit)
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("put %s %s: %w", edit.Key.Kind, edit.Key.ID, err)
	}
	s.Bus.Publish(edit.Key.OwnerID)
	return version, nil
}

func applyEdit(tx *gorm.DB, owner account.Account, edit Edit) (int64, error) {
	stored, err := getRecordState(tx, edit.Key)
	if err != nil {
		return 0, err
	}
	if stored.Version != edit.RemoteVersion {
		return 0, ErrVersionConflict
	}
	if err := media.RetainKeys(tx, owner, edit.Content.MediaKeys); err != nil {
		return 0, err
	}
	version, err := account.IncrementVersion(tx, owner)
	if err != nil {
		return 0, err
	}
	updated := Record{Key: edit.Key, Content: edit.Content, Version: version}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&updated).Error; err != nil {
		return 0, err
	}
	return version, createMutation(tx, edit, version)
}

// DeleteRecord writes a tombstone. An existing tombstone is left unchanged, so a retry succeeds.
func (s *Service) DeleteRecord(ctx context.Context, recordKey Key, remoteVersion int64) error {
	err := account.RunWithLock(ctx, s.DB, recordKey.OwnerID, func(tx *gorm.DB, owner account.Account) error {
		stored, err := getRecordState(tx, recordKey)
		switch {
		case err != nil:
			return err
		case stored.Version == 0:
			return ErrNotFound
		case stored.Deleted:
			return nil
		case stored.Version != remoteVersion:
			return ErrVersionConflict
		default:
			return writeTombstone(tx, owner, recordKey)
		}
	})
	if err != nil {
		return fmt.Errorf("delete %s %s: %w", recordKey.Kind, recordKey.ID, err)
	}
	s.Bus.Publish(recordKey.OwnerID)
	return nil
}

func writeTombstone(tx *gorm.DB, owner account.Account, recordKey Key) error {
	version, err := account.IncrementVersion(tx, owner)
	if err != nil {
		return err
	}
	return selectRecord(tx, recordKey).Updates(map[string]any{
		"version":    version,
		"deleted":    true,
		"title":      "",
		"document":   nil,
		"media_keys": pq.StringArray{},
	}).Error
}
