// Package database connects GORM to PostgreSQL.
package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// Open returns a connection pool and the function that closes it.
func Open(url string, maxConnections int) (*gorm.DB, func() error, error) {
	db, err := gorm.Open(postgres.Open(url), &gorm.Config{
		TranslateError:         true,
		SkipDefaultTransaction: true,
		Logger: logger.NewSlogLogger(slog.Default(), logger.Config{
			LogLevel:                  logger.Warn,
			SlowThreshold:             time.Second,
			IgnoreRecordNotFoundError: true,
			ParameterizedQueries:      true, // Keeps addresses and documents out of the log.
		}),
	})
	if err != nil {
		return nil, nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, nil, err
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(time.Hour)
	return db, pool.Close, nil
}

// Ping returns an error unless PostgreSQL answers a query.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// AcquireLock takes the advisory lock called name until tx ends.
func AcquireLock(tx *gorm.DB, name string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error; err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}

// IsUnavailable reports whether a query failed because its connection was refused or lost.
func IsUnavailable(err error) bool {
	const shutdownSQLStatePrefix = "57P"
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && strings.HasPrefix(postgresError.Code, shutdownSQLStatePrefix) {
		return true
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	isClosed := errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
	return isConnectError || isNetworkError || isClosed
}
