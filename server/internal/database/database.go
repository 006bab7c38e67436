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

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// Open returns a connection pool and the function that closes it.
func Open(url string, maxConnections int) (*gorm.DB, func() error, error) {
	dialector := postgres.New(postgres.Config{
		DSN:          url,
		OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerTextFormats)},
	})
	db, err := gorm.Open(dialector, &gorm.Config{
		TranslateError:         true,
		SkipDefaultTransaction: true,
		Logger: logger.New(slog.NewLogLogger(slog.Default().Handler(), slog.LevelWarn), logger.Config{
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

// registerTextFormats exchanges uuid and text[] values as text. database/sql hands them over as
// strings, which pgx would otherwise parse and encode again as binary.
func registerTextFormats(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.TextCodec{}}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: codec})
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "_text", OID: pgtype.TextArrayOID, Codec: codec})
	return nil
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
