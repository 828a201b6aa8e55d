package receipt

import (
	"slices"
	"strings"
)

const (
	columnCount = 3
	columnGap   = 12.0
	columnWidth = (contentWidth - (columnCount-1)*columnGap) / columnCount
	rowGap      = 10.0
)

// field is a value under its label.
type field struct{ label, value string }

// drawSectionHeading keeps the heading on one page with the first block of its section.
func (c *canvas) drawSectionHeading(heading string, firstBlockHeight float64) {
	headingHeight := styleOverline.lineHeight + 8
	c.y += sectionGap
	c.ensureSpace(headingHeight + firstBlockHeight)
	endX := c.drawText(strings.ToUpper(heading), styleOverline, margin, c.y)
	c.drawRule(endX+8, c.y+styleOverline.lineHeight/2)
	c.y += headingHeight
}

// drawFieldSection draws rows of up to columnCount fields under heading, without the empty fields.
func (c *canvas) drawFieldSection(heading string, valueStyle textStyle, rows ...[]field) {
	c.drawSectionHeading(heading, styleCaption.lineHeight+valueStyle.lineHeight)
	for _, fields := range rows {
		fields = slices.DeleteFunc(fields, func(candidate field) bool { return candidate.value == "" })
		if len(fields) > 0 {
			c.drawFieldRow(fields, valueStyle)
		}
	}
}

// drawFieldRow gives the last field the remaining width. It draws line by line, so a value of any
// length continues on the next page.
func (c *canvas) drawFieldRow(fields []field, valueStyle textStyle) {
	c.ensureSpace(styleCaption.lineHeight + valueStyle.lineHeight)
	linesByColumn := make([][]string, len(fields))
	lineCount := 0
	for column, field := range fields {
		width := columnWidth
		if column == len(fields)-1 {
			width = contentRight - getColumnX(column)
		}
		c.drawText(field.label, styleCaption, getColumnX(column), c.y)
		linesByColumn[column] = c.wrapText(field.value, valueStyle, width)
		lineCount = max(lineCount, len(linesByColumn[column]))
	}
	c.y += styleCaption.lineHeight

	for lineIndex := range lineCount {
		c.ensureSpace(valueStyle.lineHeight)
		for column, lines := range linesByColumn {
			if lineIndex < len(lines) {
				c.drawText(lines[lineIndex], valueStyle, getColumnX(column), c.y)
			}
		}
		c.y += valueStyle.lineHeight
	}
	c.y += rowGap
}

func getColumnX(column int) float64 {
	return margin + float64(column)*(columnWidth+columnGap)
}
