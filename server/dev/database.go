package main

import (
	"context"
	"errors"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes.
const (
	missingDatabase   = "3D000"
	duplicateDatabase = "42P04"
	uniqueViolation   = "23505"
)

// ensureDatabase creates the database that databaseURL names if it does not exist.
func ensureDatabase(ctx context.Context, databaseURL string) error {
	target, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, target)
	if hasSQLState(err, missingDatabase) {
		return createDatabase(ctx, target)
	}
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}

func createDatabase(ctx context.Context, target *pgx.ConnConfig) error {
	maintenance := target.Copy()
	maintenance.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{target.Database}.Sanitize())
	if hasSQLState(err, duplicateDatabase, uniqueViolation) {
		return nil // Another process has just created it.
	}
	return err
}

func hasSQLState(err error, codes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains(codes, postgresError.Code)
}
