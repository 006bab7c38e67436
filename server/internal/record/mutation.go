package record

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const mutationRetention = 30 * 24 * time.Hour

// mutation is the result of an applied Edit. Without it, a retry would conflict with its own write.
type mutation struct {
	OwnerID   uuid.UUID
	Kind      Kind
	RecordID  uuid.UUID
	ID        string
	Version   int64
	CreatedAt time.Time
}

// DeleteExpiredMutations deletes the mutations that are older than mutationRetention.
func (s *Service) DeleteExpiredMutations(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&mutation{}, "created_at < ?", time.Now().Add(-mutationRetention)).Error
}

func findMutation(tx *gorm.DB, edit Edit) (version int64, isFound bool, err error) {
	result := tx.Model(&mutation{}).Select("version").
		Where("owner_id = ? AND kind = ? AND record_id = ? AND id = ?", edit.Key.OwnerID, edit.Key.Kind, edit.Key.ID, edit.MutationID).
		Find(&version)
	if result.Error != nil {
		return 0, false, fmt.Errorf("find mutation: %w", result.Error)
	}
	return version, result.RowsAffected > 0, nil
}

func createMutation(tx *gorm.DB, edit Edit, version int64) error {
	return tx.Create(&mutation{
		OwnerID:  edit.Key.OwnerID,
		Kind:     edit.Key.Kind,
		RecordID: edit.Key.ID,
		ID:       edit.MutationID,
		Version:  version,
	}).Error
}
