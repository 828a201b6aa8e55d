package receipt

import (
	imagecolor "image/color"
	"strings"

	"github.com/boombuler/barcode/qr"

	"lontar/server/internal/application"
)

const (
	qrCodeSize    = 124.0
	ticketPadding = 12.0
	ticketHeight  = qrCodeSize + 2*ticketPadding
	// qrQuietZone is the blank border that scanners need, in modules.
	qrQuietZone = 4
)

func (d document) drawPickupTicket(pickupCode string) {
	const dividerX = margin + ticketHeight + 4
	const textX = dividerX + 26
	d.y += sectionGap
	d.ensureSpace(ticketHeight)
	d.fillRectangle(rectangle{margin, d.y, contentWidth, ticketHeight}, cardRadius, colorCard)
	d.drawQRCode(application.PickupQRPrefix+pickupCode, margin+ticketPadding, d.y+ticketPadding)
	d.drawTicketDivider(dividerX, d.y)

	headingTop := d.y + 30
	codeTop := headingTop + styleOverline.lineHeight + 2
	instructionTop := codeTop + stylePickupCode.lineHeight + 6
	d.drawText(strings.ToUpper(d.labels.pickupHeading), styleOverline.withColor(colorAccent), textX, headingTop)
	d.drawText(pickupCode[:4]+" "+pickupCode[4:], stylePickupCode, textX, codeTop)
	d.drawLines(d.wrapText(d.labels.pickupInstruction, styleBody, contentRight-cardPadding-textX), styleBody, textX, instructionTop)
	d.y += ticketHeight + rowGap
}

// drawTicketDivider draws a dashed vertical line with a notch at each end.
func (c *canvas) drawTicketDivider(x, top float64) {
	const notchRadius, dashLength = 7.0, 4.0
	for y := top; y < top+ticketHeight; y += 2 * dashLength {
		c.fillRectangle(rectangle{x - borderWidth/2, y, borderWidth, dashLength}, 0, colorSecondary.blendOver(colorCard, 0.3))
	}
	c.fillCircle(x, top, notchRadius, colorWhite)
	c.fillCircle(x, top+ticketHeight, notchRadius, colorWhite)
}

// drawQRCode draws vector modules, which stay sharp at any zoom and on any printer.
func (c *canvas) drawQRCode(payload string, x, y float64) {
	// Without an overlap, anti-aliasing leaves a light line between adjacent modules.
	const overlap = 0.2
	code, err := qr.Encode(payload, qr.Q, qr.AlphaNumeric)
	if err != nil {
		c.recordError(err)
		return
	}
	moduleCount := code.Bounds().Dx()
	moduleSize := qrCodeSize / float64(moduleCount+2*qrQuietZone)
	c.fillRectangle(rectangle{x, y, qrCodeSize, qrCodeSize}, cardRadius/2, colorWhite)
	for row := range moduleCount {
		for column := range moduleCount {
			if code.At(column, row) == imagecolor.Black {
				moduleX, moduleY := x+float64(qrQuietZone+column)*moduleSize, y+float64(qrQuietZone+row)*moduleSize
				c.fillRectangle(rectangle{moduleX, moduleY, moduleSize + overlap, moduleSize + overlap}, 0, colorNavy)
			}
		}
	}
}
