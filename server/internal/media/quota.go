package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"bobbin/server/internal/account"
)

// storageLimitFactor times the quota bounds all of an account's media, released items included.
const storageLimitFactor = 2

const measureUsageSQL = `
SELECT coalesce(sum(size_bytes), 0) FROM media
WHERE owner_id = $1 AND media_key IN (
    SELECT unnest(media_keys) FROM records WHERE owner_id = $1
    UNION SELECT media_key FROM media WHERE owner_id = $1 AND released_at > clock_timestamp()
    UNION SELECT unnest(CAST($2 AS text[]))
)`

// MeasureUsage returns the bytes that count towards the owner's quota.
func (s *Service) MeasureUsage(ctx context.Context, ownerID uuid.UUID) (int64, error) {
	return measureUsage(s.DB.WithContext(ctx), ownerID, nil)
}

// measureUsage sums the referenced items, the uploads that wait for their record, and addedKeys.
func measureUsage(db *gorm.DB, ownerID uuid.UUID, addedKeys pq.StringArray) (usedBytes int64, err error) {
	err = db.Raw(measureUsageSQL, ownerID, addedKeys).Find(&usedBytes).Error
	if err != nil {
		return 0, fmt.Errorf("measure usage of account %s: %w", ownerID, err)
	}
	return usedBytes, nil
}

// mayExceedQuota is false if addedBytes fit beside all stored items, so that no sum is needed.
func (s *Service) mayExceedQuota(owner account.Account, addedBytes int64) bool {
	return addedBytes > s.QuotaBytes-owner.StorageBytes
}

// checkUploadLimits returns an error unless the owner can store a new item of sizeBytes.
func (s *Service) checkUploadLimits(db *gorm.DB, owner account.Account, sizeBytes int64) error {
	if !s.mayExceedQuota(owner, sizeBytes) {
		return nil
	}
	usedBytes, err := measureUsage(db, owner.ID, nil)
	switch {
	case err != nil:
		return err
	case usedBytes+sizeBytes > s.QuotaBytes:
		return &QuotaError{LimitBytes: s.QuotaBytes}
	case owner.StorageBytes+sizeBytes > storageLimitFactor*s.QuotaBytes:
		return &StorageLimitError{LimitBytes: storageLimitFactor * s.QuotaBytes, RetryAfter: minReleasedRetention}
	default:
		return nil
	}
}

// checkReferenceQuota refuses mediaKeys if the released items among them do not fit in the quota.
func (s *Service) checkReferenceQuota(tx *gorm.DB, owner account.Account, mediaKeys pq.StringArray) error {
	if !s.mayExceedQuota(owner, 0) {
		return nil
	}
	requiredBytes, err := measureUsage(tx, owner.ID, mediaKeys)
	if err != nil || requiredBytes <= s.QuotaBytes {
		return err
	}
	// An account that is above a lowered quota may still make edits that add no media.
	usedBytes, err := measureUsage(tx, owner.ID, nil)
	if err != nil || requiredBytes <= usedBytes {
		return err
	}
	return &QuotaError{LimitBytes: s.QuotaBytes}
}
