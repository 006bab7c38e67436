package media

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// reservationLifetime is far above TransferTimeout, so no running upload is erased.
	reservationLifetime = 24 * time.Hour
	discardTimeout      = 3 * time.Second
	erasureBatchSize    = 500
)

// orphanedObject names an object that no Item refers to: an unfinished upload, or the object of a
// deleted Item, whose row a database trigger inserts.
type orphanedObject struct {
	Name       string `gorm:"primaryKey"`
	EraseAfter time.Time
}

// EraseOrphanedObjects removes the orphaned objects that are due from the object store.
func (s *Service) EraseOrphanedObjects(ctx context.Context) error {
	var batch []orphanedObject
	eraseBatch := func(*gorm.DB, int) error {
		for _, orphan := range batch {
			if err := s.eraseObject(ctx, orphan.Name); err != nil {
				return err
			}
		}
		return nil
	}
	return s.DB.WithContext(ctx).Where("erase_after <= now()").FindInBatches(&batch, erasureBatchSize, eraseBatch).Error
}

func (s *Service) eraseObject(ctx context.Context, name string) error {
	if err := s.Objects.RemoveObject(ctx, name); err != nil {
		return fmt.Errorf("remove object %s: %w", name, err)
	}
	return s.DB.WithContext(ctx).Delete(&orphanedObject{Name: name}).Error
}

// reserveObjectName returns a fresh name that stays orphaned, also after a crash, until publishItem.
func (s *Service) reserveObjectName(ctx context.Context) (string, error) {
	reservation := orphanedObject{Name: uuid.NewString(), EraseAfter: time.Now().Add(reservationLifetime)}
	if err := s.DB.WithContext(ctx).Create(&reservation).Error; err != nil {
		return "", fmt.Errorf("reserve object name: %w", err)
	}
	return reservation.Name, nil
}

// discardUnlessPublished asks the database whether the object is still orphaned, because a commit
// that returned an error may have succeeded.
func (s *Service) discardUnlessPublished(ctx context.Context, name string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), discardTimeout)
	defer cancel()
	update := s.DB.WithContext(ctx).Model(&orphanedObject{Name: name}).Update("erase_after", gorm.Expr("now()"))
	err := update.Error
	if update.RowsAffected > 0 {
		err = s.eraseObject(ctx, name)
	}
	if err != nil {
		slog.Warn("object erasure is left to its schedule", "object", name, "error", err)
	}
}
