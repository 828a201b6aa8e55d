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
	pendingPayment := c.StartPayment(applicationID)
	require.NoError(t, c.server.PaymentGateway.SetOutcome(pendingPayment.ProviderRef, payment.OutcomePaid))
	paidPayment := c.SyncPayment(pendingPayment.ID)
	require.Equal(t, api.PaymentStatusPaid, paidPayment.Status)
	return paidPayment
}
