package specimen

import (
	"git.sr.ht/~sbinet/gg"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
)

var (
	regularFont = mustSucceed(opentype.Parse(goregular.TTF))
	boldFont    = mustSucceed(opentype.Parse(gobold.TTF))
)

type canvas struct{ *gg.Context }

type textStyle struct {
	font   *opentype.Font
	size   float64
	colour string
}

func newCanvas(width, height float64, backgroundColour string) canvas {
	c := canvas{gg.NewContext(int(width), int(height))}
	c.SetHexColor(backgroundColour)
	c.Clear()
	return c
}

func (c canvas) rotateAboutCentre(degrees float64) {
	c.RotateAbout(gg.Radians(degrees), float64(c.Width())/2, float64(c.Height())/2)
}

func (c canvas) fillRectangle(x, y, width, height, cornerRadius float64, colour string) {
	c.SetHexColor(colour)
	c.DrawRoundedRectangle(x, y, width, height, cornerRadius)
	c.Fill()
}

func (c canvas) fillEllipse(centreX, centreY, radiusX, radiusY float64, colour string) {
	c.SetHexColor(colour)
	c.DrawEllipse(centreX, centreY, radiusX, radiusY)
	c.Fill()
}

func (c canvas) drawText(text string, x, baselineY float64, style textStyle) {
	c.setTextStyle(style)
	c.DrawString(text, x, baselineY)
}

func (c canvas) drawCentredText(text string, centreX, baselineY float64, style textStyle) {
	c.setTextStyle(style)
	c.DrawStringAnchored(text, centreX, baselineY, 0.5, 0)
}

func (c canvas) setTextStyle(style textStyle) {
	c.SetFontFace(mustSucceed(opentype.NewFace(style.font, &opentype.FaceOptions{Size: style.size, DPI: 72})))
	c.SetHexColor(style.colour)
}

// mustSucceed is for operations on the embedded fonts, which cannot fail.
func mustSucceed[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}
