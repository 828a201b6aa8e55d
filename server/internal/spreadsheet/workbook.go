// Package spreadsheet writes formatted XLSX workbooks.
package spreadsheet

import (
	"bytes"
	"errors"
	"time"

	"github.com/xuri/excelize/v2"
)

// Workbook is an XLSX file under construction: a summary sheet, followed by tables.
type Workbook struct {
	file     *excelize.File
	styles   styleIDs
	location *time.Location
}

// NewWorkbook returns a Workbook that shows times in location. The caller must close it.
func NewWorkbook(location *time.Location) (*Workbook, error) {
	file := excelize.NewFile()
	styles, err := registerStyles(file)
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return &Workbook{file: file, styles: styles, location: location}, nil
}

// Encode returns the compressed file.
func (w *Workbook) Encode() (*bytes.Buffer, error) {
	return w.file.WriteToBuffer()
}

// Close removes the temporary files that hold the rows of large tables.
func (w *Workbook) Close() error {
	return w.file.Close()
}

// newCell returns an empty cell for a nil pointer. A string is always stored as text, so it is
// never evaluated as a formula or converted to a number.
func (w *Workbook) newCell(value any, format Format) any {
	switch typedValue := value.(type) {
	case *string:
		value = dereference(typedValue)
	case *float64:
		value = dereference(typedValue)
	case *time.Time:
		value = dereference(typedValue)
	}
	if instant, isTime := value.(time.Time); isTime {
		value = instant.In(w.location)
	}
	return excelize.Cell{Value: value, StyleID: w.styles.byFormat[format]}
}

// newHeadingCell aligns heading like the values of format.
func (w *Workbook) newHeadingCell(heading string, format Format) any {
	return excelize.Cell{Value: heading, StyleID: w.styles.headingByFormat[format]}
}

// fitToPageWidth makes a sheet print on A4, one page wide. It must precede the sheet's stream writer.
func (w *Workbook) fitToPageWidth(sheetName, orientation string) error {
	const paperSizeA4 = 9
	return errors.Join(
		w.file.SetSheetProps(sheetName, &excelize.SheetPropsOptions{FitToPage: new(true)}),
		w.file.SetPageLayout(sheetName, &excelize.PageLayoutOptions{
			Size: new(paperSizeA4), Orientation: &orientation, FitToWidth: new(1), FitToHeight: new(0),
		}),
	)
}

func dereference[T any](pointer *T) any {
	if pointer == nil {
		return nil
	}
	return *pointer
}
