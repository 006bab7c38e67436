// Package api serves openapi.yaml over HTTP. Handlers only translate; the services hold the rules.
package api

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"bobbin/server/internal/auth"
	"bobbin/server/internal/config"
	"bobbin/server/internal/media"
	"bobbin/server/internal/record"
)

const requestTimeout = 30 * time.Second

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Handler implements the operations of openapi.yaml. All fields are required.
type Handler struct {
	Auth    *auth.Service
	Records *record.Service
	Media   *media.Service
	Sockets *SocketServer
	Probes  Probes
}

// NewRouter returns the routes of handler behind their middleware.
func NewRouter(handler *Handler, settings config.Application) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	router := gin.New()
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES: %w", err)
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true
	router.Use(logRequest, recoverPanic(), setDeadline(requestTimeout), setCommonHeaders, checkOrigin(settings.AllowedOrigins))
	router.NoRoute(func(c *gin.Context) { writeError(c, errUnknownRoute) })
	router.NoMethod(func(c *gin.Context) { writeError(c, errUnknownMethod) })

	authenticated := router.Group("", handleErrors(operations.authenticateWith(handler.Auth)), handleErrors(operations.validateParameters))
	registerJSONRoutes(authenticated.Group("", handleErrors(operations.validateBody)), handler)

	mediaRoutes := authenticated.Group("/media/:key", setDeadline(media.TransferTimeout))
	mediaRoutes.PUT("", handleErrors(handler.uploadMedia))
	mediaRoutes.GET("", handleErrors(handler.downloadMedia))
	mediaRoutes.HEAD("", handleErrors(handler.headMedia))

	router.GET("/events", handler.Sockets.streamEvents)
	return router, nil
}

// registerJSONRoutes replaces every generated error handler, which would send err.Error() as is.
func registerJSONRoutes(router gin.IRouter, handler *Handler) {
	writeRequestError := func(c *gin.Context, err error) { writeError(c, &requestError{err.Error()}) }
	strictHandler := NewStrictHandlerWithOptions(handler, nil, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(router, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
}

// checkOrigin answers CORS preflights. It refuses a request with 403 unless its Origin is absent,
// matches Host, or is one of allowedOrigins.
func checkOrigin(allowedOrigins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc: func(origin string) bool { return slices.Contains(allowedOrigins, origin) },
		AllowMethods:    []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Range"},
		ExposeHeaders:   []string{"Content-Range", "Retry-After"},
		MaxAge:          time.Hour,
	})
}
