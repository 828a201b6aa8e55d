package application_test

import (
	"time"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

const (
	day = 24 * time.Hour
	// sharedNIK encodes the birth date of apitest.NewProfileInput.
	sharedNIK = "3471015708900001"
)

// advanceClock renews the tokens of clients, which the advance may have expired.
func advanceClock(server *apitest.Server, duration time.Duration, clients ...*apitest.Client) {
	server.Clock.Advance(duration)
	for _, client := range clients {
		client.RenewTokens()
	}
}

// newLaterApplication returns an application that is one second newer than the previous one.
func newLaterApplication(server *apitest.Server, state api.State, options ...apitest.ApplicationOption) *apitest.Application {
	server.Clock.Advance(time.Second)
	return server.NewApplicationInState(state, options...)
}

// newActionableApplication returns an application on which only the state can refuse an action.
func newActionableApplication(server *apitest.Server, state api.State) *apitest.Application {
	application := server.NewApplicationInState(state,
		apitest.WithReturnedItems("field:birthPlace"), apitest.WithFulfilment(api.FulfilmentPickup))
	if state == api.StateDraft {
		application.UploadRequiredAttachments()
		application.Application = application.GetAs(application.Resident)
	}
	return application
}

// withProfile makes a new resident with the overridden profile the owner.
func withProfile(server *apitest.Server, override func(*api.ProfileInput)) apitest.ApplicationOption {
	return apitest.WithResident(server.NewResident(override))
}

func withFullName(server *apitest.Server, fullName string) apitest.ApplicationOption {
	return withProfile(server, func(profile *api.ProfileInput) { profile.FullName = fullName })
}

func withNIK(server *apitest.Server, nik string) apitest.ApplicationOption {
	return withProfile(server, func(profile *api.ProfileInput) { profile.NIK = nik })
}

func withBirthDate(server *apitest.Server, birthDate string) apitest.ApplicationOption {
	return withProfile(server, func(profile *api.ProfileInput) { profile.BirthDate = birthDate })
}

// withFailedNIKCheck gives the owner a birth date that their NIK does not encode.
func withFailedNIKCheck(server *apitest.Server) apitest.ApplicationOption {
	return withBirthDate(server, "1985-03-03")
}
