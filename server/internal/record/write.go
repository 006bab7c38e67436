package record

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"bobbin/server/internal/account"
)

// Edit is a request to create or replace a record.
type Edit struct {
	Kind    Kind
	ID      uuid.UUID
	Content Content
	// RemoteVersion is the version that the edit is based on; 0 creates the record.
	RemoteVersion int64
	MutationID    string
}

// PutRecord applies edit to the account of sessionID and returns the record's new version.
// A repeated MutationID returns the version of its first application and changes nothing.
func (s *Service) PutRecord(ctx context.Context, sessionID uuid.UUID, edit Edit) (version int64, err error) {
	var ownerID uuid.UUID
	err = account.RunWithLockBySession(ctx, s.DB, sessionID, func(tx *gorm.DB, owner account.Account) error {
		ownerID = owner.ID
		version, err = s.applyEdit(tx, owner, edit)
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("put %s %s: %w", edit.Kind, edit.ID, err)
	}
	s.Bus.Publish(ownerID)
	return version, nil
}

func (s *Service) applyEdit(tx *gorm.DB, owner account.Account, edit Edit) (int64, error) {
	recordKey := Key{OwnerID: owner.ID, Kind: edit.Kind, ID: edit.ID}
	stored, err := readState(tx, recordKey, edit.MutationID)
	if err != nil {
		return 0, err
	}
	if stored.MutationVersion > 0 {
		return stored.MutationVersion, nil
	}
	if stored.Version != edit.RemoteVersion {
		return 0, ErrVersionConflict
	}
	addedBytes := edit.Content.countBytes() - stored.SizeBytes
	if addedBytes > 0 && owner.ManifestBytes+addedBytes > s.ManifestQuotaBytes {
		return 0, &QuotaError{LimitBytes: s.ManifestQuotaBytes}
	}
	if err := s.Media.RetainKeys(tx, owner, edit.Content.MediaKeys); err != nil {
		return 0, err
	}
	return writeRecord(tx, owner, stored, Record{Key: recordKey, Content: edit.Content}, edit.MutationID)
}

// DeleteRecord writes a tombstone. An existing tombstone is left unchanged, so a retry succeeds.
func (s *Service) DeleteRecord(ctx context.Context, recordKey Key, remoteVersion int64) error {
	err := account.RunWithLock(ctx, s.DB, recordKey.OwnerID, func(tx *gorm.DB, owner account.Account) error {
		stored, err := readState(tx, recordKey, "")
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
			content := Content{ClientUpdatedAt: stored.ClientUpdatedAt, MediaKeys: pq.StringArray{}}
			_, err := writeRecord(tx, owner, stored, Record{Key: recordKey, Content: content, Deleted: true}, "")
			return err
		}
	})
	if err != nil {
		return fmt.Errorf("delete %s %s: %w", recordKey.Kind, recordKey.ID, err)
	}
	s.Bus.Publish(recordKey.OwnerID)
	return nil
}
