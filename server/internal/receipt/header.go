package receipt

import (
	"strings"

	"lontar/server/api"
	"lontar/server/internal/locale"
)

const (
	headerPadding    = 30.0
	letterheadGap    = 22.0
	headerRuleHeight = 2.5
)

func (d document) drawHeader() {
	const letterheadX = margin + logoSize + 8
	regencyStyle, officeStyle := styleOverline.withColor(colorGold), styleBody.withColor(colorHeroSecondary)
	regencyName, officeName := normalizeText(d.localizeText(d.office.Regency)), normalizeText(d.localizeText(d.office.Name))
	regencyLines := d.wrapText(strings.ToUpper(regencyName), regencyStyle, contentRight-letterheadX)
	officeLines := d.wrapText(officeName, officeStyle, contentRight-letterheadX)

	officeTop := headerPadding + 4 + float64(len(regencyLines))*regencyStyle.lineHeight
	titleTop := officeTop + float64(len(officeLines))*officeStyle.lineHeight + letterheadGap
	referenceTop := titleTop + styleTitle.lineHeight + 7
	bottom := referenceTop + styleReference.lineHeight + letterheadGap

	d.fillRectangle(rectangle{0, 0, pageWidth, bottom}, 0, colorNavy)
	d.drawKawungPattern(bottom)
	d.fillRectangle(rectangle{0, bottom, pageWidth, headerRuleHeight}, 0, colorGold)

	d.drawLogo(margin-2, headerPadding)
	d.drawLines(regencyLines, regencyStyle, letterheadX, headerPadding+4)
	d.drawLines(officeLines, officeStyle, letterheadX, officeTop)

	titleEndX := d.drawText(d.labels.title+" ", styleTitle, margin, titleTop)
	d.drawText(d.labels.titleAccent, styleTitleAccent, titleEndX, titleTop)
	referenceEndX := d.drawText(*d.application.Reference, styleReference, margin, referenceTop)
	state := getDisplayedState(d.application)
	d.drawChip(d.localizeText(locale.StateNames[state]), getStateTone(state), referenceEndX+12, referenceTop)

	d.y = bottom + headerRuleHeight + rowGap
}

// getDisplayedState returns Approved for a free application in Paid, because no money was paid.
func getDisplayedState(application api.Application) api.State {
	if application.State == api.StatePaid && application.Fee == 0 {
		return api.StateApproved
	}
	return application.State
}

func getStateTone(state api.State) tone {
	switch state {
	case api.StateReturned, api.StateAwaitingPayment:
		return toneWarning
	case api.StateReadyForPickup, api.StateCollected, api.StateDelivered:
		return toneSuccess
	case api.StateRejected:
		return toneDanger
	case api.StateCancelled:
		return toneNeutral
	default:
		return toneInfo
	}
}
