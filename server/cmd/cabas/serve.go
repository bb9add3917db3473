package main

import (
	"time"

	"github.com/spf13/cobra"

	"cabas/internal/app"
	"cabas/internal/config"
	"cabas/internal/mail"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then serve the API and work the jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load(nil)
			if err != nil {
				return err
			}
			mailer, err := mail.NewSMTPMailer(settings)
			if err != nil {
				return err
			}
			server, err := app.New(command.Context(), settings, app.Dependencies{Mailer: mailer, GetNow: time.Now})
			if err != nil {
				return err
			}
			return server.Serve(command.Context())
		},
	}
}
