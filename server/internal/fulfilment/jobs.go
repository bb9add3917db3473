package fulfilment

import (
	"gorm.io/gorm"

	"cabas/internal/jobs"
	"cabas/internal/mail"
)

// RegisterJobs adds the package's job handlers and deadline checks.
func RegisterJobs(registry *jobs.Registry, sender mail.Sender) {
	jobs.AddHandler(registry, func(db *gorm.DB, args mailNoticeArgs) error {
		return mailNotice(db, sender, args.NoticeID)
	})
	registry.AddDeadlineCheck(assumeDeliveries)
	registry.AddDeadlineCheck(flagOverdueShipments)
}
