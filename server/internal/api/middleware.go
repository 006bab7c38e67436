package api

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// errorWriteTimeout is the time left to report that a request has passed its read deadline.
const errorWriteTimeout = 5 * time.Second

// handleErrors adapts a handler or middleware that returns its failure.
func handleErrors(handle func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handle(c); err != nil {
			writeError(c, err)
		}
	}
}

// logRequest logs the route pattern, never the URL, a header or a body, which may hold secrets.
func logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	slog.Info("request",
		"method", c.Request.Method,
		"route", c.FullPath(),
		"status", c.Writer.Status(),
		"durationMs", time.Since(startTime).Milliseconds(),
		"clientIp", c.ClientIP(),
	)
}

// recoverPanic passes Gin no writer, because its own report includes the request headers.
func recoverPanic() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

// setDeadline bounds a request, replacing any earlier deadline. When the read deadline passes,
// net/http also cancels the request context.
func setDeadline(timeout time.Duration) gin.HandlerFunc {
	return handleErrors(func(c *gin.Context) error {
		controller, deadline := http.NewResponseController(c.Writer), time.Now().Add(timeout)
		return errors.Join(
			controller.SetReadDeadline(deadline),
			controller.SetWriteDeadline(deadline.Add(errorWriteTimeout)),
		)
	})
}

// setCommonHeaders disables caching: one URL has different content for each account.
func setCommonHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
