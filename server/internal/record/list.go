package record

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// A page ends at whichever limit it reaches first.
const (
	maxPageRecords = 100
	maxPageBytes   = 2 << 20
)

// Page is a run of changes in version order.
type Page struct {
	Records []Record
	// Cursor is the version of the last record, or the requested one if the page is empty.
	Cursor  int64
	HasMore bool
	// Epoch changes when the database is restored from a backup.
	Epoch string
}

// ListChanges returns the first page of records and tombstones whose version is above since.
func (s *Service) ListChanges(ctx context.Context, ownerID uuid.UUID, kind Kind, since int64) (Page, error) {
	db := s.DB.WithContext(ctx)
	page, err := readPage(db, ownerID, kind, since)
	if err != nil {
		return Page{}, fmt.Errorf("list %s changes since %d: %w", kind, since, err)
	}
	if err := db.Table("sync_epoch").Pluck("epoch", &page.Epoch).Error; err != nil {
		return Page{}, fmt.Errorf("get sync epoch: %w", err)
	}
	return page, nil
}

// readPage scans row by row, so large documents beyond maxPageBytes are never held in memory.
func readPage(db *gorm.DB, ownerID uuid.UUID, kind Kind, since int64) (Page, error) {
	rows, err := db.Model(&Record{}).
		Where("owner_id = ? AND kind = ? AND version > ?", ownerID, kind, since).
		Order("version").Limit(maxPageRecords + 1).Rows()
	if err != nil {
		return Page{}, err
	}
	defer rows.Close()

	page, pageBytes := Page{Cursor: since}, int64(0)
	for rows.Next() {
		if len(page.Records) == maxPageRecords || pageBytes >= maxPageBytes {
			page.HasMore = true
			break
		}
		var changed Record
		if err := db.ScanRows(rows, &changed); err != nil {
			return Page{}, err
		}
		page.Records = append(page.Records, changed)
		page.Cursor = changed.Version
		pageBytes += changed.countBytes()
	}
	return page, rows.Err()
}
