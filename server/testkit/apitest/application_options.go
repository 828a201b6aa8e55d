package apitest

import "lontar/server/api"

// DefaultFee is the fee of an application in AwaitingPayment, unless WithFee sets another.
const DefaultFee = 25_000

type applicationSettings struct {
	code          api.DocumentCode
	reason        api.Reason
	formData      api.FormData
	resident      *Client
	officer       *Client
	fee           int
	fulfilment    api.Fulfilment
	returnedItems []string
}

// ApplicationOption replaces a default of CreateDraft or NewApplicationInState.
type ApplicationOption func(*applicationSettings)

func newApplicationSettings(options []ApplicationOption) applicationSettings {
	settings := applicationSettings{code: api.DocumentCodeKTP, reason: api.ReasonNew}
	for _, applyOption := range options {
		applyOption(&settings)
	}
	return settings
}

// WithDocumentCode selects the first type that has code.
func WithDocumentCode(code api.DocumentCode) ApplicationOption {
	return func(settings *applicationSettings) { settings.code = code }
}

// WithReason sets the reason.
func WithReason(reason api.Reason) ApplicationOption {
	return func(settings *applicationSettings) { settings.reason = reason }
}

// WithFormData replaces or adds the listed form values.
func WithFormData(formData api.FormData) ApplicationOption {
	return func(settings *applicationSettings) { settings.formData = formData }
}

// WithResident makes an existing resident the owner.
func WithResident(resident *Client) ApplicationOption {
	return func(settings *applicationSettings) { settings.resident = resident }
}

// WithOfficer makes an existing officer perform the staff actions.
func WithOfficer(officer *Client) ApplicationOption {
	return func(settings *applicationSettings) { settings.officer = officer }
}

// WithFee sets the fee at approval. In Paid and later states it has been paid through the gateway.
func WithFee(fee int) ApplicationOption {
	return func(settings *applicationSettings) { settings.fee = fee }
}

// WithFulfilment makes the resident of a Paid application choose fulfilment.
func WithFulfilment(fulfilment api.Fulfilment) ApplicationOption {
	return func(settings *applicationSettings) { settings.fulfilment = fulfilment }
}

// WithReturnedItems sets the items that the officer returns. The default is the first required attachment.
func WithReturnedItems(items ...string) ApplicationOption {
	return func(settings *applicationSettings) { settings.returnedItems = items }
}
