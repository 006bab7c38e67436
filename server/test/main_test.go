// Package test exercises the server over HTTP. The harness checks every response against openapi.yaml.
package test

import (
	"crypto/rand"
	"testing"

	"bobbin/server/internal/api"
	"bobbin/server/test/harness"
)

const email = "ada@example.com"

func TestMain(m *testing.M) {
	harness.RunTests(m)
}

// newEnvironment also marks the test as parallel; environments share no data.
func newEnvironment(t *testing.T) *harness.Environment {
	t.Parallel()
	return harness.NewEnvironment(t)
}

func startServer(t *testing.T) *harness.Instance {
	return newEnvironment(t).StartInstance(nil)
}

func generateBytes(byteCount int) []byte {
	content := make([]byte, byteCount)
	rand.Read(content)
	return content
}

func getStorageBytes(client *harness.Client) int64 {
	return harness.DecodeBody[api.Account](client.GetAccount()).StorageBytes
}
