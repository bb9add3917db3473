// Package devclock provides a clock that can be moved and keeps running.
package devclock

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset. Its zero value tells the real time.
type Clock struct {
	offset atomic.Int64
}

// Now returns the current instant.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}
