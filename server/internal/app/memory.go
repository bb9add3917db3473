package app

import (
	"os"
	"runtime/debug"
)

const (
	gcPercent            = 400
	softMemoryLimitBytes = 120 << 20
)

// tuneGarbageCollector collects less often while the heap is small, unless GOGC or GOMEMLIMIT is set.
func tuneGarbageCollector() {
	if os.Getenv("GOGC") == "" && os.Getenv("GOMEMLIMIT") == "" {
		debug.SetGCPercent(gcPercent)
		debug.SetMemoryLimit(softMemoryLimitBytes)
	}
}
