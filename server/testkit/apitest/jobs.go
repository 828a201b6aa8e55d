package apitest

import (
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls until every assertion of check passes.
func (s *Server) WaitUntil(check func(collect *assert.CollectT)) {
	s.t.Helper()
	require.EventuallyWithT(s.t, check, waitTimeout, pollInterval)
}

// WaitForJobs waits until at least one job with name exists and every such job has completed.
// The name is a job kind or the name of a periodic task. Call StartBackgroundWork first.
func (s *Server) WaitForJobs(name string) {
	s.t.Helper()
	const query = `SELECT array_agg(DISTINCT state::text) FROM river_job WHERE $1 IN (kind, args->>'taskName')`
	s.WaitUntil(func(collect *assert.CollectT) {
		var jobStates []string
		require.NoError(collect, s.DB.Pool.QueryRow(s.t.Context(), query, name).Scan(&jobStates))
		require.Equal(collect, []string{"completed"}, jobStates)
	})
}
