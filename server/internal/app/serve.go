package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"
)

const (
	drainTimeout = 15 * time.Second
	// The live heap is a few MiB, so at Go's default of 100 the collector runs every few dozen requests.
	garbageCollectionPercent = 200
)

// ServeUntilSignal serves handler on address until SIGINT or SIGTERM.
func ServeUntilSignal(address string, handler http.Handler) error {
	debug.SetGCPercent(garbageCollectionPercent)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return err
	}
	slog.Info("listening", "url", "http://"+listener.Addr().String())
	return Serve(ctx, listener, handler)
}

// Serve serves handler until ctx ends, then gives running requests drainTimeout to finish.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	// The read and write deadlines depend on the route, so the router sets them.
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	slog.Info("draining requests")
	drainContext, cancel := context.WithTimeout(context.Background(), drainTimeout)
	defer cancel()
	if err := server.Shutdown(drainContext); err != nil {
		slog.Warn("aborting unfinished requests", "error", err)
		return server.Close()
	}
	return nil
}
