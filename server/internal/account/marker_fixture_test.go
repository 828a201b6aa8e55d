package account_test

import (
	"net/http"
	"slices"
	"testing"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// A marker is a value that occurs nowhere else, so a search for it finds each copy of the data.
const (
	markerNIK         = "3404075708907351"
	markerKKNumber    = "3404070101158462"
	markerFormValue   = "MarkerFormValue"
	markerFileContent = "MarkerFileContent"
	markerAddressLine = "MarkerAddressLine"
	markerName        = "MarkerName"
	markerEmail       = "marker.email@example.com"
	// markerPhone has no prefix, so it matches both the national and the E.164 format.
	markerPhone      = "81297531864"
	markerTrackingNo = "MarkerTrackingNo"
)

// markerFixture is a server on which one resident has entered markers through every route that
// takes personal data, and has no application left open.
type markerFixture struct {
	*apitest.Server
	logs     *apitest.LogRecorder
	resident *apitest.Client
	admin    *apitest.Client
}

func newMarkerFixture(t *testing.T, identifier string) markerFixture {
	f := markerFixture{logs: &apitest.LogRecorder{}}
	f.Server = apitest.NewServer(t, apitest.WithLogRecorder(f.logs))
	f.admin = f.NewUser(api.RoleAdmin)
	f.resident = f.NewAnonymousClient()

	f.registerResident(identifier)
	f.addDeliveredApplication()
	f.addCollectedApplication()
	f.addRejectedApplication()
	f.addApplicationCancelledAfterReturn()
	f.addRefundedApplication()
	f.addDraft()
	searchApplications(f.admin, markerNIK)
	searchApplications(f.admin, markerName)
	downloadExport(t, f.resident)
	return f
}

func (f markerFixture) registerResident(identifier string) {
	f.resident.Tokens = apitest.Decode[api.TokenPair](f.SignIn(identifier))
	f.resident.Post("/auth/request-code", api.CodeRequest{Identifier: identifier}).RequireStatus(http.StatusOK)

	address := apitest.NewAddressInput()
	address.Recipient, address.Line = markerName, markerAddressLine
	putProfile(f.resident, func(input *api.ProfileInput) {
		input.FullName, input.NIK, input.KKNumber = markerName, markerNIK, markerKKNumber
		input.Phone, input.AddressLine, input.DeliveryAddress = markerPhone, markerAddressLine, &address
	}).RequireStatus(http.StatusOK)
}

func (f markerFixture) getTextFieldKey() string {
	fields := f.GetDocumentType(api.DocumentCodeKTP).FormFields
	return fields[slices.IndexFunc(fields, func(field api.FieldDef) bool { return field.Type == api.FieldTypeText })].Key
}

func (f markerFixture) addApplication(state api.State) *apitest.Application {
	formData := api.FormData{f.getTextFieldKey(): markerFormValue}
	return f.NewApplicationInState(state, apitest.WithResident(f.resident), apitest.WithOfficer(f.admin), apitest.WithFormData(formData))
}

func (f markerFixture) addDeliveredApplication() {
	application := f.addApplication(api.StatePaid)
	delivery := api.FulfilmentInput{Fulfilment: api.FulfilmentDelivery, AddressID: &listAddresses(f.resident)[0].ID}
	application.PostAction(f.resident, api.ActionFulfilment, delivery)
	application.PostAction(f.admin, api.ActionPrinted, nil)
	application.PostAction(f.admin, api.ActionDispatch, api.TrackingInput{Courier: "Pos Indonesia", TrackingNo: markerTrackingNo})
	application.PostAction(f.admin, api.ActionDeliver, nil)
}

func (f markerFixture) addCollectedApplication() {
	application := f.addApplication(api.StateReadyForPickup)
	application.PostAction(f.admin, api.ActionCollect, api.CollectInput{PickupCode: *application.PickupCode, CollectedBy: new(markerName)})
}

func (f markerFixture) addRejectedApplication() {
	application := f.addApplication(api.StateSubmitted)
	application.PostAction(f.admin, api.ActionReject, api.RejectInput{ExpectedVersion: application.Version, RejectReason: markerName})
}

func (f markerFixture) addApplicationCancelledAfterReturn() {
	application := f.addApplication(api.StateSubmitted)
	items := []string{"profile:nik", "field:" + f.getTextFieldKey()}
	application.PostAction(f.admin, api.ActionReturn, api.ReturnInput{ExpectedVersion: application.Version, ReturnedItems: items, Note: markerName})
	application.PostAction(f.resident, api.ActionCancel, nil)
}

func (f markerFixture) addRefundedApplication() {
	refundDue := f.addApplication(api.StateAwaitingPayment).CreateRefundDue()
	f.admin.PostRefund(refundDue.ID, markerName+" "+markerPhone).RequireStatus(http.StatusOK)
}

func (f markerFixture) addDraft() {
	draft := f.addApplication(api.StateDraft)
	f.resident.UploadFile(draft.ID, draft.DocumentType.RequiredAttachments[0].Kind, apitest.NewJPEG(markerFileContent))
}

func (f markerFixture) runQueuedJobs() {
	f.StartBackgroundWork()
	f.WaitForJobs("notification")
	f.WaitForJobs("delete_unused_attachments")
}
