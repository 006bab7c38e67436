// Package auth implements sign-in by emailed code, sessions and account deletion.
package auth

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bobbin/server/internal/account"
	"bobbin/server/internal/events"
	"bobbin/server/internal/jobs"
)

// The failures that a client can cause.
var (
	ErrInvalidEmail = errors.New("email is not a valid address")
	ErrInvalidCode  = errors.New("code does not match")
	ErrExpiredCode  = errors.New("email has no active code; request a new one")
	ErrUnauthorized = errors.New("token is missing, invalid, expired or revoked")
)

// Mailer delivers sign-in codes.
type Mailer interface {
	SendCode(ctx context.Context, email, code string, lifetime time.Duration) error
}

// Service signs accounts in and out. All fields are required.
type Service struct {
	DB               *gorm.DB
	Queue            jobs.Queue
	Bus              events.Bus
	Mailer           Mailer
	TokenSecret      []byte
	CodeSecret       []byte
	HourlyCodesPerIP int
}

// GetAccount returns the current state of an account.
func (s *Service) GetAccount(ctx context.Context, accountID uuid.UUID) (account.Account, error) {
	return account.Get(s.DB.WithContext(ctx), accountID)
}

// DeleteAccount deletes every row of an account and requests the erasure of its media objects.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	owner, err := s.GetAccount(ctx, accountID)
	if err != nil {
		return err
	}
	err = s.runWithEmailLock(ctx, owner.Email, func(tx *gorm.DB) error {
		if err := tx.Delete(&challenge{}, "email = ?", owner.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&owner).Error // Cascades to sessions, records, mutations and media.
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", accountID, err)
	}
	s.Bus.Publish(accountID) // Its sockets find their sessions revoked and close.
	if err := s.Queue.Enqueue(ctx, jobs.EraseObjects, ""); err != nil {
		slog.Warn("object erasure is left to its schedule", "accountId", accountID, "error", err)
	}
	return nil
}

// DeleteExpiredRows deletes expired sessions and the challenges that no rate limit counts any more.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), time.Now()
	return errors.Join(
		db.Delete(&session{}, "expires_at < ?", now).Error,
		db.Delete(&challenge{}, "created_at < ?", now.Add(-dailyFailureLimit.window)).Error,
	)
}
