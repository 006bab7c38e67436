package auth

import (
	"context"
	"crypto/hmac"
	"fmt"

	"gorm.io/gorm"
)

// VerifyCode consumes the active code of an address and starts a session.
func (s *Service) VerifyCode(ctx context.Context, emailInput, codeInput string) (Tokens, error) {
	email, err := NormalizeEmail(emailInput)
	if err != nil {
		return Tokens{}, err
	}
	var isMatch bool
	var started session
	err = s.runWithEmailLock(ctx, email, func(tx *gorm.DB) error {
		active, err := getActiveChallenge(tx, email)
		if err != nil {
			return err
		}
		isMatch = hmac.Equal(active.CodeHMAC, s.computeCodeHMAC(active.ID, normalizeCode(codeInput)))
		if !isMatch {
			// Returning ErrInvalidCode here would roll the failure count back.
			return tx.Model(&active).Update("failure_count", active.FailureCount+1).Error
		}
		if err := tx.Model(&active).Update("used", true).Error; err != nil {
			return err
		}
		started, err = createSession(tx, email)
		return err
	})
	if err != nil {
		return Tokens{}, fmt.Errorf("verify code: %w", err)
	}
	if !isMatch {
		return Tokens{}, ErrInvalidCode
	}
	return s.issueTokens(started)
}

func getActiveChallenge(tx *gorm.DB, email string) (challenge, error) {
	history, err := listChallenges(tx, challenge{Email: email})
	if err != nil {
		return challenge{}, err
	}
	if err := dailyFailureLimit.checkHistory(history); err != nil {
		return challenge{}, err
	}
	if len(history) == 0 || !history[0].isActive() {
		return challenge{}, ErrExpiredCode
	}
	return history[0], nil
}
