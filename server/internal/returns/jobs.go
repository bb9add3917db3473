package returns

import (
	"cabas/internal/jobs"
	"cabas/internal/mail"
)

// RegisterJobs adds the package's jobs.
func RegisterJobs(registry *jobs.Registry, sender mail.Sender) {}
