// Package app wires the features into one server.
package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"cabas/internal/auth"
	"cabas/internal/config"
	"cabas/internal/database"
	"cabas/internal/jobs"
	"cabas/internal/mail"
	"cabas/internal/payment"
	"cabas/internal/realtime"
	"cabas/internal/school"
	"cabas/migrations"
)

// Dependencies are the server's boundaries, which an entry point chooses.
type Dependencies struct {
	// Gateway is nil while online payment is not set up.
	Gateway payment.Gateway
	Mailer  mail.Mailer
	GetNow  func() time.Time
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
}

// App is one replica of the server. An entry point may add routes to Router before it calls Serve.
type App struct {
	Config     config.Config
	DB         *gorm.DB
	Router     *gin.Engine
	Jobs       *jobs.Registry
	SigningKey auth.SigningKey

	hub          *realtime.Hub
	listenerPool *pgxpool.Pool
	jobClient    *river.Client[*sql.Tx]
}

// OpenDatabase connects and brings the schema up to date.
func OpenDatabase(ctx context.Context, settings config.Config, getNow func() time.Time) (*gorm.DB, error) {
	getLocalNow := func() time.Time { return getNow().In(settings.Location) }
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabasePoolSize, getLocalNow)
	if err != nil {
		return nil, err
	}
	// Migrations get connections of their own, because they may outlast the query timeout.
	migrationPool, err := sql.Open("pgx", settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	defer migrationPool.Close()
	if err := migrations.Apply(ctx, migrationPool); err != nil {
		return nil, err
	}
	return db, school.EnsureDefaults(db, settings.DefaultLanguage)
}

// New opens the database and builds the routes and job handlers.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	db, err := OpenDatabase(ctx, settings, dependencies.GetNow)
	if err != nil {
		return nil, err
	}
	app := &App{Config: settings, DB: db, Jobs: newJobRegistry(db, settings, dependencies)}
	if app.SigningKey, err = auth.LoadSigningKey(db); err != nil {
		return nil, err
	}
	if app.listenerPool, err = pgxpool.New(ctx, settings.DatabaseURL); err != nil {
		return nil, fmt.Errorf("create listener pool: %w", err)
	}
	if app.jobClient, err = app.Jobs.NewClient(app.listenerPool); err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	app.hub = realtime.NewHub(auth.SocketAuthorizer{DB: db, SigningKey: app.SigningKey})
	app.Router, err = app.newRouter(dependencies)
	return app, err
}

// StartWorkers begins the background work, which runs until Close.
func (a *App) StartWorkers(ctx context.Context) error {
	if err := a.hub.Start(ctx, a.Config.DatabaseURL); err != nil {
		return fmt.Errorf("start live event listener: %w", err)
	}
	return a.jobClient.Start(context.WithoutCancel(ctx))
}

// Close ends the sockets, waits for running jobs until ctx ends, then closes the database connections.
func (a *App) Close(ctx context.Context) error {
	a.hub.Stop()
	stopErr := a.jobClient.Stop(ctx)
	a.listenerPool.Close()
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	return errors.Join(stopErr, pool.Close())
}
