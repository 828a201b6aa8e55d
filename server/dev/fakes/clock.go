// Package fakes holds the stand-ins that the dev entry point and the tests hand to the server.
package fakes

import (
	"sync/atomic"
	"time"

	"lontar/server/internal/clock"
)

// Clock is a clock that can be moved forward.
type Clock struct {
	getBaseTime func() time.Time
	offset      atomic.Int64
}

// NewFixedClock returns a Clock that moves only through Advance.
func NewFixedClock(startTime time.Time) *Clock {
	return &Clock{getBaseTime: func() time.Time { return startTime }}
}

// NewRunningClock returns a Clock that follows the system clock.
func NewRunningClock() *Clock {
	return &Clock{getBaseTime: clock.System{}.Now}
}

// Now returns the base time plus every advance so far.
func (c *Clock) Now() time.Time {
	return c.getBaseTime().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
