package sampledata

import (
	"context"
	"maps"
	"strings"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/payment"
)

func createDraft(ctx context.Context, r *scenarioRun) error {
	return r.saveDraft(ctx, r.formData)
}

func submit(ctx context.Context, r *scenarioRun) error {
	return r.submitApplication(ctx, r.formData, r.contentsByKind)
}

func submitCroppedPhoto(ctx context.Context, r *scenarioRun) (err error) {
	kind := r.getLastRequiredAttachment().Kind
	document := r.describeAttachment(kind)
	document.IsCropped = true
	contentsByKind := maps.Clone(r.contentsByKind)
	if contentsByKind[kind], err = document.RenderPhoto(); err != nil {
		return err
	}
	return r.submitApplication(ctx, r.formData, contentsByKind)
}

func submitAbbreviatedField(ctx context.Context, r *scenarioRun) error {
	formData := maps.Clone(r.formData)
	formData[catalog.FieldKeyChildName], _, _ = strings.Cut(r.resident.childName, " ")
	return r.submitApplication(ctx, formData, r.contentsByKind)
}

func replacePhoto(ctx context.Context, r *scenarioRun) error {
	kind := r.getLastRequiredAttachment().Kind
	if err := r.uploadAttachment(ctx, kind, r.contentsByKind[kind]); err != nil {
		return err
	}
	_, err := r.Applications.Resubmit(ctx, r.newCommand(r.resident.actor))
	return err
}

func correctField(ctx context.Context, r *scenarioRun) error {
	patch := api.DraftPatch{FormData: &r.formData, UpdatedAt: r.clock.Now()}
	if _, err := r.Applications.UpdateDraft(ctx, r.resident.actor, r.applicationID, patch); err != nil {
		return err
	}
	_, err := r.Applications.Resubmit(ctx, r.newCommand(r.resident.actor))
	return err
}

func cancel(ctx context.Context, r *scenarioRun) error {
	_, err := r.Applications.Cancel(ctx, r.newCommand(r.resident.actor))
	return err
}

// cancelDuringPayment lets a charge settle after the cancellation, which makes a refund due.
func cancelDuringPayment(ctx context.Context, r *scenarioRun) error {
	pendingPayment, err := r.Payments.StartPayment(ctx, r.resident.actor, r.applicationID)
	if err != nil {
		return err
	}
	if err := cancel(ctx, r); err != nil {
		return err
	}
	return r.settleCharge(ctx, pendingPayment.ProviderRef)
}

func payFee(ctx context.Context, r *scenarioRun) error {
	if feesByTypeIndex[r.typeIndex] == 0 {
		return nil
	}
	pendingPayment, err := r.Payments.StartPayment(ctx, r.resident.actor, r.applicationID)
	if err != nil {
		return err
	}
	return r.settleCharge(ctx, pendingPayment.ProviderRef)
}

func payAndChoosePickup(ctx context.Context, r *scenarioRun) error {
	return r.payAndChooseFulfilment(ctx, api.FulfilmentInput{Fulfilment: api.FulfilmentPickup})
}

func payAndChooseDelivery(ctx context.Context, r *scenarioRun) error {
	return r.payAndChooseFulfilment(ctx, api.FulfilmentInput{Fulfilment: api.FulfilmentDelivery, AddressID: &r.resident.addressID})
}

func (r *scenarioRun) saveDraft(ctx context.Context, formData api.FormData) error {
	input := api.DraftInput{ID: r.applicationID, TypeID: r.documentType.ID, Reason: r.reason, FormData: formData}
	_, err := r.Applications.CreateDraft(ctx, r.resident.actor, input)
	return err
}

func (r *scenarioRun) submitApplication(ctx context.Context, formData api.FormData, contentsByKind map[string][]byte) error {
	if err := r.saveDraft(ctx, formData); err != nil {
		return err
	}
	for kind, content := range contentsByKind {
		if err := r.uploadAttachment(ctx, kind, content); err != nil {
			return err
		}
	}
	_, err := r.Applications.Submit(ctx, r.newCommand(r.resident.actor))
	return err
}

func (r *scenarioRun) settleCharge(ctx context.Context, providerRef string) error {
	if err := r.gateway.SetOutcome(providerRef, payment.OutcomePaid); err != nil {
		return err
	}
	return r.Payments.SyncCharge(ctx, providerRef)
}

func (r *scenarioRun) payAndChooseFulfilment(ctx context.Context, input api.FulfilmentInput) error {
	if err := payFee(ctx, r); err != nil {
		return err
	}
	_, err := r.Applications.ChooseFulfilment(ctx, r.newCommand(r.resident.actor), input)
	return err
}
