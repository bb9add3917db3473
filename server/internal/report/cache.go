package report

import (
	"sync"
	"time"

	"gorm.io/gorm"
)

const (
	slowQueryThreshold = 50 * time.Millisecond
	cacheLifetime      = time.Minute
)

// Cache keeps the last result of a report that was slow to compute; a fast report is always current.
// Its zero value is ready to use.
type Cache[Result any] struct {
	mutex     sync.Mutex
	result    Result
	expiresAt time.Time
}

// Load returns the cached result, or else runs compute. Concurrent callers wait for a single run.
func (c *Cache[Result]) Load(db *gorm.DB, compute func(*gorm.DB) (Result, error)) (Result, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	startedAt := time.Now()
	if startedAt.Before(c.expiresAt) {
		return c.result, nil
	}
	result, err := compute(db)
	if err == nil && time.Since(startedAt) >= slowQueryThreshold {
		c.result, c.expiresAt = result, time.Now().Add(cacheLifetime)
	}
	return result, err
}
