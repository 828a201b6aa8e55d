package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

func startTwoReplicas(t *testing.T) *deployment {
	deployment := newDeployment(t)
	deployment.startServer()
	deployment.startServer()
	return deployment
}

func TestTwoReplicasSendEachNotificationOnce(t *testing.T) {
	t.Parallel()
	deployment := startTwoReplicas(t)

	var expectedRecipients []string
	for range 12 {
		expectedRecipients = append(expectedRecipients, deployment.NewApplicationInState(api.StateRejected).Resident.Identifier)
	}
	deployment.WaitForJobs("notification")

	var recipients []string
	for len(deployment.emails) > 0 {
		recipients = append(recipients, (<-deployment.emails).Recipients...)
	}
	require.ElementsMatch(t, expectedRecipients, recipients)
}
