package spreadsheet

import (
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"
)

// Summary is the first sheet of a Workbook.
type Summary struct {
	SheetName string
	Title     string
	Subtitles []string
	Sections  []Section
}

// Section is a small table whose first column labels its rows.
type Section struct {
	Headings []string
	Rows     [][]Cell
	// HasChart draws the other columns as a column chart. At most one section may set it.
	HasChart bool
}

// Cell is a value with its format.
type Cell struct {
	Value  any
	Format Format
}

// WriteSummary fills the first sheet. A section without rows is omitted.
func (w *Workbook) WriteSummary(summary Summary) error {
	err := errors.Join(
		w.file.SetSheetName(w.file.GetSheetName(0), summary.SheetName),
		w.file.SetSheetView(summary.SheetName, 0, &excelize.ViewOptions{ShowGridLines: new(false)}),
		w.file.SetColWidth(summary.SheetName, "A", "A", 40),
		w.file.SetColWidth(summary.SheetName, "B", "C", 20),
		w.fitToPageWidth(summary.SheetName, "portrait"),
	)
	if err != nil {
		return err
	}

	rows := [][]any{{excelize.Cell{Value: summary.Title, StyleID: w.styles.title}}}
	for _, subtitle := range summary.Subtitles {
		rows = append(rows, []any{excelize.Cell{Value: subtitle, StyleID: w.styles.subtitle}})
	}
	for _, section := range summary.Sections {
		if len(section.Rows) == 0 {
			continue
		}
		rows = append(rows, []any{})
		if section.HasChart {
			if err := w.addChart(summary.SheetName, section, len(rows)+1); err != nil {
				return err
			}
		}
		rows = append(rows, w.buildSectionRows(section)...)
	}
	return w.writeSummaryRows(summary.SheetName, rows)
}

func (w *Workbook) buildSectionRows(section Section) [][]any {
	headingRow := []any{w.newHeadingCell(section.Headings[0], FormatText)}
	for _, heading := range section.Headings[1:] {
		headingRow = append(headingRow, w.newHeadingCell(heading, FormatInteger))
	}
	rows := [][]any{headingRow}
	for _, cells := range section.Rows {
		var row []any
		for _, cell := range cells {
			row = append(row, w.newCell(cell.Value, cell.Format))
		}
		rows = append(rows, row)
	}
	return rows
}

func (w *Workbook) writeSummaryRows(sheetName string, rows [][]any) error {
	stream, err := w.file.NewStreamWriter(sheetName)
	if err != nil {
		return err
	}
	for index, row := range rows {
		if err := stream.SetRow(fmt.Sprint("A", index+1), row); err != nil {
			return err
		}
	}
	return stream.Flush()
}
