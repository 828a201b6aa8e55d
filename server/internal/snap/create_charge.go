package snap

import (
	"context"
	"encoding/json"
	"fmt"

	"lontar/server/internal/payment"
)

const returnPagePath = "/payment-return"

type createRequest struct {
	PartnerReferenceNo string          `json:"partnerReferenceNo"`
	MerchantID         string          `json:"merchantId"`
	Amount             money           `json:"amount"`
	URLParams          []urlParam      `json:"urlParams"`
	ValidUpTo          string          `json:"validUpTo"`
	AdditionalInfo     json.RawMessage `json:"additionalInfo,omitempty"`
}

type urlParam struct {
	URL        string `json:"url"`
	Type       string `json:"type"`
	IsDeeplink string `json:"isDeeplink"`
}

type createResponse struct {
	WebRedirectURL string `json:"webRedirectUrl"`
}

// CreateCharge creates a direct debit payment and returns the URL of its checkout page.
func (g *Gateway) CreateCharge(ctx context.Context, charge payment.Charge) (string, error) {
	request := createRequest{
		PartnerReferenceNo: charge.ProviderRef,
		MerchantID:         g.config.MerchantID,
		Amount:             newMoney(charge.Amount),
		URLParams: []urlParam{
			{URL: g.config.PublicURL + returnPagePath, Type: "PAY_RETURN", IsDeeplink: "N"},
			{URL: g.config.getNotificationURL(), Type: "PAY_NOTIFY", IsDeeplink: "N"},
		},
		ValidUpTo:      formatTimestamp(charge.ExpiresAt),
		AdditionalInfo: g.config.AdditionalInfo,
	}
	var response createResponse
	if err := g.postTransaction(ctx, g.config.CreatePath, request, &response); err != nil {
		return "", fmt.Errorf("create charge %s: %w", charge.ProviderRef, err)
	}
	if !isHTTPSURL(response.WebRedirectURL) {
		return "", fmt.Errorf("create charge %s: webRedirectUrl is not an HTTPS URL", charge.ProviderRef)
	}
	return response.WebRedirectURL, nil
}
