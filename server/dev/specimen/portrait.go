package specimen

import (
	"bytes"
	"math"
)

const hairColour = "#241C18"

var (
	skinColours     = []string{"#E3B58C", "#C9936A", "#D8A47A"}
	clothingColours = []string{"#0F6B8C", "#8C3B4A", "#3F6B4F", "#5B4B8A", "#A66A1E"}
)

// Portrait describes an illustrated head and shoulders.
type Portrait struct {
	// Variant selects the skin and clothing colours.
	Variant     int
	HasLongHair bool
}

// RenderPhoto returns a PNG in the proportions of a passport photo.
func (p Portrait) RenderPhoto() ([]byte, error) {
	c := newCanvas(480, 600, "#A9CBE8")
	p.draw(c, 0, 0, 480)
	drawSpecimenStamp(c, 240, 530)
	var output bytes.Buffer
	err := c.EncodePNG(&output)
	return output.Bytes(), err
}

// draw fills a box whose height is 1.25 times its width.
func (p Portrait) draw(c canvas, x, y, width float64) {
	c.Push()
	defer c.Pop()
	c.Translate(x, y)
	c.Scale(width/400, width/400)

	if p.HasLongHair {
		c.fillRectangle(84, 72, 232, 330, 110, hairColour)
	}
	c.SetHexColor(p.getClothingColour())
	c.DrawEllipticalArc(200, 500, 200, 160, math.Pi, 2*math.Pi)
	c.Fill()
	c.fillRectangle(164, 270, 72, 112, 36, p.getSkinColour())
	c.fillEllipse(200, 168, 100, 96, hairColour)
	c.fillEllipse(200, 208, 86, 104, p.getSkinColour())
	c.fillEllipse(186, 122, 78, 40, hairColour)
	c.fillEllipse(166, 206, 8, 10, hairColour)
	c.fillEllipse(234, 206, 8, 10, hairColour)
	c.SetHexColor("#8E4538")
	c.DrawEllipticalArc(200, 256, 26, 15, 0, math.Pi)
	c.Fill()
}

func (p Portrait) getSkinColour() string {
	return skinColours[p.Variant%len(skinColours)]
}

func (p Portrait) getClothingColour() string {
	return clothingColours[p.Variant%len(clothingColours)]
}
