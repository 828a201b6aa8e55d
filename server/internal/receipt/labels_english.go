package receipt

import "lontar/server/api"

var englishLabels = labels{
	title:       "Application",
	titleAccent: "receipt",

	progressHeading: "Progress",
	steps:           [...]string{"Submission", "Verification", "Payment", "Printing", "Handover"},

	pickupHeading:     "Pickup code",
	pickupInstruction: "Show this code and your ID at the counter.\nIt works once, so keep it safe.",

	applicationHeading: "Application",
	applicantName:      "Applicant",
	nik:                "National ID number",
	villageAndDistrict: "Village, district",
	documentType:       "Document",
	reason:             "Reason",
	submittedAt:        "Submitted on",
	childName:          "Child’s name",
	attachments:        "Attachments received",

	deliveryHeading: "Delivery",
	recipient:       "Recipient",
	address:         "Address",
	courier:         "Courier",
	trackingNumber:  "Tracking number",

	paymentHeading: "Payment",
	fee:            "Administration fee",
	free:           "Free",
	feeUnconfirmed: feeLabel{"Not confirmed yet", "An officer confirms the fee when the application is approved."},
	feeUnpaid:      feeLabel{"Unpaid", "Pay only in the Lontar app, never to an officer."},
	feePaid:        feeLabel{"Paid in full", "Paid through the Lontar app."},
	feeZero:        feeLabel{"No charge", "There is no fee for this document."},
	feeVoid:        feeLabel{"Nothing to pay", "This application did not go ahead."},
	paymentStatuses: map[api.PaymentStatus]string{
		api.PaymentStatusPending:   "Payment pending",
		api.PaymentStatusPaid:      "Payment received",
		api.PaymentStatusRefundDue: "Refund due",
		api.PaymentStatusRefunded:  "Refunded",
	},
	paymentDetailsFormat: "%s · Transaction %s",
	refundedAtFormat:     "Refunded on %s",

	officeHeading: "Office",
	openingHours:  "Opening hours",
	contact:       "Contact",

	disclaimer:      "This receipt does not replace the document itself.",
	createdAtFormat: "Created by Lontar on %s.",
	pageFormat:      "Page %d of %d",
}
