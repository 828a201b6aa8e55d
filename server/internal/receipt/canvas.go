package receipt

import (
	"embed"
	"fmt"

	"github.com/signintech/gopdf"
)

//go:embed fonts/*.ttf
var fontFiles embed.FS

const cornerPointCount = 12

// canvas draws on A4 pages. It keeps the first drawing error, which encodePDF returns.
type canvas struct {
	pdf *gopdf.GoPdf
	// y is the top of the next block on the current page.
	y   float64
	err error
}

type rectangle struct{ x, y, width, height float64 }

func newCanvas() (*canvas, error) {
	pdf := &gopdf.GoPdf{}
	pdf.Start(gopdf.Config{PageSize: gopdf.Rect{W: pageWidth, H: pageHeight}})
	// The library's default substitute is a space, which would hide that a name has lost a letter.
	option := gopdf.TtfOption{OnGlyphNotFoundSubstitute: func(rune) rune { return '?' }}
	for _, font := range []string{fontRegular, fontItalic, fontSemiBold} {
		fontData, err := fontFiles.ReadFile(font)
		if err != nil {
			return nil, err
		}
		if err := pdf.AddTTFFontDataWithOption(font, fontData, option); err != nil {
			return nil, fmt.Errorf("load font %s: %w", font, err)
		}
	}
	pdf.AddPage()
	return &canvas{pdf: pdf}, nil
}

func (c *canvas) encodePDF() ([]byte, error) {
	if c.err != nil {
		return nil, c.err
	}
	return c.pdf.GetBytesPdfReturnErr()
}

func (c *canvas) recordError(err error) {
	if c.err == nil {
		c.err = err
	}
}

// ensureSpace starts a new page unless a block of height fits on the current one.
func (c *canvas) ensureSpace(height float64) {
	if c.y+height > contentBottom {
		c.pdf.AddPage()
		c.y = margin
	}
}

func (c *canvas) fillRectangle(bounds rectangle, radius float64, fillColor color) {
	c.pdf.SetFillColor(fillColor.getChannels())
	c.recordError(c.pdf.Rectangle(bounds.x, bounds.y, bounds.x+bounds.width, bounds.y+bounds.height, "F", radius, cornerPointCount))
}

func (c *canvas) fillCircle(centerX, centerY, radius float64, fillColor color) {
	c.fillRectangle(rectangle{centerX - radius, centerY - radius, 2 * radius, 2 * radius}, radius, fillColor)
}

// drawRule draws a horizontal line from x to the right margin.
func (c *canvas) drawRule(x, y float64) {
	c.fillRectangle(rectangle{x, y, contentRight - x, borderWidth}, 0, colorBorder)
}
