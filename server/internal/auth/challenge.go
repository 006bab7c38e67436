package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bobbin/server/internal/database"
)

const (
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
)

// challenge is one request for a code. Only the newest challenge of an address can be verified;
// older rows remain because the rate limits count them.
type challenge struct {
	ID            uuid.UUID
	Email         string
	ClientNetwork string
	// CodeHMAC is nil until the SendCode job has generated the code.
	CodeHMAC     []byte
	Sent         bool
	Used         bool
	FailureCount int
	CreatedAt    time.Time
}

func (c challenge) isActive() bool {
	return !c.Used && c.FailureCount < maxAttemptsPerCode && time.Since(c.CreatedAt) < codeLifetime
}

// listChallenges returns the challenges that match the non-zero fields of filter, newest first.
func listChallenges(tx *gorm.DB, filter challenge) ([]challenge, error) {
	var challenges []challenge
	if err := tx.Where(filter).Order("created_at DESC").Find(&challenges).Error; err != nil {
		return nil, fmt.Errorf("list challenges: %w", err)
	}
	return challenges, nil
}

// runWithEmailLock runs operation in a transaction that excludes all others for email.
// The lock is advisory because a new address has no row to lock.
func (s *Service) runWithEmailLock(ctx context.Context, email string, operation func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "email:"+email); err != nil {
			return err
		}
		return operation(tx)
	})
}

// computeCodeHMAC binds code to its challenge.
func (s *Service) computeCodeHMAC(challengeID uuid.UUID, code string) []byte {
	mac := hmac.New(sha256.New, s.CodeSecret)
	mac.Write(challengeID[:])
	mac.Write([]byte(code))
	return mac.Sum(nil)
}
