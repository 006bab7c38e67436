package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bobbin/server/internal/account"
)

// How long a released item is kept: normally, and when its account needs the space.
const (
	releasedRetention    = 30 * 24 * time.Hour
	minReleasedRetention = TransferTimeout
)

// retainKeysSQL clears released_at of the media keys $2 and selects those that do not exist.
const retainKeysSQL = `
WITH retained AS (
    UPDATE media SET released_at = NULL
    WHERE owner_id = $1 AND media_key = ANY($2) AND released_at IS NOT NULL
)
SELECT unnest(CAST($2 AS text[]))
EXCEPT SELECT media_key FROM media WHERE owner_id = $1 AND media_key = ANY($2)
ORDER BY 1`

const releaseUnreferencedSQL = `
UPDATE media SET released_at = now()
WHERE owner_id = $1 AND media_key IN (
    SELECT media_key FROM media WHERE owner_id = $1 AND released_at IS NULL
    EXCEPT SELECT unnest(media_keys) FROM records WHERE owner_id = $1
)`

// RetainKeys protects mediaKeys of a locked account from collection, for a record that tx writes.
// It returns a *MissingError if any of them is not uploaded, and a *QuotaError if they do not fit.
func (s *Service) RetainKeys(tx *gorm.DB, owner account.Account, mediaKeys pq.StringArray) error {
	if err := s.checkReferenceQuota(tx, owner, mediaKeys); err != nil {
		return err
	}
	var missingKeys []string
	err := tx.Raw(retainKeysSQL, owner.ID, mediaKeys).Find(&missingKeys).Error
	if err != nil {
		return fmt.Errorf("retain %d media keys: %w", len(mediaKeys), err)
	}
	if len(missingKeys) > 0 {
		return &MissingError{MediaKeys: missingKeys}
	}
	return nil
}

// CollectUnreferenced releases the items that no record refers to, and deletes those that have
// been released for releasedRetention together with their objects.
func (s *Service) CollectUnreferenced(ctx context.Context) error {
	var ownerIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&Item{}).Distinct().Pluck("owner_id", &ownerIDs).Error; err != nil {
		return fmt.Errorf("list media owners: %w", err)
	}
	for _, ownerID := range ownerIDs {
		err := s.collectAccountMedia(ctx, ownerID, releasedRetention)
		if err != nil && !errors.Is(err, account.ErrNotFound) {
			return fmt.Errorf("collect media of account %s: %w", ownerID, err)
		}
	}
	return s.EraseOrphanedObjects(ctx)
}

func (s *Service) collectAccountMedia(ctx context.Context, ownerID uuid.UUID, retention time.Duration) error {
	return account.RunWithLock(ctx, s.DB, ownerID, func(tx *gorm.DB, owner account.Account) error {
		if err := tx.Exec(releaseUnreferencedSQL, ownerID).Error; err != nil {
			return err
		}
		var deletedItems []Item
		cutoff := time.Now().Add(-retention)
		err := tx.Clauses(clause.Returning{}).Delete(&deletedItems, "owner_id = ? AND released_at < ?", ownerID, cutoff).Error
		if err != nil {
			return err
		}
		var freedBytes int64
		for _, item := range deletedItems {
			freedBytes += item.SizeBytes
		}
		return account.AddStorageBytes(tx, owner, -freedBytes)
	})
}
