package receipt

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"lontar/server/internal/normalize"
)

const chipPadding = 9.0

// drawText draws one line whose line box starts at top, and returns the x of its end.
func (c *canvas) drawText(text string, style textStyle, x, top float64) (endX float64) {
	// Inter's capitals are 0.73 em high; this centres them in the line box.
	baseline := top + (style.lineHeight+0.73*style.size)/2
	c.applyTextStyle(style)
	c.pdf.SetXY(x, baseline)
	c.recordError(c.pdf.Text(text))
	return x + c.measureText(text, style)
}

func (c *canvas) drawRightAlignedText(text string, style textStyle, right, top float64) {
	c.drawText(text, style, right-c.measureText(text, style), top)
}

// drawLines draws lines from top, and returns the y below the last one.
func (c *canvas) drawLines(lines []string, style textStyle, x, top float64) (bottom float64) {
	for _, line := range lines {
		c.drawText(line, style, x, top)
		top += style.lineHeight
	}
	return top
}

func (c *canvas) drawChip(text string, chipTone tone, x, top float64) {
	bounds := rectangle{x, top, c.measureText(text, styleChip) + 2*chipPadding, styleChip.lineHeight}
	c.fillRectangle(bounds, bounds.height/2, chipTone.fill)
	c.drawText(text, styleChip.withColor(chipTone.text), x+chipPadding, top)
}

func (c *canvas) measureText(text string, style textStyle) (width float64) {
	c.applyTextStyle(style)
	width, err := c.pdf.MeasureTextWidth(text)
	c.recordError(err)
	return width
}

// wrapText breaks text at newlines and at width. Text that a user typed must pass through it.
func (c *canvas) wrapText(text string, style textStyle, width float64) []string {
	c.applyTextStyle(style)
	var lines []string
	for paragraph := range strings.Lines(text) {
		if paragraph = c.replaceMissingGlyphs(normalizeText(paragraph)); paragraph != "" {
			wrappedLines, err := c.pdf.SplitTextWithWordWrap(paragraph, width)
			c.recordError(err)
			lines = append(lines, wrappedLines...)
		}
	}
	return lines
}

// replaceMissingGlyphs rewrites the characters that the current font lacks. A letter or digit takes its
// compatibility form, so that mathematical bold "𝐒" becomes "S". Any other, such as an emoji, is dropped.
func (c *canvas) replaceMissingGlyphs(text string) string {
	var builder strings.Builder
	for _, character := range text {
		hasGlyph, err := c.pdf.IsCurrFontContainGlyph(character)
		c.recordError(err)
		switch {
		case hasGlyph:
			builder.WriteRune(character)
		case unicode.In(character, unicode.Letter, unicode.Digit):
			builder.WriteString(norm.NFKC.String(string(character)))
		}
	}
	return normalize.CollapseWhitespace(builder.String())
}

func (c *canvas) applyTextStyle(style textStyle) {
	c.recordError(c.pdf.SetFont(style.font, "", style.size))
	c.recordError(c.pdf.SetCharSpacing(style.letterSpacing))
	c.pdf.SetTextColor(style.color.getChannels())
}

// normalizeText prepares text for a library that draws one glyph per code point: it composes
// accents, collapses white space and drops invisible format characters.
func normalizeText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cf, unicode.Variation_Selector) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(normalize.CollapseWhitespace(visibleText))
}
