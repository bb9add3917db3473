package report_test

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"cabas/internal/report"
)

// newRunCounter returns a cached report that takes duration, and whose result is its number of runs.
func newRunCounter(duration time.Duration) func() int {
	var cache report.Cache[int]
	runCount := 0
	return func() int {
		result, _ := cache.Load(nil, func(*gorm.DB) (int, error) {
			time.Sleep(duration)
			runCount++
			return runCount, nil
		})
		return result
	}
}

func TestFastReportIsAlwaysRecomputed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loadReport := newRunCounter(time.Millisecond)

		assert.Equal(t, []int{1, 2}, []int{loadReport(), loadReport()})
	})
}

func TestSlowReportIsKeptForAMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loadReport := newRunCounter(time.Second)
		assert.Equal(t, []int{1, 1}, []int{loadReport(), loadReport()})

		time.Sleep(time.Minute)

		assert.Equal(t, 2, loadReport())
	})
}
