package app

import (
	"gorm.io/gorm"

	"cabas/internal/activity"
	"cabas/internal/alert"
	"cabas/internal/auth"
	"cabas/internal/checkout"
	"cabas/internal/cleanup"
	"cabas/internal/config"
	"cabas/internal/fulfilment"
	"cabas/internal/jobs"
	"cabas/internal/licence"
	"cabas/internal/mail"
	"cabas/internal/notification"
	"cabas/internal/payment"
	"cabas/internal/returns"
)

func newJobRegistry(db *gorm.DB, settings config.Config, dependencies Dependencies) *jobs.Registry {
	registry := jobs.NewRegistry(db)
	sender := mail.Sender{Mailer: dependencies.Mailer, PublicURL: settings.PublicURL}
	activity.RegisterJobs(registry)
	alert.RegisterJobs(registry, sender)
	auth.RegisterJobs(registry, sender)
	checkout.RegisterJobs(registry, dependencies.Gateway)
	cleanup.RegisterJobs(registry)
	fulfilment.RegisterJobs(registry, sender)
	licence.RegisterJobs(registry)
	notification.RegisterJobs(registry, sender)
	payment.RegisterJobs(registry, dependencies.Gateway)
	returns.RegisterJobs(registry)
	return registry
}
