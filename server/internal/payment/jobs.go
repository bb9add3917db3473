package payment

import "cabas/internal/jobs"

// RegisterJobs adds the package's jobs.
func RegisterJobs(registry *jobs.Registry, gateway Gateway) {}
