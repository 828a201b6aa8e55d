package attachment

import (
	"sync"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

const (
	// maxBytesPerOwner lets the resident and an officer each transfer ten files of the largest size.
	maxBytesPerOwner = 20 * maxFileBytes
	// maxTotalBytes leaves room for other transfers when 200 of the largest size are stalled.
	maxTotalBytes      = 220 * maxFileBytes
	transferRetryDelay = 30 * time.Second
)

// memoryBudget bounds the file content that the transfers of one replica hold in memory. A transfer
// that does not fit is refused, so none ever waits for another. The zero value is ready for use.
type memoryBudget struct {
	mutex        sync.Mutex
	totalBytes   int
	bytesByOwner map[uuid.UUID]int
}

// reservation is the part of a memoryBudget that one transfer holds.
type reservation struct {
	budget    *memoryBudget
	ownerUID  uuid.UUID
	byteCount int
}

// newReservation returns an empty reservation for a file of the resident ownerUID.
func (b *memoryBudget) newReservation(ownerUID uuid.UUID) *reservation {
	return &reservation{budget: b, ownerUID: ownerUID}
}

func (r *reservation) addBytes(byteCount int) error {
	budget := r.budget
	budget.mutex.Lock()
	defer budget.mutex.Unlock()

	if budget.bytesByOwner[r.ownerUID]+byteCount > maxBytesPerOwner {
		return problem.New(api.ErrorCodeRateLimited, "transfers of one resident's files are limited to %d bytes at once", maxBytesPerOwner).
			WithParam("limit", maxBytesPerOwner).
			WithRetryAfter(transferRetryDelay)
	}
	if budget.totalBytes+byteCount > maxTotalBytes {
		return problem.New(api.ErrorCodeServiceUnavailable, "transfers are limited to %d bytes at once", maxTotalBytes).
			WithRetryAfter(transferRetryDelay)
	}

	if budget.bytesByOwner == nil {
		budget.bytesByOwner = map[uuid.UUID]int{}
	}
	budget.bytesByOwner[r.ownerUID] += byteCount
	budget.totalBytes += byteCount
	r.byteCount += byteCount
	return nil
}

func (r *reservation) release() {
	budget := r.budget
	budget.mutex.Lock()
	defer budget.mutex.Unlock()

	if remainingBytes := budget.bytesByOwner[r.ownerUID] - r.byteCount; remainingBytes > 0 {
		budget.bytesByOwner[r.ownerUID] = remainingBytes
	} else {
		delete(budget.bytesByOwner, r.ownerUID)
	}
	budget.totalBytes -= r.byteCount
	r.byteCount = 0
}

// Write implements io.Writer by reserving the size of chunk, so an upload holds only what it has sent.
func (r *reservation) Write(chunk []byte) (int, error) {
	if err := r.addBytes(len(chunk)); err != nil {
		return 0, err
	}
	return len(chunk), nil
}
