package receipt

import (
	"fmt"
	"slices"
	"strings"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/locale"
)

func (d document) drawApplicationSection() {
	applicant := d.application.Applicant
	d.drawFieldSection(d.labels.applicationHeading, styleValue,
		[]field{
			{d.labels.applicantName, applicant.FullName},
			{d.labels.nik, maskNIK(applicant.NIK)},
			{d.labels.villageAndDistrict, applicant.Village + ", " + applicant.District},
		},
		[]field{
			{d.labels.documentType, d.localizeText(d.documentType.Name)},
			{d.labels.reason, d.localizeText(locale.ReasonNames[d.application.Reason])},
			{d.labels.submittedAt, d.formatTime(*d.application.SubmittedAt)},
		},
		[]field{
			{d.labels.childName, d.application.FormData[catalog.FieldKeyChildName]},
			{d.labels.attachments, strings.Join(d.listAttachmentLabels(), " · ")},
		},
	)
}

func (d document) drawDeliverySection(address api.AddressInput) {
	d.drawFieldSection(d.labels.deliveryHeading, styleValue,
		[]field{
			{d.labels.recipient, address.Recipient},
			{d.labels.address, fmt.Sprintf("%s, %s, %s %s", address.Line, address.Village, address.District, address.PostalCode)},
		},
		[]field{
			{d.labels.courier, getOptionalText(d.application.Courier)},
			{d.labels.trackingNumber, getOptionalText(d.application.TrackingNo)},
		},
	)
}

func (d document) drawOfficeSection() {
	contact := strings.TrimSpace(getOptionalText(d.office.Phone) + "\n" + getOptionalText(d.office.Email))
	d.drawFieldSection(d.labels.officeHeading, styleBody, []field{
		{d.labels.address, d.office.Address},
		{d.labels.openingHours, strings.Join(locale.FormatOpeningHours(d.office.Hours, d.language), "\n")},
		{d.labels.contact, contact},
	})
}

// listAttachmentLabels returns the label of each uploaded attachment, in the order of the type.
func (d document) listAttachmentLabels() []string {
	var attachmentLabels []string
	for _, definition := range catalog.ListAttachments(d.documentType) {
		isUploaded := slices.ContainsFunc(d.application.Attachments, func(attachment api.Attachment) bool {
			return attachment.Kind == definition.Kind && attachment.Status == api.AttachmentStatusUploaded
		})
		if isUploaded {
			attachmentLabels = append(attachmentLabels, d.localizeText(definition.Label))
		}
	}
	return attachmentLabels
}

// maskNIK hides the middle eight of the 16 digits, which include the date of birth.
func maskNIK(nik string) string {
	return nik[:4] + " •••• •••• " + nik[12:]
}

func getOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
