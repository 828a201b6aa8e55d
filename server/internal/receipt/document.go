package receipt

import (
	"fmt"
	"time"

	"github.com/signintech/gopdf"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/locale"
)

// document is one receipt while it is drawn.
type document struct {
	*canvas
	application  api.Application
	documentType api.DocumentType
	office       catalog.Office
	language     api.Language
	labels       labels
}

func renderDocument(application api.Application, office catalog.Office, language api.Language, now time.Time) ([]byte, error) {
	canvas, err := newCanvas()
	if err != nil {
		return nil, err
	}
	documentType, err := application.DecodeDocumentType()
	if err != nil {
		return nil, err
	}
	d := document{
		canvas: canvas, application: application, documentType: documentType,
		office: office, language: language, labels: labelsByLanguage[language],
	}
	d.pdf.SetInfo(gopdf.PdfInfo{
		Title:        fmt.Sprintf("%s %s %s", d.labels.title, d.labels.titleAccent, *application.Reference),
		Author:       d.localizeText(office.Name),
		Creator:      "Lontar",
		CreationDate: now,
	})

	d.drawHeader()
	if application.PickupCode != nil {
		d.drawPickupTicket(*application.PickupCode)
	} else if application.State != api.StateRejected && application.State != api.StateCancelled {
		d.drawProgressSection()
	}
	d.drawApplicationSection()
	if application.DeliveryAddress != nil {
		d.drawDeliverySection(*application.DeliveryAddress)
	}
	d.drawPaymentSection()
	d.drawOfficeSection()
	d.drawFooters(now)
	return d.encodePDF()
}

func (d document) drawFooters(now time.Time) {
	const top = contentBottom + 20
	lines := []string{d.labels.disclaimer, fmt.Sprintf(d.labels.createdAtFormat, d.formatTime(now))}
	pageCount := d.pdf.GetNumberOfPages()
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		d.recordError(d.pdf.SetPage(pageNumber))
		d.drawRule(margin, top-10)
		d.drawLines(lines, styleCaption, margin, top)
		d.drawRightAlignedText(*d.application.Reference, styleCaption, contentRight, top)
		d.drawRightAlignedText(fmt.Sprintf(d.labels.pageFormat, pageNumber, pageCount), styleCaption, contentRight, top+styleCaption.lineHeight)
	}
}

func (d document) localizeText(text api.LocalizedText) string {
	return locale.Localize(text, d.language)
}

func (d document) formatTime(timestamp time.Time) string {
	return locale.FormatDateTime(timestamp.In(d.office.Location), d.language)
}
