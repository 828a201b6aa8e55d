package snap_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/server"
	"lontar/server/internal/snap"
	"lontar/server/testkit/apitest"
)

// checkout is a pending Payment on a server whose gateway is the local provider.
type checkout struct {
	provider    *provider
	server      *apitest.Server
	application *apitest.Application
	payment     api.Payment
}

func startCheckout(t *testing.T, overrides ...func(*snap.Config)) *checkout {
	t.Helper()
	c := &checkout{provider: startProvider(t)}
	c.server = apitest.NewServer(t, func(deps *server.Dependencies) { deps.PaymentGateway = c.provider.newGateway(overrides...) })
	c.application = c.server.NewApplicationInState(api.StateAwaitingPayment, apitest.WithFee(25000))
	c.provider.setResponse(http.StatusOK, createdBody)
	c.payment = c.application.Resident.StartPayment(c.application.ID)
	return c
}

// notifyPaid sends a signed notification that claims a settlement, and requires its acknowledgement.
func (c *checkout) notifyPaid(t *testing.T, path, providerRef string) {
	t.Helper()
	message := signNotification(t, providerKey, path, newNotificationBody(providerRef))
	client := c.server.NewAnonymousClient().WithHeader("X-TIMESTAMP", message.timestamp).WithHeader("X-SIGNATURE", message.signature)
	client.Post(path, []byte(message.body)).RequireStatus(http.StatusOK)
}

func (c *checkout) getApplication() api.Application {
	return c.application.GetAs(c.application.Resident)
}

func TestNotificationRecordsOnlyWhatTheStatusQueryConfirms(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		transactionStatus string
		amountValue       string
		expectedState     api.State
		expectedStatus    api.PaymentStatus
	}{
		"paid":          {"00", "25000.00", api.StatePaid, api.PaymentStatusPaid},
		"still pending": {"03", "25000.00", api.StateAwaitingPayment, api.PaymentStatusPending},
		"wrong amount":  {"00", "2500.00", api.StateAwaitingPayment, api.PaymentStatusRefundDue},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			checkout := startCheckout(t)
			checkout.provider.setTransactionStatus(testCase.transactionStatus, testCase.amountValue)

			checkout.notifyPaid(t, notificationPath, checkout.payment.ProviderRef)

			application := checkout.getApplication()
			require.Equal(t, testCase.expectedState, application.State)
			require.Equal(t, testCase.expectedStatus, application.Payments[0].Status)
		})
	}
}

func TestRepeatedNotificationChangesNothing(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t)
	checkout.provider.setTransactionStatus("00", "25000.00")
	checkout.notifyPaid(t, notificationPath, checkout.payment.ProviderRef)
	expectedApplication := checkout.getApplication()

	checkout.notifyPaid(t, notificationPath, checkout.payment.ProviderRef)

	require.Equal(t, expectedApplication, checkout.getApplication())
}

func TestNotificationOfAnUnknownChargeCausesNoStatusQuery(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t)
	expectedTransactions := checkout.provider.listTransactions()

	checkout.notifyPaid(t, notificationPath, "UNKNOWN")

	require.Equal(t, expectedTransactions, checkout.provider.listTransactions())
}

func TestNotificationIsReceivedAtTheConfiguredPath(t *testing.T) {
	t.Parallel()
	checkout := startCheckout(t, func(config *snap.Config) { config.NotificationPath = "/snap/notify" })
	checkout.provider.setTransactionStatus("00", "25000.00")

	checkout.notifyPaid(t, "/snap/notify", checkout.payment.ProviderRef)

	require.Equal(t, api.StatePaid, checkout.getApplication().State)
}
