package receipt

import (
	"cmp"
	"fmt"

	"lontar/server/api"
	"lontar/server/internal/locale"
)

const feeCardHeight = 62.0

// listedPaymentTones omits failed and expired payments, which moved no money.
var listedPaymentTones = map[api.PaymentStatus]tone{
	api.PaymentStatusPending:   toneWarning,
	api.PaymentStatusPaid:      toneSuccess,
	api.PaymentStatusRefundDue: toneWarning,
	api.PaymentStatusRefunded:  toneInfo,
}

// feeSummary is what the resident owes or has paid for the application as a whole.
type feeSummary struct {
	feeLabel
	tone   tone
	amount string
}

func (d document) drawPaymentSection() {
	d.drawSectionHeading(d.labels.paymentHeading, feeCardHeight)
	d.drawFeeCard(d.summarizeFee())
	for _, payment := range d.application.Payments {
		if paymentTone, isListed := listedPaymentTones[payment.Status]; isListed {
			d.drawPayment(payment, paymentTone)
		}
	}
}

func (d document) summarizeFee() feeSummary {
	amount := locale.FormatRupiah(d.application.Fee)
	settledLabel := d.labels.feePaid
	if d.application.Fee == 0 {
		amount, settledLabel = d.labels.free, d.labels.feeZero
	}
	switch d.application.State {
	case api.StateSubmitted, api.StateReturned, api.StateResubmitted:
		return feeSummary{d.labels.feeUnconfirmed, toneInfo, amount}
	case api.StateAwaitingPayment:
		return feeSummary{d.labels.feeUnpaid, toneWarning, amount}
	case api.StateRejected, api.StateCancelled:
		return feeSummary{d.labels.feeVoid, toneNeutral, locale.FormatRupiah(0)}
	default:
		return feeSummary{settledLabel, toneSuccess, amount}
	}
}

func (d document) drawFeeCard(summary feeSummary) {
	const left = margin + cardPadding
	d.fillRectangle(rectangle{margin, d.y, contentWidth, feeCardHeight}, cardRadius, colorCard)

	chipTop := d.y + 13
	titleEndX := d.drawText(d.labels.fee, styleValue, left, chipTop+(styleChip.lineHeight-styleValue.lineHeight)/2)
	d.drawChip(summary.status, tone{text: summary.tone.text, fill: colorWhite}, titleEndX+8, chipTop)
	d.drawText(summary.explanation, styleCaption, left, chipTop+styleChip.lineHeight+3)
	d.drawRightAlignedText(summary.amount, styleAmount, contentRight-cardPadding, d.y+(feeCardHeight-styleAmount.lineHeight)/2)
	d.y += feeCardHeight + rowGap
}

func (d document) drawPayment(payment api.Payment, paymentTone tone) {
	const left, right = margin + cardPadding, contentRight - cardPadding
	details := fmt.Sprintf(d.labels.paymentDetailsFormat, d.formatTime(*cmp.Or(payment.PaidAt, &payment.CreatedAt)), payment.ProviderRef)
	if payment.RefundedAt != nil {
		details += "\n" + fmt.Sprintf(d.labels.refundedAtFormat, d.formatTime(*payment.RefundedAt))
		// Without its line breaks, the longest note fits one page.
		details += "\n" + normalizeText(getOptionalText(payment.RefundNote))
	}
	lines := d.wrapText(details, styleCaption, right-left)

	d.ensureSpace(styleValue.lineHeight + float64(len(lines))*styleCaption.lineHeight)
	d.drawText(d.labels.paymentStatuses[payment.Status], styleValue.withColor(paymentTone.text), left, d.y)
	d.drawRightAlignedText(locale.FormatRupiah(payment.Amount), styleValue, right, d.y)
	d.y = d.drawLines(lines, styleCaption, left, d.y+styleValue.lineHeight) + rowGap
}
