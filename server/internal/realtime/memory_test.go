package realtime_test

import (
	"runtime"
	"testing"

	"cabas/dev/apptest"
)

// BenchmarkOpenSockets reports the memory that the process takes from the operating system for 2,000 open
// sockets. That includes the client end of each, so it is an upper bound for the server.
func BenchmarkOpenSockets(b *testing.B) {
	const socketCount = 2000
	f := apptest.Populate(apptest.Start(b))
	f.Parent.AccessToken = f.Parent.GetAccessToken()
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	for b.Loop() {
		for range socketCount {
			f.Parent.OpenSocket()
		}
	}

	runtime.ReadMemStats(&after)
	b.ReportMetric(float64(after.Sys-before.Sys)/1e6/float64(b.N), "MB/2000sockets")
}
