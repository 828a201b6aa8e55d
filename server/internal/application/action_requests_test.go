package application_test

import (
	"slices"
	"time"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

var residentActions = []api.Action{
	api.ActionEdit, api.ActionDelete, api.ActionSubmit, api.ActionResubmit, api.ActionCancel, api.ActionPay, api.ActionFulfilment,
}

var staffActions = []api.Action{
	api.ActionApprove, api.ActionReturn, api.ActionReject, api.ActionPrinted,
	api.ActionDispatch, api.ActionTracking, api.ActionDeliver, api.ActionCollect,
}

// sendAction sends action with a valid body, as the user whose action it is.
func sendAction(application *apitest.Application, action api.Action) *apitest.Response {
	switch {
	case action == api.ActionEdit:
		return application.Resident.Patch(application.GetPath(), api.DraftPatch{UpdatedAt: application.UpdatedAt.Add(time.Second)})
	case action == api.ActionDelete:
		return application.Resident.Delete(application.GetPath())
	case action == api.ActionPay:
		return application.Resident.Post(application.GetPath("payments"), nil)
	case slices.Contains(residentActions, action):
		return application.Resident.Post(application.GetPath(string(action)), newActionBody(application, action))
	default:
		return application.Officer.Post(application.GetPath(string(action)), newActionBody(application, action))
	}
}

func newActionBody(application *apitest.Application, action api.Action) any {
	switch action {
	case api.ActionSubmit:
		return api.SubmitInput{ConsentAccepted: true}
	case api.ActionFulfilment:
		return api.FulfilmentInput{Fulfilment: api.FulfilmentPickup}
	case api.ActionApprove:
		return api.ApproveInput{ExpectedVersion: application.Version}
	case api.ActionReturn:
		return api.ReturnInput{ExpectedVersion: application.Version, ReturnedItems: []string{"attachment:familyCard"}, Note: "Foto buram."}
	case api.ActionReject:
		return api.RejectInput{ExpectedVersion: application.Version, RejectReason: "Bukan warga kabupaten ini."}
	case api.ActionDispatch, api.ActionTracking:
		return api.TrackingInput{Courier: "Kurir Desa", TrackingNo: "KD-0042"}
	case api.ActionCollect:
		if application.PickupCode == nil {
			return api.CollectInput{PickupCode: "7KQ4M9XD"}
		}
		return api.CollectInput{PickupCode: *application.PickupCode}
	default:
		return nil
	}
}

// performAction sends action with a valid body and stores the response in application.
func performAction(application *apitest.Application, action api.Action) {
	application.Application = apitest.Decode[api.Application](sendAction(application, action))
}

// patchForm replaces the form with an edit that is newer than application.
func patchForm(application *apitest.Application, formData api.FormData) *apitest.Response {
	patch := api.DraftPatch{UpdatedAt: application.UpdatedAt.Add(time.Second), FormData: &formData}
	return application.Resident.Patch(application.GetPath(), patch)
}
