package attachment

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

func newBudgetWithLargestFiles(t *testing.T, fileCount int) *memoryBudget {
	budget := &memoryBudget{}
	for range fileCount {
		require.NoError(t, budget.newReservation(uuid.New()).addBytes(maxFileBytes))
	}
	return budget
}

func TestBudgetAllowsMoreThan200TransfersOfMaximumSize(t *testing.T) {
	t.Parallel()
	budget := newBudgetWithLargestFiles(t, 200)

	require.NoError(t, budget.newReservation(uuid.New()).addBytes(maxFileBytes))
}

func TestFullBudgetRefusesTransferAsUnavailable(t *testing.T) {
	t.Parallel()
	budget := newBudgetWithLargestFiles(t, maxTotalBytes/maxFileBytes)

	err := budget.newReservation(uuid.New()).addBytes(1)

	require.True(t, problem.HasCode(err, api.ErrorCodeServiceUnavailable), "error: %v", err)
}

func TestOwnerAtTheLimitDoesNotAffectAnotherOwner(t *testing.T) {
	t.Parallel()
	var budget memoryBudget
	require.NoError(t, budget.newReservation(uuid.New()).addBytes(maxBytesPerOwner))

	require.NoError(t, budget.newReservation(uuid.New()).addBytes(maxFileBytes))
}

func TestReleaseFreesOnlyItsOwnBytes(t *testing.T) {
	t.Parallel()
	var budget memoryBudget
	ownerUID := uuid.New()
	finished, active := budget.newReservation(ownerUID), budget.newReservation(ownerUID)
	require.NoError(t, finished.addBytes(100))
	require.NoError(t, active.addBytes(20))

	finished.release()

	require.Equal(t, 20, budget.totalBytes)
	require.Equal(t, map[uuid.UUID]int{ownerUID: 20}, budget.bytesByOwner)
}
