package report_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// setClock moves the clock to a time in the default office's zone, UTC+7.
func setClock(t *testing.T, server *apitest.Server, localTime string) {
	t.Helper()
	target, err := time.Parse("2006-01-02 15:04 -07", localTime+" +07")
	require.NoError(t, err)
	server.Clock.Advance(target.Sub(server.Clock.Now()))
}

func newServerWithApplications(t *testing.T, states ...api.State) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	for _, state := range states {
		server.NewApplicationInState(state)
	}
	return server
}

// newPrintableApplication returns a Paid identity card application, which is due in 3 working days.
func newPrintableApplication(server *apitest.Server) *apitest.Application {
	return server.NewApplicationInState(api.StatePaid, apitest.WithFulfilment(api.FulfilmentPickup))
}

func markPrintedAt(t *testing.T, server *apitest.Server, application *apitest.Application, localTime string) {
	t.Helper()
	setClock(t, server, localTime)
	application.Officer.RenewTokens()
	application.Officer.Post(application.GetPath("printed"), nil).RequireStatus(http.StatusOK)
}

func getReport(server *apitest.Server, period api.ReportPeriod) api.OfficeReport {
	return apitest.Decode[api.OfficeReport](server.NewUser(api.RoleAdmin).Get("/reports/office?period=" + string(period)))
}
