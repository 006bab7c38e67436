package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bobbin/server/internal/account"
)

// session is one signed-in device. Deleting the row revokes all its tokens.
type session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	// Generation and ExpiresAt describe the newest refresh token.
	Generation int64
	ExpiresAt  time.Time
}

// Identity is what a valid access token proves.
type Identity struct {
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// Authenticate verifies accessToken and checks that its session has not been revoked.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return Identity{}, err
	}
	current, err := getSession(s.DB.WithContext(ctx), claims.SessionID)
	if err != nil {
		return Identity{}, err
	}
	return Identity{AccountID: current.AccountID, ExpiresAt: claims.ExpiresAt.Time}, nil
}

// ParseSessionID verifies accessToken without a query. The caller must check that the session exists.
func (s *Service) ParseSessionID(accessToken string) (uuid.UUID, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	return claims.SessionID, err
}

// RefreshTokens rotates refreshToken. The parent of the newest token yields the newest token again,
// so a lost response can be retried. An older token has been copied, so it revokes the session.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (Tokens, error) {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return Tokens{}, err
	}
	successorGeneration := claims.Generation + 1
	current, err := s.advanceSession(ctx, claims.SessionID, successorGeneration)
	if err != nil {
		return Tokens{}, err
	}
	if current.Generation > successorGeneration {
		if err := s.revokeSession(ctx, current.ID); err != nil {
			return Tokens{}, err
		}
		return Tokens{}, ErrUnauthorized
	}
	return s.issueTokens(current)
}

// SignOut revokes the session of refreshToken. An invalid token has no session to revoke.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return nil
	}
	return s.revokeSession(ctx, claims.SessionID)
}

// advanceSession raises the session to generation, unless it is already there or beyond.
func (s *Service) advanceSession(ctx context.Context, sessionID uuid.UUID, generation int64) (current session, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err = getSession(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), sessionID)
		if err != nil || current.Generation >= generation {
			return err
		}
		current.Generation = generation
		current.ExpiresAt = time.Now().Add(refreshTokenLifetime)
		return tx.Select("generation", "expires_at").Updates(&current).Error
	})
	return current, err
}

func (s *Service) revokeSession(ctx context.Context, sessionID uuid.UUID) error {
	var revoked []session
	if err := s.DB.WithContext(ctx).Clauses(clause.Returning{}).Delete(&revoked, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("revoke session %s: %w", sessionID, err)
	}
	if len(revoked) > 0 {
		s.Bus.Publish(revoked[0].AccountID) // Its socket finds the session revoked and closes.
	}
	return nil
}

func createSession(tx *gorm.DB, email string) (session, error) {
	owner, err := account.GetOrCreate(tx, email)
	if err != nil {
		return session{}, err
	}
	created := session{ID: uuid.New(), AccountID: owner.ID, ExpiresAt: time.Now().Add(refreshTokenLifetime)}
	if err := tx.Create(&created).Error; err != nil {
		return session{}, fmt.Errorf("create session: %w", err)
	}
	return created, nil
}

func getSession(db *gorm.DB, sessionID uuid.UUID) (session, error) {
	var stored session
	err := db.Take(&stored, "id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return session{}, ErrUnauthorized
	}
	if err != nil {
		return session{}, fmt.Errorf("get session %s: %w", sessionID, err)
	}
	return stored, nil
}
