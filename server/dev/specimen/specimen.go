// Package specimen draws the fictional documents and photos that the sample data attaches.
package specimen

import (
	"bytes"
	"image/jpeg"
)

const jpegQuality = 85

// Layout selects the format of a Document.
type Layout int

// The layouts. Only LayoutCard shows Portrait, and only LayoutTable shows Table.
const (
	LayoutLetter Layout = iota
	LayoutCard
	LayoutTable
)

// Palette holds the hexadecimal colours of a Document.
type Palette struct{ Paper, Accent string }

// The palettes follow the app's document illustrations.
var (
	PaletteWhite  = Palette{Paper: "#FBFAF6", Accent: "#27406B"}
	PaletteBlue   = Palette{Paper: "#C9E4F5", Accent: "#1D5C8A"}
	PaletteGreen  = Palette{Paper: "#DDEFE3", Accent: "#1F6B49"}
	PalettePink   = Palette{Paper: "#FAD5DA", Accent: "#A3304F"}
	PaletteYellow = Palette{Paper: "#F7ECC6", Accent: "#7F5700"}
)

// Detail is one labelled value on a Document.
type Detail struct{ Label, Value string }

// Document is the content of a fictional card, certificate or letter.
type Document struct {
	Layout   Layout
	Palette  Palette
	Issuer   string
	Title    string
	Number   string
	Details  []Detail
	Portrait Portrait
	// Table has four columns, and its first row is the header.
	Table     [][4]string
	IsStained bool
	// IsCropped moves the lower part of the document out of the photo.
	IsCropped bool
}

// RenderPhoto returns a JPEG of the document on a desk.
func (d Document) RenderPhoto() ([]byte, error) {
	const margin = 56
	width, height := d.getSize()
	c := newCanvas(width+2*margin, height+2*margin, "#6B5B4B")
	// The angle varies between documents and is the same on every run.
	c.rotateAboutCentre(float64(len(d.Details[0].Value)%5)*0.8 - 1.8)
	c.Translate(margin, margin)
	if d.IsCropped {
		c.Translate(0, height*0.55)
	}
	c.fillRectangle(8, 12, width, height, d.getCornerRadius(), "#54463A")
	d.draw(c)
	return encodeJPEG(c)
}

// RenderSelfie returns a JPEG of the person in Portrait holding the document.
func (d Document) RenderSelfie() ([]byte, error) {
	const documentWidth = 720
	c := newCanvas(840, 1120, "#D9CDB8")
	c.fillRectangle(590, 70, 180, 240, 8, "#EFE8DA")
	c.fillRectangle(606, 86, 148, 208, 4, "#A9CBD6")
	d.Portrait.draw(c, 130, 20, 580)
	c.fillRectangle(130, 740, 580, 380, 0, d.Portrait.getClothingColour())

	width, _ := d.getSize()
	c.Push()
	c.Translate(60, 590)
	c.Scale(documentWidth/width, documentWidth/width)
	d.draw(c)
	c.Pop()
	for _, handX := range []float64{48, 792} {
		c.fillEllipse(handX, 860, 36, 62, d.Portrait.getSkinColour())
	}
	return encodeJPEG(c)
}

func encodeJPEG(c canvas) ([]byte, error) {
	var output bytes.Buffer
	err := jpeg.Encode(&output, c.Image(), &jpeg.Options{Quality: jpegQuality})
	return output.Bytes(), err
}
