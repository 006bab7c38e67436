// Package migrations applies the numbered SQL files of this directory in name order.
package migrations

import (
	"embed"
	"fmt"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"bobbin/server/internal/database"
)

//go:embed *.sql
var sqlFiles embed.FS

// Apply runs the pending migrations in one transaction. Instances may call it concurrently.
func Apply(db *gorm.DB) error {
	migrations, err := loadMigrations()
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "migrations"); err != nil {
			return err
		}
		return gormigrate.New(tx, &gormigrate.Options{}, migrations).Migrate()
	})
}

func loadMigrations() ([]*gormigrate.Migration, error) {
	entries, err := sqlFiles.ReadDir(".")
	if err != nil {
		return nil, err
	}
	var migrations []*gormigrate.Migration
	for _, entry := range entries {
		statements, err := sqlFiles.ReadFile(entry.Name())
		if err != nil {
			return nil, err
		}
		migrations = append(migrations, &gormigrate.Migration{
			ID:      entry.Name(),
			Migrate: func(tx *gorm.DB) error { return tx.Exec(string(statements)).Error },
		})
	}
	return migrations, nil
}
