package specimen

import (
	"bytes"

	"codeberg.org/go-pdf/fpdf"
)

// RenderPDF returns one A4 page with the document's image, as a scanner makes it.
func (d Document) RenderPDF() ([]byte, error) {
	width, height := d.getSize()
	c := newCanvas(width, height, d.Palette.Paper)
	d.draw(c)
	scan, err := encodeJPEG(c)
	if err != nil {
		return nil, err
	}

	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	pdf.AddPage()
	pageWidth, pageHeight := pdf.GetPageSize()
	options := fpdf.ImageOptions{ImageType: "JPEG"}
	pdf.RegisterImageOptionsReader("scan", options, bytes.NewReader(scan))
	pdf.ImageOptions("scan", 0, 0, pageWidth, pageHeight, false, options, 0, "")

	var output bytes.Buffer
	err = pdf.Output(&output)
	return output.Bytes(), err
}
