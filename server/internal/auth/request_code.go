package auth

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bobbin/server/internal/database"
	"bobbin/server/internal/jobs"
)

// RequestCode creates a challenge and queues its email. It never reads accounts, so neither its
// result nor its timing shows whether the address has one.
func (s *Service) RequestCode(ctx context.Context, emailInput string, clientIP netip.Addr) error {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return err
	}
	requested := challenge{ID: uuid.New(), Email: email, ClientNetwork: getClientNetwork(clientIP)}
	err = s.runWithEmailLock(ctx, email, func(tx *gorm.DB) error {
		if err := s.checkRequestLimits(tx, requested); err != nil {
			return err
		}
		return tx.Create(&requested).Error
	})
	if err != nil {
		return fmt.Errorf("create challenge: %w", err)
	}
	if err := s.Queue.Enqueue(ctx, jobs.SendCode, requested.ID.String()); err != nil {
		// No email will be sent, so the challenge must not replace the last code or count as a send.
		return errors.Join(err, s.DB.WithContext(context.WithoutCancel(ctx)).Delete(&requested).Error)
	}
	return nil
}

func (s *Service) checkRequestLimits(tx *gorm.DB, requested challenge) error {
	if err := database.AcquireLock(tx, "network:"+requested.ClientNetwork); err != nil {
		return err
	}
	emailHistory, err := listChallenges(tx, challenge{Email: requested.Email})
	if err != nil {
		return err
	}
	networkHistory, err := listChallenges(tx.Limit(s.HourlyCodesPerIP), challenge{ClientNetwork: requested.ClientNetwork})
	if err != nil {
		return err
	}
	// The first error is returned, so the longest windows come first.
	return cmp.Or(
		dailyFailureLimit.checkHistory(emailHistory),
		hourlyCodeLimit.checkHistory(emailHistory),
		newIPLimit(s.HourlyCodesPerIP).checkHistory(networkHistory),
		resendLimit.checkHistory(emailHistory),
	)
}

// SendCode handles jobs.SendCode. The code is generated here so that it is never stored in Redis.
func (s *Service) SendCode(ctx context.Context, challengeID string) error {
	db := s.DB.WithContext(ctx)
	var pending challenge
	err := db.Take(&pending, "id = ?", challengeID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return jobs.ErrObsolete
	}
	if err != nil {
		return fmt.Errorf("get challenge %s: %w", challengeID, err)
	}
	if pending.Sent || !pending.isActive() {
		return jobs.ErrObsolete
	}

	code, err := generateCode()
	if err != nil {
		return err
	}
	if err := db.Model(&pending).Update("code_hmac", s.computeCodeHMAC(pending.ID, code)).Error; err != nil {
		return fmt.Errorf("store code of challenge %s: %w", challengeID, err)
	}
	if err := s.Mailer.SendCode(ctx, pending.Email, code, codeLifetime); err != nil {
		return fmt.Errorf("send code of challenge %s: %w", challengeID, err)
	}
	return db.Model(&pending).Update("sent", true).Error
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
