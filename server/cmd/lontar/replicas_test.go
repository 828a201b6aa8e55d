package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

func startTwoReplicas(t *testing.T) *deployment {
	office := newDeployment(t)
	office.start()
	office.start()
	return office
}

func TestTwoReplicasSendEachNotificationOnce(t *testing.T) {
	t.Parallel()
	office := startTwoReplicas(t)

	var expectedRecipients []string
	for range 12 {
		expectedRecipients = append(expectedRecipients, office.NewApplicationInState(api.StateRejected).Resident.Identifier)
	}
	office.WaitForJobs("notification")

	var recipients []string
	for len(office.emails) > 0 {
		recipients = append(recipients, (<-office.emails).Recipients...)
	}
	require.ElementsMatch(t, expectedRecipients, recipients)
}
