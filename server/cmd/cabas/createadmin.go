package main

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"cabas/api"
	"cabas/internal/app"
	"cabas/internal/apperror"
	"cabas/internal/auth"
	"cabas/internal/config"
	"cabas/internal/i18n"
)

func newCreateAdminCommand() *cobra.Command {
	input := auth.NewAccount{Role: api.RoleAdmin}
	command := &cobra.Command{
		Use:   "create-admin --email EMAIL --name NAME",
		Short: "Create an administrator and print the link that sets the password",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			linkURL, err := createAdmin(command.Context(), input)
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Set the password within 7 days at:\n%s\n", linkURL)
			return err
		},
	}
	command.Flags().StringVar(&input.Email, "email", "", "the administrator's email")
	command.Flags().StringVar(&input.FullName, "name", "", "the administrator's full name")
	return command
}

func createAdmin(ctx context.Context, input auth.NewAccount) (linkURL string, err error) {
	if api.ValidateEmail(input.Email) != nil {
		return "", fmt.Errorf("--email=%q is not an email address", input.Email)
	}
	if strings.TrimSpace(input.FullName) == "" {
		return "", errors.New("--name is required")
	}
	settings, err := config.Load(nil)
	if err != nil {
		return "", err
	}
	db, err := app.OpenDatabase(ctx, settings, time.Now)
	if err != nil {
		return "", err
	}
	input.Language = settings.DefaultLanguage
	account, err := auth.CreateAccount(db, input)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return "", fmt.Errorf("--email=%q: %s", input.Email, refusal.TranslateMessage(i18n.English))
	}
	if err != nil {
		return "", err
	}
	return auth.CreatePasswordLink(db, settings.PublicURL, account.ID, auth.PurposeInvitation)
}
