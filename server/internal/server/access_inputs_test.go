package server_test

import (
	"net/http"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/testkit/apitest"
)

type object = map[string]any

type fixture struct {
	*apitest.Server
	owner *apitest.Client
}

type routeInput struct {
	id    uuid.UUID
	query string
	body  any
}

// arrangeFunc creates the owner's resource and returns input that is valid for an allowed caller.
type arrangeFunc func(fixture) routeInput

var (
	profileInput = apitest.NewProfileInput()
	addressInput = apitest.NewAddressInput()
	staffInput   = api.StaffInput{Identifier: "ratna@example.com", FullName: "Ratna Dewi", Role: api.RoleOfficer}
)

func (f fixture) newApplication(state api.State) *apitest.Application {
	return f.NewApplicationInState(state, apitest.WithResident(f.owner), apitest.WithFulfilment(api.FulfilmentPickup))
}

func withoutInput(fixture) routeInput { return routeInput{} }

func withReportPeriod(fixture) routeInput { return routeInput{query: "?period=week"} }

func withBody(body any) arrangeFunc {
	return func(fixture) routeInput { return routeInput{body: body} }
}

func withIdentifier(f fixture) routeInput {
	return routeInput{body: api.CodeRequest{Identifier: f.owner.Identifier}}
}

func withSignInCode(f fixture) routeInput {
	f.owner.Post("/auth/request-code", withIdentifier(f).body).RequireStatus(http.StatusOK)
	return routeInput{body: api.CodeVerification{Identifier: f.owner.Identifier, Code: f.CodeSender.GetLatestCode(f.owner.Identifier)}}
}

func withRefreshToken(f fixture) routeInput {
	return routeInput{body: api.RefreshTokenInput{RefreshToken: f.owner.Tokens.RefreshToken}}
}

func withAddress(f fixture) routeInput {
	return routeInput{id: f.owner.CreateAddress().ID, body: addressInput}
}

func withDraftInput(f fixture) routeInput {
	return routeInput{body: f.NewDraftInput(api.DocumentCodeKTP, api.ReasonNew, nil)}
}

// withApplication sends the properties of every action; each route ignores the other ones.
func withApplication(state api.State) arrangeFunc {
	return func(f fixture) routeInput {
		application := f.newApplication(state)
		return routeInput{id: application.ID, body: object{
			"updatedAt":       f.Clock.Now(),
			"kind":            "familyCard",
			"mime":            "image/jpeg",
			"sizeBytes":       100,
			"expectedVersion": application.Version,
			"returnedItems":   []string{"attachment:familyCard"},
			"note":            "Mohon diperbaiki.",
			"rejectReason":    "Data tidak sesuai.",
			"fulfilment":      api.FulfilmentPickup,
			"courier":         "Pos Indonesia",
			"trackingNo":      "P2701040002",
			"pickupCode":      application.PickupCode,
		}}
	}
}

func withCompleteDraft(f fixture) routeInput {
	draft := f.newApplication(api.StateDraft)
	draft.UploadRequiredAttachments()
	return routeInput{id: draft.ID, body: api.SubmitInput{ConsentAccepted: true}}
}

func withCorrectedApplication(f fixture) routeInput {
	application := f.newApplication(api.StateReturned)
	f.owner.UploadAttachment(application.ID, "familyCard")
	return routeInput{id: application.ID}
}

func withDraftAttachment(f fixture) routeInput {
	return routeInput{id: f.owner.UploadAttachment(f.owner.CreateDraft().ID, "familyCard").ID}
}

func withSubmittedAttachment(f fixture) routeInput {
	return routeInput{id: f.newApplication(api.StateSubmitted).Attachments[0].ID}
}

func withWrongSignature(f fixture) routeInput {
	return routeInput{id: withSubmittedAttachment(f).id, query: "?expires=9999999999&signature=wrong"}
}

func withPendingPayment(f fixture) routeInput {
	return routeInput{id: f.owner.StartPayment(f.newApplication(api.StateAwaitingPayment).ID).ID}
}

func withRefundDue(f fixture) routeInput {
	return routeInput{id: f.newApplication(api.StateAwaitingPayment).CreateRefundDue().ID, body: api.RefundInput{Note: "Ditransfer."}}
}

func withOfficeInput(f fixture) routeInput {
	office := apitest.Decode[api.Office](f.owner.Get("/office"))
	return routeInput{body: api.OfficeInput{
		Name:             office.Name,
		Regency:          office.Regency,
		Address:          "Jl. Merdeka No. 17",
		TimeZone:         office.TimeZone,
		Hours:            office.Hours,
		Holidays:         []api.Holiday{{Date: "2027-08-17", Name: "Hari Kemerdekaan"}},
		ExpectedRevision: office.Revision,
	}}
}

func withDocumentType(f fixture) routeInput {
	documentType := f.GetDocumentType(api.DocumentCodeOTHER)
	input := catalog.ConvertToInput(documentType)
	input.Name = api.LocalizedText{ID: "Akta Perkawinan"}
	return routeInput{id: documentType.ID, body: input}
}

func withStaffMember(f fixture) routeInput {
	return routeInput{id: f.NewUser(api.RoleOfficer).Actor.UID, body: object{"active": false}}
}
