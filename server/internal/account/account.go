// Package account owns the account row, whose lock serializes all writes to an account's data.
package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var (
	// ErrNotFound means that the account has been deleted.
	ErrNotFound = errors.New("account does not exist")
	// ErrSessionRevoked means that a session has been signed out, or its account deleted.
	ErrSessionRevoked = errors.New("session of the token is revoked")
)

const lockBySessionSQL = `
SELECT id, email, version, storage_bytes, manifest_bytes FROM accounts
WHERE id = (SELECT account_id FROM sessions WHERE id = $1) FOR UPDATE`

// Account is a row of accounts.
type Account struct {
	ID    uuid.UUID
	Email string
	// Version is the change counter: the version of the latest write to a project or film.
	Version int64
	// StorageBytes is the total size of the account's media, released items included.
	StorageBytes int64
	// ManifestBytes is the total size of the account's projects, films and tombstones.
	ManifestBytes int64
}

// Get returns the account with accountID.
func Get(db *gorm.DB, accountID uuid.UUID) (Account, error) {
	var stored Account
	err := db.Take(&stored, "id = ?", accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Account{}, ErrNotFound
	}
	if err != nil {
		return Account{}, fmt.Errorf("get account %s: %w", accountID, err)
	}
	return stored, nil
}

// GetOrCreate returns the account of a normalized email. The caller serializes calls per email.
func GetOrCreate(tx *gorm.DB, email string) (Account, error) {
	var stored Account
	err := tx.Where(Account{Email: email}).Attrs(Account{ID: uuid.New()}).FirstOrCreate(&stored).Error
	if err != nil {
		return Account{}, fmt.Errorf("get or create account: %w", err)
	}
	return stored, nil
}

// RunWithLock runs operation in a transaction that holds the row lock of the account.
func RunWithLock(ctx context.Context, db *gorm.DB, accountID uuid.UUID, operation func(tx *gorm.DB, owner Account) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := Get(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), accountID)
		if err != nil {
			return err
		}
		return operation(tx, owner)
	})
}

// RunWithLockBySession is RunWithLock for the account of sessionID. One statement checks the
// session and takes the lock.
func RunWithLockBySession(ctx context.Context, db *gorm.DB, sessionID uuid.UUID, operation func(tx *gorm.DB, owner Account) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var owner Account
		result := tx.Raw(lockBySessionSQL, sessionID).Find(&owner)
		if result.Error != nil {
			return fmt.Errorf("lock account of session %s: %w", sessionID, result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrSessionRevoked
		}
		return operation(tx, owner)
	})
}

// AddStorageBytes changes the storage usage of a locked account; deltaBytes may be negative.
func AddStorageBytes(tx *gorm.DB, owner Account, deltaBytes int64) error {
	return tx.Model(&owner).Update("storage_bytes", owner.StorageBytes+deltaBytes).Error
}
