package sampledata

import (
	"context"
	"fmt"
	"strings"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/locale"
)

var courierNames = []string{"Kurir Sukamaju", "Kilat Nusantara"}

func approve(ctx context.Context, r *scenarioRun) error {
	version, err := r.openForReview(ctx)
	if err != nil {
		return err
	}
	_, err = r.Applications.Approve(ctx, r.newCommand(r.officer), api.ApproveInput{ExpectedVersion: version})
	return err
}

func reject(ctx context.Context, r *scenarioRun) error {
	version, err := r.openForReview(ctx)
	if err != nil {
		return err
	}
	_, err = r.Applications.Reject(ctx, r.newCommand(r.officer), api.RejectInput{
		ExpectedVersion: version,
		RejectReason:    "A newer family card has been issued for your household. Please apply again with that card.",
	})
	return err
}

func returnPhoto(ctx context.Context, r *scenarioRun) error {
	definition := r.getLastRequiredAttachment()
	label := strings.ToLower(locale.Localize(definition.Label, api.LanguageEn))
	return r.returnItem(ctx, "attachment:"+definition.Kind, "The "+label+" is cut off at the bottom. Please photograph the whole page.")
}

func returnField(ctx context.Context, r *scenarioRun) error {
	return r.returnItem(ctx, "field:"+catalog.FieldKeyChildName, "Please write your child’s full name, as it is on the attached document.")
}

func markPrinted(ctx context.Context, r *scenarioRun) error {
	_, err := r.Applications.MarkPrinted(ctx, r.newCommand(r.officer))
	return err
}

func dispatch(ctx context.Context, r *scenarioRun) error {
	_, err := r.Applications.Dispatch(ctx, r.newCommand(r.officer), api.TrackingInput{
		Courier:    courierNames[r.serialNumber%len(courierNames)],
		TrackingNo: fmt.Sprintf("SKM%s%04d", r.clock.Now().Format("060102"), r.serialNumber),
	})
	return err
}

func markDelivered(ctx context.Context, r *scenarioRun) error {
	_, err := r.Applications.MarkDelivered(ctx, r.newCommand(r.officer))
	return err
}

func collect(ctx context.Context, r *scenarioRun) error {
	ownerView, err := r.Applications.GetApplication(ctx, r.resident.actor, r.applicationID)
	if err != nil {
		return err
	}
	_, err = r.Applications.Collect(ctx, r.newCommand(r.officer), api.CollectInput{PickupCode: *ownerView.PickupCode})
	return err
}

// openForReview reads the application and its attachments, which fills the resident's access log.
func (r *scenarioRun) openForReview(ctx context.Context) (version int, err error) {
	officerView, err := r.Applications.GetApplication(ctx, r.officer, r.applicationID)
	if err != nil {
		return 0, err
	}
	for _, attachment := range officerView.Attachments {
		if _, err := r.Attachments.GetAttachmentURL(ctx, r.officer, attachment.ID); err != nil {
			return 0, err
		}
	}
	return officerView.Version, nil
}

func (r *scenarioRun) returnItem(ctx context.Context, item, note string) error {
	version, err := r.openForReview(ctx)
	if err != nil {
		return err
	}
	input := api.ReturnInput{ExpectedVersion: version, ReturnedItems: []string{item}, Note: note}
	_, err = r.Applications.Return(ctx, r.newCommand(r.officer), input)
	return err
}
