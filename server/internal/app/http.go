package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"cabas/internal/apperror"
	"cabas/internal/htmlpages"
	"cabas/internal/httpapi"
	"cabas/internal/middleware"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout covers the upload of a 20 MB import and the work on it.
	transferTimeout = 150 * time.Second
	idleTimeout     = 90 * time.Second
	shutdownTimeout = 20 * time.Second
	// heapBallastBytes is allocated and never written. The live heap is so small that the garbage collector
	// would otherwise run dozens of times a second; a higher GOGC would also multiply every peak.
	heapBallastBytes = 8 << 20
)

func init() { gin.SetMode(gin.ReleaseMode) }

// Serve answers requests and works jobs until ctx ends, then finishes the work in progress.
func (a *App) Serve(ctx context.Context) error {
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))
	if err := a.StartWorkers(ctx); err != nil {
		return fmt.Errorf("start workers: %w", err)
	}
	server := &http.Server{
		Addr:              a.Config.HTTPAddress,
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
	}
	listenErrors := make(chan error, 1)
	go func() { listenErrors <- server.ListenAndServe() }()
	slog.Info("listening", "address", a.Config.HTTPAddress)

	var listenErr error
	select {
	case listenErr = <-listenErrors:
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(listenErr, server.Shutdown(shutdownCtx), a.Close(shutdownCtx))
}

func (a *App) newRouter(dependencies Dependencies) (*gin.Engine, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(a.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}
	// Gin's own panic log prints the request's path, which may hold a link token.
	router.Use(middleware.LogRequest, gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		httpapi.RespondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	}))
	router.Use(dependencies.Middleware...)
	router.NoRoute(func(c *gin.Context) { httpapi.RespondWithError(c, apperror.ErrNotFound) })

	router.GET("/live", gin.WrapF(a.hub.Accept))
	htmlpages.Register(router, a.DB)
	handler := &httpapi.Handler{DB: a.DB, Config: a.Config, SigningKey: a.SigningKey, Gateway: dependencies.Gateway}
	return router, handler.Register(router)
}
