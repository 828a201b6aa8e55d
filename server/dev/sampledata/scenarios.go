package sampledata

import (
	"slices"

	"lontar/server/api"
)

// scenario is the history of one application.
type scenario struct {
	login     string
	typeIndex int
	reason    api.Reason
	steps     []step
	// ageHours counts the office's opening hours since the last step. A week has 31.
	ageHours float64
}

// Each sequence is named after the situation in which it leaves an application.
var (
	draft           = []step{createDraft}
	submitted       = []step{submit}
	cancelled       = []step{submit, cancel}
	rejected        = []step{submit, reject}
	photoReturned   = []step{submitCroppedPhoto, returnPhoto}
	photoReplaced   = []step{submitCroppedPhoto, returnPhoto, replacePhoto}
	fieldReturned   = []step{submitAbbreviatedField, returnField}
	fieldCorrected  = []step{submitAbbreviatedField, returnField, correctField}
	awaitingPayment = []step{submit, approve}
	refundDue       = []step{submit, approve, cancelDuringPayment}
	paid            = []step{submit, approve, payFee}
	pickupChosen    = []step{submit, approve, payAndChoosePickup}
	deliveryChosen  = []step{submit, approve, payAndChooseDelivery}
	readyForPickup  = appendSteps(pickupChosen, markPrinted)
	collected       = appendSteps(readyForPickup, collect)
	printed         = appendSteps(deliveryChosen, markPrinted)
	dispatched      = appendSteps(printed, dispatch)
	delivered       = appendSteps(dispatched, markDelivered)

	awaitingPaymentAfterReturn = appendSteps(photoReplaced, approve)
	collectedAfterReturn       = appendSteps(photoReplaced, approve, payAndChoosePickup, markPrinted, collect)
)

// A resident has each type at most once, so no two scenarios conflict.
var scenarios = []scenario{
	{"resident", identityCard, api.ReasonLost, awaitingPaymentAfterReturn, 1},
	{"resident", childCard, api.ReasonNew, submitted, 5.5},
	{"resident", familyCard, api.ReasonAmendment, readyForPickup, 8},
	{"resident", deathCertificate, api.ReasonNew, draft, 0.3},
	{"resident", birthCertificate, api.ReasonDamaged, collected, 930},
	{"resident", movingLetter, api.ReasonNew, rejected, 1310},

	{"rudi", identityCard, api.ReasonDamaged, photoReplaced, 29},
	{"slamet", deathCertificate, api.ReasonNew, submitted, 23},
	{underageLogin, identityCard, api.ReasonNew, submitted, 9},
	{"fitri", childCard, api.ReasonNew, fieldCorrected, 4},
	{"wulan", familyCard, api.ReasonAmendment, submitted, 5},
	{"joko", childCard, api.ReasonLost, submitted, 3.6},
	{"hendra2", identityCard, api.ReasonLost, submitted, 2.8},
	{"agus", childCard, api.ReasonNew, submitted, 2},
	{"nuraini", birthCertificate, api.ReasonNew, submitted, 1.2},
	{"maria", movingLetter, api.ReasonNew, submitted, 0.4},

	{"ayu", identityCard, api.ReasonLost, photoReturned, 6},
	{"taufik", birthCertificate, api.ReasonNew, fieldReturned, 15},
	{"hendra", identityCard, api.ReasonLost, awaitingPayment, 12},
	{"made", movingLetter, api.ReasonNew, awaitingPayment, 3},
	{"andi", identityCard, api.ReasonAmendment, paid, 7},
	{"laras", familyCard, api.ReasonNew, pickupChosen, 5},
	{"sukirman", identityCard, api.ReasonDamaged, pickupChosen, 9},
	{"indah", birthCertificate, api.ReasonNew, deliveryChosen, 2},
	{"yuni", familyCard, api.ReasonDamaged, printed, 1.5},
	{"bambang", deathCertificate, api.ReasonNew, printed, 6},
	{"dewi", birthCertificate, api.ReasonNew, dispatched, 4},
	{"maria", identityCard, api.ReasonAmendment, dispatched, 12},
	{"made", childCard, api.ReasonNew, readyForPickup, 2.5},
	{"agus", identityCard, api.ReasonLost, readyForPickup, 14},

	{"wulan", childCard, api.ReasonNew, collected, 3},
	{"taufik", familyCard, api.ReasonNew, collected, 10},
	{"fitri", familyCard, api.ReasonLost, delivered, 13},
	{"ayu", movingLetter, api.ReasonNew, refundDue, 16},
	{"rudi", childCard, api.ReasonNew, collectedAfterReturn, 18},
	{"nuraini", familyCard, api.ReasonNew, collected, 24},
	{"joko", identityCard, api.ReasonDamaged, delivered, 25},
	{"andi", movingLetter, api.ReasonNew, cancelled, 33},
	{"laras", identityCard, api.ReasonLost, collectedAfterReturn, 38},
	{"bambang", familyCard, api.ReasonAmendment, rejected, 44},
	{"yuni", childCard, api.ReasonDamaged, collected, 51},
	{"indah", identityCard, api.ReasonAmendment, delivered, 63},
	{"sukirman", familyCard, api.ReasonLost, collectedAfterReturn, 74},
	{"dewi", familyCard, api.ReasonNew, collected, 88},
	{"slamet", childCard, api.ReasonLost, delivered, 101},
	{"hendra", childCard, api.ReasonNew, collected, 115},
	{"wulan", identityCard, api.ReasonLost, collected, 210},
	{"made", familyCard, api.ReasonDamaged, delivered, 260},
	{"agus", deathCertificate, api.ReasonLost, collected, 390},
	{"yuni", identityCard, api.ReasonDamaged, collected, 530},
	{"maria", familyCard, api.ReasonAmendment, delivered, 680},

	{"laras", movingLetter, api.ReasonNew, collected, 0.5},
	{"taufik", movingLetter, api.ReasonNew, delivered, 15},
	{"fitri", movingLetter, api.ReasonNew, collected, 19},
	{"joko", movingLetter, api.ReasonNew, collected, 21},
	{"dewi", movingLetter, api.ReasonNew, collected, 42},
	{"rudi", movingLetter, api.ReasonNew, delivered, 57},
	{"indah", movingLetter, api.ReasonNew, collectedAfterReturn, 80},
	{"bambang", movingLetter, api.ReasonNew, collected, 95},
}

func appendSteps(steps []step, nextSteps ...step) []step {
	return slices.Concat(steps, nextSteps)
}
