package harness

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bobbin/server/internal/api"
	"bobbin/server/internal/app"
	"bobbin/server/internal/config"
	"bobbin/server/internal/jobs"
)

// Instance is a server that runs inside the test process, where the race detector covers it.
type Instance struct {
	*Environment
	URL string
	// Guest is a client without tokens.
	Guest *Client

	queue jobs.Queue
}

// StartInstance starts a server that stops when the test ends. overrides may be nil.
func (e *Environment) StartInstance(overrides Variables) *Instance {
	variables := e.mergeVariables(overrides)
	dependencies := e.backend.openDependencies(variables)
	started, err := app.Start(loadSettings[config.Application](e.t, variables), dependencies)
	require.NoError(e.t, err)
	listener, _ := listenOnLoopback(e.t)

	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Serve(e.t.Context(), listener, started.Router) }()
	e.t.Cleanup(func() {
		require.NoError(e.t, <-serveResult)
		require.NoError(e.t, started.Close())
	})
	baseURL := "http://" + listener.Addr().String()
	return &Instance{Environment: e, URL: baseURL, Guest: NewClient(e.t, baseURL), queue: dependencies.Queue}
}

// EnqueueJob requests one run of a scheduled job.
func (i *Instance) EnqueueJob(jobType jobs.Type) {
	require.NoError(i.t, i.queue.Enqueue(i.t.Context(), jobType, ""))
}

// ObtainCode requests a code for email and reads it from the mailbox.
func (i *Instance) ObtainCode(email string) string {
	i.t.Helper()
	i.Guest.RequestCode(email).RequireStatus(http.StatusNoContent)
	return i.Mailbox.ReceiveCode(email)
}

// SignIn returns a client with a new session of email.
func (i *Instance) SignIn(email string) *Client {
	i.t.Helper()
	return i.Guest.WithTokens(DecodeBody[api.Tokens](i.Guest.VerifyCode(email, i.ObtainCode(email))))
}

// CreateAccount signs in with a new address.
func (i *Instance) CreateAccount() *Client {
	i.t.Helper()
	return i.SignIn(uuid.NewString() + "@example.com")
}
