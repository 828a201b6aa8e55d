package apitest

import (
	"cmp"
	"path"
	"strings"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/catalog"
)

// Application is an application as its owner sees it, with the users who act on it.
type Application struct {
	api.Application
	// DocumentType is the decoded definition with which the application was created.
	DocumentType api.DocumentType
	Resident     *Client
	Officer      *Client
}

// NewApplicationInState takes a new application to state through the API. Without options it is
// a new identity card, with its own resident and officer, that is free unless state is AwaitingPayment.
func (s *Server) NewApplicationInState(state api.State, options ...ApplicationOption) *Application {
	s.t.Helper()
	settings := newApplicationSettings(options)
	application := &Application{Resident: settings.resident, Officer: settings.officer}
	if application.Resident == nil {
		application.Resident = s.NewResident()
	}
	if application.Officer == nil {
		application.Officer = s.NewUser(api.RoleOfficer)
	}
	application.Application = application.Resident.CreateDraft(options...)
	documentType, err := application.DecodeDocumentType()
	require.NoError(s.t, err)
	application.DocumentType = documentType
	application.advanceToState(state, settings)
	application.Application = application.GetAs(application.Resident)
	require.Equal(s.t, state, application.State)
	return application
}

// GetPath returns the application's URL path, followed by segments.
func (a *Application) GetPath(segments ...string) string {
	return path.Join("/applications", a.ID.String(), path.Join(segments...))
}

// GetAs returns the application as client sees it now.
func (a *Application) GetAs(client *Client) api.Application {
	client.server.t.Helper()
	return Decode[api.Application](client.Get(a.GetPath()))
}

// UploadRequiredAttachments makes a draft with a complete form ready to submit.
func (a *Application) UploadRequiredAttachments() {
	for _, attachment := range catalog.SelectAttachments(a.DocumentType.RequiredAttachments, a.Reason) {
		a.Resident.UploadAttachment(a.ID, attachment.Kind)
	}
}

// advanceToState reaches the state that precedes state, and then takes the last step.
func (a *Application) advanceToState(state api.State, settings applicationSettings) {
	switch state {
	case api.StateSubmitted:
		a.UploadRequiredAttachments()
		a.PostAction(a.Resident, api.ActionSubmit, api.SubmitInput{ConsentAccepted: true})
	case api.StateReturned:
		a.advanceToState(api.StateSubmitted, settings)
		a.returnItems(settings.returnedItems)
	case api.StateResubmitted:
		a.advanceToState(api.StateReturned, settings)
		a.replaceReturnedAttachments()
		a.PostAction(a.Resident, api.ActionResubmit, nil)
	case api.StateRejected:
		a.advanceToState(api.StateSubmitted, settings)
		a.PostAction(a.Officer, api.ActionReject, api.RejectInput{ExpectedVersion: a.Version, RejectReason: "Data tidak sesuai."})
	case api.StateCancelled:
		a.advanceToState(api.StateSubmitted, settings)
		a.PostAction(a.Resident, api.ActionCancel, nil)
	case api.StateAwaitingPayment:
		a.advanceToState(api.StateSubmitted, settings)
		a.approveWithFee(cmp.Or(settings.fee, DefaultFee))
	case api.StatePaid:
		a.advanceToState(api.StateSubmitted, settings)
		a.approveWithFee(settings.fee)
		if settings.fee > 0 {
			a.Resident.PayApplication(a.ID)
		}
		if settings.fulfilment != "" {
			a.chooseFulfilment(settings.fulfilment)
		}
	case api.StateReadyForPickup:
		settings.fulfilment = api.FulfilmentPickup
		a.advanceToState(api.StatePaid, settings)
		a.PostAction(a.Officer, api.ActionPrinted, nil)
	case api.StateCollected:
		a.advanceToState(api.StateReadyForPickup, settings)
		a.PostAction(a.Officer, api.ActionCollect, api.CollectInput{PickupCode: *a.GetAs(a.Resident).PickupCode})
	case api.StatePrinted:
		settings.fulfilment = api.FulfilmentDelivery
		a.advanceToState(api.StatePaid, settings)
		a.PostAction(a.Officer, api.ActionPrinted, nil)
	case api.StateDispatched:
		a.advanceToState(api.StatePrinted, settings)
		a.PostAction(a.Officer, api.ActionDispatch, api.TrackingInput{Courier: "Pos Indonesia", TrackingNo: "P2701040001"})
	case api.StateDelivered:
		a.advanceToState(api.StateDispatched, settings)
		a.PostAction(a.Officer, api.ActionDeliver, nil)
	}
}

// PostAction performs action as client, requires success and stores the response.
func (a *Application) PostAction(client *Client, action api.Action, body any) {
	client.server.t.Helper()
	a.Application = Decode[api.Application](client.Post(a.GetPath(string(action)), body))
}

func (a *Application) returnItems(items []string) {
	if len(items) == 0 {
		items = []string{"attachment:" + a.DocumentType.RequiredAttachments[0].Kind}
	}
	a.PostAction(a.Officer, api.ActionReturn, api.ReturnInput{ExpectedVersion: a.Version, ReturnedItems: items, Note: "Mohon diperbaiki."})
}

func (a *Application) replaceReturnedAttachments() {
	for _, item := range a.ReturnedItems {
		if kind, isAttachment := strings.CutPrefix(item, "attachment:"); isAttachment {
			a.Resident.UploadAttachment(a.ID, kind)
		}
	}
}

func (a *Application) approveWithFee(fee int) {
	input := api.ApproveInput{ExpectedVersion: a.Version, Fee: &fee}
	if fee > a.Fee {
		input.Note = new("Denda keterlambatan.")
	}
	a.PostAction(a.Officer, api.ActionApprove, input)
}

func (a *Application) chooseFulfilment(fulfilment api.Fulfilment) {
	input := api.FulfilmentInput{Fulfilment: fulfilment}
	if fulfilment == api.FulfilmentDelivery {
		input.AddressID = new(a.Resident.CreateAddress().ID)
	}
	a.PostAction(a.Resident, api.ActionFulfilment, input)
}
