package media

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bobbin/server/internal/account"
)

const unreferencedRetention = 30 * 24 * time.Hour

// retainKeysSQL clears the marks of @mediaKeys and selects those that do not exist.
const retainKeysSQL = `
WITH unmarked AS (
    UPDATE media SET unreferenced_since = NULL
    WHERE owner_id = @ownerID AND media_key = ANY(@mediaKeys) AND unreferenced_since IS NOT NULL
)
SELECT unnest(CAST(@mediaKeys AS text[]))
EXCEPT SELECT media_key FROM media WHERE owner_id = @ownerID AND media_key = ANY(@mediaKeys)
ORDER BY 1`

const markUnreferencedSQL = `
UPDATE media SET unreferenced_since = now()
WHERE owner_id = @ownerID AND media_key IN (
    SELECT media_key FROM media WHERE owner_id = @ownerID AND unreferenced_since IS NULL
    EXCEPT SELECT unnest(media_keys) FROM records WHERE owner_id = @ownerID
)`

// RetainKeys protects mediaKeys of a locked account from collection, for a record that tx writes.
// It returns a *MissingError if any of them is not uploaded.
func RetainKeys(tx *gorm.DB, owner account.Account, mediaKeys pq.StringArray) error {
	var missingKeys []string
	err := tx.Raw(retainKeysSQL, sql.Named("ownerID", owner.ID), sql.Named("mediaKeys", mediaKeys)).Find(&missingKeys).Error
	if err != nil {
		return fmt.Errorf("retain %d media keys: %w", len(mediaKeys), err)
	}
	if len(missingKeys) > 0 {
		return &MissingError{MediaKeys: missingKeys}
	}
	return nil
}

// CollectUnreferenced marks the items that no record refers to, and deletes those that have been
// marked for unreferencedRetention together with their objects.
func (s *Service) CollectUnreferenced(ctx context.Context) error {
	var ownerIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&Item{}).Distinct().Pluck("owner_id", &ownerIDs).Error; err != nil {
		return fmt.Errorf("list media owners: %w", err)
	}
	for _, ownerID := range ownerIDs {
		err := account.RunWithLock(ctx, s.DB, ownerID, collectAccountMedia)
		if err != nil && !errors.Is(err, account.ErrNotFound) {
			return fmt.Errorf("collect media of account %s: %w", ownerID, err)
		}
	}
	return s.EraseOrphanedObjects(ctx)
}

func collectAccountMedia(tx *gorm.DB, owner account.Account) error {
	if err := tx.Exec(markUnreferencedSQL, sql.Named("ownerID", owner.ID)).Error; err != nil {
		return err
	}
	var deletedItems []Item
	cutoff := time.Now().Add(-unreferencedRetention)
	err := tx.Clauses(clause.Returning{}).Delete(&deletedItems, "owner_id = ? AND unreferenced_since < ?", owner.ID, cutoff).Error
	if err != nil {
		return err
	}
	var freedBytes int64
	for _, item := range deletedItems {
		freedBytes += item.SizeBytes
	}
	return account.AddStorageBytes(tx, owner, -freedBytes)
}
