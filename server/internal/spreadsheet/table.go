package spreadsheet

import (
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"
)

var headingRowOptions = excelize.RowOpts{Height: 24}

// Column describes one column of a Table.
type Column struct {
	Heading string
	// Width is in characters.
	Width  float64
	Format Format
}

// Table streams rows under a frozen, filterable heading row. When a sheet reaches the XLSX limit
// of 1,048,576 rows, the table continues on a numbered sheet.
type Table struct {
	workbook   *Workbook
	name       string
	columns    []Column
	stream     *excelize.StreamWriter
	sheetCount int
	// rowCount is the number of rows on the current sheet, the heading row included.
	rowCount int
}

// AddTable appends a sheet named name. The caller must call Flush after the last row.
func (w *Workbook) AddTable(name string, columns []Column) (*Table, error) {
	table := &Table{workbook: w, name: name, columns: columns}
	return table, table.startSheet()
}

// AppendRow writes one value for each column.
func (t *Table) AppendRow(values ...any) error {
	if t.rowCount == excelize.TotalRows {
		if err := errors.Join(t.Flush(), t.startSheet()); err != nil {
			return err
		}
	}
	cells := make([]any, len(t.columns))
	for index, column := range t.columns {
		cells[index] = t.workbook.newCell(values[index], column.Format)
	}
	t.rowCount++
	return t.stream.SetRow(fmt.Sprint("A", t.rowCount), cells)
}

// Flush completes the current sheet.
func (t *Table) Flush() error {
	lastCell, err := excelize.CoordinatesToCellName(len(t.columns), t.rowCount)
	if err != nil {
		return err
	}
	if err := t.stream.AddTable(&excelize.Table{Range: "A1:" + lastCell, StyleName: "TableStyleLight1"}); err != nil {
		return err
	}
	return t.stream.Flush()
}

func (t *Table) startSheet() (err error) {
	t.sheetCount++
	sheetName := t.name
	if t.sheetCount > 1 {
		sheetName = fmt.Sprintf("%s (%d)", t.name, t.sheetCount)
	}
	if _, err := t.workbook.file.NewSheet(sheetName); err != nil {
		return err
	}
	if err := t.workbook.fitToPageWidth(sheetName, "landscape"); err != nil {
		return err
	}
	if t.stream, err = t.workbook.file.NewStreamWriter(sheetName); err != nil {
		return err
	}
	return t.writeHeadingRow()
}

func (t *Table) writeHeadingRow() error {
	cells := make([]any, len(t.columns))
	for index, column := range t.columns {
		// The filter button would cover a right-aligned heading.
		cells[index] = t.workbook.newHeadingCell(column.Heading, FormatText)
		if err := t.stream.SetColWidth(index+1, index+1, column.Width); err != nil {
			return err
		}
	}
	if err := t.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	t.rowCount = 1
	return t.stream.SetRow("A1", cells, headingRowOptions)
}
