package api

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

const probeTimeout = 2 * time.Second

// Probe returns an error unless a dependency is reachable.
type Probe func(ctx context.Context) error

// Probes are the checks behind GET /readyz.
type Probes struct {
	Database    Probe
	Redis       Probe
	ObjectStore Probe
}

// GetLiveness handles GET /healthz.
func (h *Handler) GetLiveness(context.Context, GetLivenessRequestObject) (GetLivenessResponseObject, error) {
	return GetLiveness200Response{}, nil
}

// GetReadiness handles GET /readyz. Only PostgreSQL decides the status: all instances share Redis
// and S3, so failing for those would also take down the routes that do not need them.
func (h *Handler) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(getRequestContext(ctx), probeTimeout)
	defer cancel()
	var readiness Readiness
	var probes sync.WaitGroup
	probes.Go(func() { readiness.Database = runProbe(ctx, "database", h.Probes.Database) })
	probes.Go(func() { readiness.Redis = runProbe(ctx, "redis", h.Probes.Redis) })
	probes.Go(func() { readiness.ObjectStore = runProbe(ctx, "objectStore", h.Probes.ObjectStore) })
	probes.Wait()
	if !readiness.Database {
		return GetReadiness503JSONResponse(readiness), nil
	}
	return GetReadiness200JSONResponse(readiness), nil
}

func runProbe(ctx context.Context, dependency string, probe Probe) bool {
	err := probe(ctx)
	if err != nil {
		slog.Warn("dependency is unreachable", "dependency", dependency, "error", err)
	}
	return err == nil
}
