package receipt

import "lontar/server/api"

// labels is every fixed text of a receipt in one language.
type labels struct {
	title, titleAccent string

	progressHeading string
	steps           [len(stepCompletionStates)]string

	pickupHeading, pickupInstruction string

	applicationHeading, applicantName, nik, villageAndDistrict string
	documentType, reason, submittedAt, childName, attachments  string

	deliveryHeading, recipient, address, courier, trackingNumber string

	paymentHeading, fee, free                            string
	feeUnconfirmed, feeUnpaid, feePaid, feeZero, feeVoid feeLabel
	paymentStatuses                                      map[api.PaymentStatus]string
	paymentDetailsFormat, refundedAtFormat               string

	officeHeading, openingHours, contact string

	disclaimer, createdAtFormat, pageFormat string
}

type feeLabel struct{ status, explanation string }

var labelsByLanguage = map[api.Language]labels{
	api.LanguageID: indonesianLabels,
	api.LanguageEn: englishLabels,
}
