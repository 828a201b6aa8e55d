package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/payment"
	"lontar/server/internal/server"
)

// WithoutPaymentGateway is the Option for an office that has configured no gateway.
func WithoutPaymentGateway(deps *server.Dependencies) {
	deps.PaymentGateway = nil
}

// StartPayment creates or reopens the pending Payment of an application.
func (c *Client) StartPayment(applicationID uuid.UUID) api.Payment {
	c.server.t.Helper()
	return Decode[api.Payment](c.Post("/applications/"+applicationID.String()+"/payments", nil))
}

// SyncPayment makes the server query the gateway for a Payment.
func (c *Client) SyncPayment(paymentID uuid.UUID) api.Payment {
	c.server.t.Helper()
	return Decode[api.Payment](c.Post("/payments/"+paymentID.String()+"/sync", nil))
}

// PayApplication takes an application from AwaitingPayment to Paid through the fake gateway.
func (c *Client) PayApplication(applicationID uuid.UUID) api.Payment {
	t := c.server.t
	t.Helper()
	paidPayment := c.settlePayment(c.StartPayment(applicationID))
	require.Equal(t, api.PaymentStatusPaid, paidPayment.Status)
	return paidPayment
}

// CreateRefundDue cancels an application in AwaitingPayment, and then settles its pending Payment.
func (a *Application) CreateRefundDue() api.Payment {
	t := a.Resident.server.t
	t.Helper()
	pendingPayment := a.Resident.StartPayment(a.ID)
	a.PostAction(a.Resident, api.ActionCancel, nil)
	settledPayment := a.Resident.settlePayment(pendingPayment)
	require.Equal(t, api.PaymentStatusRefundDue, settledPayment.Status)
	return settledPayment
}

// PostRefund sends the request that marks a Payment as refunded.
func (c *Client) PostRefund(paymentID uuid.UUID, note string) *Response {
	c.server.t.Helper()
	return c.Post("/payments/"+paymentID.String()+"/refund", api.RefundInput{Note: note})
}

func (c *Client) settlePayment(pendingPayment api.Payment) api.Payment {
	t := c.server.t
	t.Helper()
	require.NoError(t, c.server.PaymentGateway.SetOutcome(pendingPayment.ProviderRef, payment.OutcomePaid))
	return c.SyncPayment(pendingPayment.ID)
}
