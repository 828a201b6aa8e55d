package sms_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/internal/sms"
)

const phoneNumber = "+6281234567890"

type receivedRequest struct {
	*http.Request
	text string
}

// startGateway returns a Sender for a local gateway that answers each request with status.
func startGateway(t *testing.T, status int) (*sms.Sender, <-chan receivedRequest) {
	requests := make(chan receivedRequest, 100)
	gateway := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		text, err := io.ReadAll(r.Body)
		assert.NoError(t, err)
		requests <- receivedRequest{Request: r, text: string(text)}
		w.Header().Set("Location", "/redirect-target")
		http.Error(w, "Result for "+r.Header.Get("X-Kannel-To"), status)
	}))
	t.Cleanup(gateway.Close)

	sender, err := sms.NewSender(sms.Config{URL: gateway.URL + "/cgi-bin/sendsms", Username: "lontar", Password: "secret", From: "DUKCAPIL"})
	require.NoError(t, err)
	return sender, requests
}

func TestMessageIsPostedWithKannelHeaders(t *testing.T) {
	t.Parallel()
	sender, requests := startGateway(t, http.StatusAccepted)

	require.NoError(t, sender.SendMessage(t.Context(), phoneNumber, "Subject", "Kode: 012345"))

	request := <-requests
	require.Equal(t, "POST /cgi-bin/sendsms", request.Method+" "+request.RequestURI)
	require.Equal(t, "Kode: 012345", request.text)
	require.Subset(t, request.Header, http.Header{
		"Content-Type":      {"text/plain; charset=UTF-8"},
		"X-Kannel-Username": {"lontar"},
		"X-Kannel-Password": {"secret"},
		"X-Kannel-From":     {"DUKCAPIL"},
		"X-Kannel-To":       {phoneNumber},
		"X-Kannel-Validity": {"1440"},
	})
}

func TestValidityIsSentInMinutes(t *testing.T) {
	t.Parallel()
	sender, requests := startGateway(t, http.StatusAccepted)

	require.NoError(t, sender.WithValidity(10*time.Minute).SendMessage(t.Context(), phoneNumber, "", "Text"))

	require.Equal(t, "10", (<-requests).Header.Get("X-Kannel-Validity"))
}

func TestOnlyNonASCIITextUsesUCS2(t *testing.T) {
	t.Parallel()
	sender, requests := startGateway(t, http.StatusAccepted)
	for text, expectedCoding := range map[string]string{"Nur'aini": "", "Nur’aini": "2"} {
		require.NoError(t, sender.SendMessage(t.Context(), phoneNumber, "", text))

		require.Equal(t, expectedCoding, (<-requests).Header.Get("X-Kannel-Coding"), text)
	}
}

func TestFailureReportsStatusWithoutRecipient(t *testing.T) {
	t.Parallel()
	for _, status := range []int{
		http.StatusOK, http.StatusBadRequest, http.StatusForbidden, http.StatusInternalServerError, http.StatusServiceUnavailable,
	} {
		sender, _ := startGateway(t, status)

		err := sender.SendMessage(t.Context(), phoneNumber, "", "Text")

		require.EqualError(t, err, fmt.Sprintf("send SMS: gateway returned status %d, expected 202", status))
	}
}

func TestRedirectIsNotFollowed(t *testing.T) {
	t.Parallel()
	sender, requests := startGateway(t, http.StatusTemporaryRedirect)

	require.Error(t, sender.SendMessage(t.Context(), phoneNumber, "", "Text"))
	require.Len(t, requests, 1)
}

func TestExpiredContextStopsRequest(t *testing.T) {
	t.Parallel()
	sender, _ := startGateway(t, http.StatusAccepted)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	require.ErrorIs(t, sender.SendMessage(ctx, phoneNumber, "", "Text"), context.DeadlineExceeded)
}

func TestNewSenderRefusesMalformedURL(t *testing.T) {
	t.Parallel()
	for _, url := range []string{"", "localhost:13013", "/cgi-bin/sendsms", "ftp://localhost/sendsms"} {
		_, err := sms.NewSender(sms.Config{URL: url})

		require.ErrorContains(t, err, "expected an absolute http or https URL", url)
	}
}
