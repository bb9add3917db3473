package main

import (
	"context"
	"log/slog"
	"time"

	"github.com/spf13/cobra"

	"cabas/internal/app"
	"cabas/internal/config"
	"cabas/internal/mail"
	"cabas/internal/redsys"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then serve the API and work the jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runServer(command.Context())
		},
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load(nil)
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings)
	if err != nil {
		return err
	}
	gateway, err := redsys.LoadGateway(settings.PublicURL)
	if err != nil {
		return err
	}
	dependencies := app.Dependencies{Mailer: mailer, GetNow: time.Now}
	if gateway != nil {
		dependencies.Gateway = gateway
	} else {
		slog.Warn("online payment is disabled: the REDSYS_* settings are not set")
	}
	server, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	if gateway != nil {
		gateway.RegisterRoutes(server.Router, server.DB)
	}
	return server.Serve(ctx)
}
