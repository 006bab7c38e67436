package main

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"bobbin/server/internal/api"
	"bobbin/server/internal/auth"
)

// codeMailbox stands in for SMTP: it logs each code and serves the latest one of each address.
type codeMailbox struct {
	allowedOrigins []string
	codesByEmail   sync.Map
}

// SendCode implements auth.Mailer.
func (m *codeMailbox) SendCode(_ context.Context, email, code string, _ time.Duration) error {
	m.codesByEmail.Store(email, code)
	slog.Info("sign-in code", "email", email, "code", code)
	return nil
}

// ServeHTTP handles GET /dev/verification-code?email=.
func (m *codeMailbox) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if origin := request.Header.Get("Origin"); slices.Contains(m.allowedOrigins, origin) {
		writer.Header().Set("Access-Control-Allow-Origin", origin)
	}
	email, err := auth.NormalizeEmail(request.URL.Query().Get("email"))
	if err != nil {
		writeJSON(writer, http.StatusBadRequest, api.ErrorBody{Code: api.ErrorCodeInvalidRequest, Message: err.Error()})
		return
	}
	code, isSent := m.codesByEmail.Load(email)
	if !isSent {
		writeJSON(writer, http.StatusNotFound, api.ErrorBody{Code: api.ErrorCodeNotFound, Message: "no code has been sent to email"})
		return
	}
	writeJSON(writer, http.StatusOK, map[string]any{"code": code})
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Cache-Control", "no-store")
	writer.WriteHeader(status)
	if err := json.NewEncoder(writer).Encode(body); err != nil {
		slog.Warn("response was not written", "error", err)
	}
}
