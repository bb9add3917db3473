package main

import (
	"time"

	"github.com/spf13/cobra"

	"cabas/internal/app"
	"cabas/internal/config"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations and exit",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load(nil)
			if err != nil {
				return err
			}
			_, err = app.OpenDatabase(command.Context(), settings, time.Now)
			return err
		},
	}
}
