package specimen

import "github.com/signintech/gopdf"

// RenderPDF returns one A4 page with the document's image, as a scanner makes it.
func (d Document) RenderPDF() ([]byte, error) {
	width, height := d.getSize()
	c := newCanvas(width, height, d.Palette.Paper)
	d.draw(c)
	scan, err := encodeJPEG(c)
	if err != nil {
		return nil, err
	}
	pageImage, err := gopdf.ImageHolderByBytes(scan)
	if err != nil {
		return nil, err
	}

	var pdf gopdf.GoPdf
	pdf.Start(gopdf.Config{PageSize: *gopdf.PageSizeA4})
	pdf.AddPage()
	if err := pdf.ImageByHolder(pageImage, 0, 0, gopdf.PageSizeA4); err != nil {
		return nil, err
	}
	return pdf.GetBytesPdfReturnErr()
}
