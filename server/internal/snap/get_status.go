package snap

import (
	"context"
	"fmt"

	"lontar/server/internal/payment"
)

var outcomeByTransactionStatus = map[string]payment.Outcome{
	"00": payment.OutcomePaid,
	"01": payment.OutcomePending,
	"02": payment.OutcomePending,
	"03": payment.OutcomePending,
	"04": payment.OutcomeRefunded,
	"05": payment.OutcomeCancelled,
	"06": payment.OutcomeFailed,
	"07": payment.OutcomeNotFound,
	// Only some providers report 08 (expired) and 09 (rejected).
	"08": payment.OutcomeExpired,
	"09": payment.OutcomeFailed,
}

type statusRequest struct {
	OriginalPartnerReferenceNo string `json:"originalPartnerReferenceNo"`
	MerchantID                 string `json:"merchantId"`
	ServiceCode                string `json:"serviceCode"`
}

type statusResponse struct {
	LatestTransactionStatus string `json:"latestTransactionStatus"`
	TransAmount             money  `json:"transAmount"`
}

// GetStatus queries the status of a direct debit payment.
func (g *Gateway) GetStatus(ctx context.Context, providerRef string) (payment.ChargeStatus, error) {
	request := statusRequest{
		OriginalPartnerReferenceNo: providerRef,
		MerchantID:                 g.config.MerchantID,
		ServiceCode:                g.config.StatusServiceCode,
	}
	var response statusResponse
	err := g.postTransaction(ctx, g.config.StatusPath, request, &response)
	if hasResponseCode(err, transactionNotFoundCode) {
		return payment.ChargeStatus{Outcome: payment.OutcomeNotFound}, nil
	}
	if err != nil {
		return payment.ChargeStatus{}, fmt.Errorf("get status of charge %s: %w", providerRef, err)
	}
	return convertStatus(response)
}

func convertStatus(response statusResponse) (payment.ChargeStatus, error) {
	outcome, isKnown := outcomeByTransactionStatus[response.LatestTransactionStatus]
	if !isKnown {
		return payment.ChargeStatus{}, fmt.Errorf("latestTransactionStatus %q is unknown", response.LatestTransactionStatus)
	}
	if outcome != payment.OutcomePaid && outcome != payment.OutcomeRefunded {
		return payment.ChargeStatus{Outcome: outcome}, nil
	}
	amount, err := response.TransAmount.parseRupiah()
	if err != nil {
		return payment.ChargeStatus{}, fmt.Errorf("parse transAmount of a %s charge: %w", outcome, err)
	}
	return payment.ChargeStatus{Outcome: outcome, Amount: amount}, nil
}
