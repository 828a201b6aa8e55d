package specimen

import "git.sr.ht/~sbinet/gg"

const (
	valueColour    = "#16202E"
	labelColour    = "#4A5563"
	specimenColour = "#B91C1C"
)

func (d Document) getSize() (width, height float64) {
	switch d.Layout {
	case LayoutCard:
		return 900, 570
	case LayoutTable:
		return 1000, 680
	default:
		return 720, 1018
	}
}

func (d Document) getCornerRadius() float64 {
	if d.Layout == LayoutCard {
		return 34
	}
	return 4
}

func (d Document) draw(c canvas) {
	width, height := d.getSize()
	c.fillRectangle(0, 0, width, height, d.getCornerRadius(), d.Palette.Paper)
	d.drawHeading(c, width)
	switch d.Layout {
	case LayoutCard:
		d.drawCardBody(c)
	case LayoutTable:
		d.drawTableBody(c)
	default:
		d.drawLetterBody(c)
	}
	c.drawCentredText("Dokumen fiktif, tidak berlaku  ·  Fictional document, not valid", width/2, height-26,
		textStyle{boldFont, 19, specimenColour})
	if d.IsStained {
		c.fillEllipse(width*0.36, height*0.52, 200, 110, "#8A5A2B66")
		c.fillEllipse(width*0.46, height*0.6, 130, 90, "#6E431A88")
		c.fillEllipse(width*0.2, height*0.3, 34, 24, "#8A5A2B66")
	}
}

func (d Document) drawHeading(c canvas, width float64) {
	c.drawCentredText(d.Issuer, width/2, 56, textStyle{regularFont, 21, labelColour})
	c.drawCentredText(d.Title, width/2, 102, textStyle{boldFont, 34, d.Palette.Accent})
	c.drawCentredText(d.Number, width/2, 144, textStyle{boldFont, 27, valueColour})
	c.fillRectangle(48, 168, width-96, 3, 0, d.Palette.Accent)
}

func (d Document) drawCardBody(c canvas) {
	d.drawInlineDetails(c, 226, 52)
	c.fillRectangle(664, 200, 188, 235, 0, d.Palette.Accent+"55")
	d.Portrait.draw(c, 664, 200, 188)
	drawSpecimenStamp(c, 750, 462)
}

func (d Document) drawTableBody(c canvas) {
	const tableTop, rowHeight = 330, 48
	d.drawInlineDetails(c, 216, 40)
	c.fillRectangle(48, tableTop, 904, rowHeight, 6, d.Palette.Accent)
	for rowIndex, row := range d.Table {
		style := textStyle{regularFont, 21, valueColour}
		if rowIndex == 0 {
			style = textStyle{boldFont, 20, "#FFFFFF"}
		}
		rowBottom := float64(tableTop + (rowIndex+1)*rowHeight)
		for columnIndex, columnX := range []float64{64, 390, 620, 780} {
			c.drawText(row[columnIndex], columnX, rowBottom-16, style)
		}
		c.fillRectangle(48, rowBottom, 904, 1.5, 0, d.Palette.Accent+"66")
	}
	drawSpecimenStamp(c, 830, 582)
}

func (d Document) drawLetterBody(c canvas) {
	c.drawText("Yang bertanda tangan di bawah ini menerangkan:", 56, 226, textStyle{regularFont, 23, valueColour})
	for index, detail := range d.Details {
		baselineY := float64(292 + index*88)
		c.drawText(detail.Label, 56, baselineY, textStyle{regularFont, 20, labelColour})
		c.drawText(detail.Value, 56, baselineY+34, textStyle{boldFont, 26, valueColour})
	}
	c.drawText("Demikian untuk dipergunakan sebagaimana mestinya.", 56, 740, textStyle{regularFont, 23, valueColour})
	c.drawCentredText("Pejabat yang berwenang", 530, 810, textStyle{regularFont, 20, labelColour})
	c.SetHexColor(d.Palette.Accent)
	c.SetLineWidth(3)
	c.MoveTo(440, 886)
	c.CubicTo(520, 790, 470, 920, 530, 858)
	c.CubicTo(550, 836, 540, 900, 626, 850)
	c.Stroke()
	c.drawCentredText("Pejabat Contoh", 530, 924, textStyle{boldFont, 22, valueColour})
	drawSpecimenStamp(c, 190, 862)
}

func (d Document) drawInlineDetails(c canvas, firstBaselineY, lineHeight float64) {
	for index, detail := range d.Details {
		baselineY := firstBaselineY + float64(index)*lineHeight
		c.drawText(detail.Label, 48, baselineY, textStyle{regularFont, 21, labelColour})
		c.drawText(detail.Value, 232, baselineY, textStyle{boldFont, 23, valueColour})
	}
}

func drawSpecimenStamp(c canvas, centreX, centreY float64) {
	c.Push()
	defer c.Pop()
	c.Translate(centreX, centreY)
	c.Rotate(gg.Radians(-7))
	c.fillRectangle(-104, -38, 208, 76, 10, "#FFFFFFB0")
	c.drawCentredText("CONTOH", 0, 4, textStyle{boldFont, 38, specimenColour})
	c.drawCentredText("S P E C I M E N", 0, 27, textStyle{boldFont, 17, specimenColour})
	c.SetLineWidth(4)
	c.DrawRoundedRectangle(-104, -38, 208, 76, 10)
	c.Stroke()
}
