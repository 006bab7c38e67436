// Package harness runs the server for the HTTP tests and the benchmarks.
//
// It always uses PostgreSQL (TEST_DATABASE_URL) and its own SMTP listener. It uses Redis and S3 if
// TEST_REDIS_URL, TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY and TEST_S3_SECRET_KEY are set, and the
// development stand-ins otherwise.
package harness

import (
	"cmp"
	"crypto/rand"
	"maps"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"bobbin/server/internal/database"
)

// Variables are environment variables of the server.
type Variables map[string]string

// Environment is the database, mailbox, object store and Redis namespace of one test.
type Environment struct {
	DB        *gorm.DB
	Mailbox   *Mailbox
	Variables Variables

	t       testing.TB
	backend backend
}

// NewEnvironment creates an empty Environment that is removed when the test ends.
func NewEnvironment(t testing.TB) *Environment {
	databaseURL := CreateDatabase(t)
	mailbox := startMailbox(t)
	variables := Variables{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "8",
		"TOKEN_SECRET":             rand.Text() + rand.Text(),
		"CODE_SECRET":              rand.Text() + rand.Text(),
		"SMTP_HOST":                "127.0.0.1",
		"SMTP_PORT":                mailbox.port,
		"SMTP_SECURITY":            "none",
		"SMTP_FROM":                "codes@bobbin.example",
	}
	return &Environment{DB: openDatabase(t, databaseURL), Mailbox: mailbox, Variables: variables, t: t, backend: newBackend(t, variables)}
}

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://localhost:5432/postgres?sslmode=disable"))
	require.NoError(t, err)
	maintenance := openDatabase(t, databaseURL.String())
	name := generateResourceName()
	require.NoError(t, maintenance.Exec("CREATE DATABASE "+name).Error)
	t.Cleanup(func() { require.NoError(t, maintenance.Exec("DROP DATABASE "+name+" WITH (FORCE)").Error) })
	databaseURL.Path = name
	return databaseURL.String()
}

// ExecuteSQL runs a statement, typically to move a timestamp into the past.
func (e *Environment) ExecuteSQL(statement string) {
	e.t.Helper()
	require.NoError(e.t, e.DB.Exec(statement).Error)
}

// CountRows returns the number of rows in table.
func (e *Environment) CountRows(table string) int {
	var rowCount int64
	require.NoError(e.t, e.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// CountObjects returns the number of objects in the store, unfinished uploads included.
func (e *Environment) CountObjects() int {
	return e.backend.countObjects()
}

func (e *Environment) mergeVariables(overrides Variables) Variables {
	merged := maps.Clone(e.Variables)
	maps.Copy(merged, overrides)
	return merged
}

func openDatabase(t testing.TB, databaseURL string) *gorm.DB {
	db, closeDatabase, err := database.Open(databaseURL, 1)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, closeDatabase()) })
	return db
}

// generateResourceName returns a name that is valid for a database, a bucket and a Redis namespace.
func generateResourceName() string {
	return "bobbintest" + strings.ToLower(rand.Text())
}
