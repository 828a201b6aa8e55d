package live_test

import (
	"testing"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func newRunningServer(t *testing.T, options ...apitest.Option) *apitest.Server {
	server := apitest.NewServer(t, options...)
	server.StartLiveUpdates()
	return server
}

// startWithApplication creates the application before the server listens, so no socket receives
// the updates of its creation.
func startWithApplication(t *testing.T, state api.State) (*apitest.Server, *apitest.Application) {
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(state)
	server.StartLiveUpdates()
	return server, application
}

// cancelApplication returns the update that the cancellation announces.
func cancelApplication(application *apitest.Application) apitest.Update {
	cancelled := apitest.Decode[api.Application](application.Resident.Post(application.GetPath("cancel"), nil))
	return apitest.Update{ApplicationID: cancelled.ID, Version: cancelled.Version}
}
