package spreadsheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"lontar/server/internal/spreadsheet"
)

func TestTableStoresAStringAsUnchangedText(t *testing.T) {
	t.Parallel()

	for _, text := range []string{"=1+1", "@SUM(A1)", "+62812", "0012", "1234567890123456", "J&T <Express>", "Nur’aini"} {
		file := writeColumn(t, spreadsheet.FormatText, text)

		cellType, err := file.GetCellType("Data", "A2")
		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, cellType, text)
		assert.Equal(t, [][]string{{"Heading"}, {text}}, readRows(t, file, "Data"))
	}
}

func TestTableShowsATimeInTheWorkbookLocation(t *testing.T) {
	t.Parallel()

	file := writeColumn(t, spreadsheet.FormatDateTime, new(time.Date(2027, time.January, 4, 20, 30, 0, 0, time.UTC)))

	assert.Equal(t, []string{"05/01/2027 04:30"}, readRows(t, file, "Data")[1])
}

func TestTableLeavesTheCellOfANilPointerEmpty(t *testing.T) {
	t.Parallel()

	file := writeColumn(t, spreadsheet.FormatText, (*string)(nil), (*float64)(nil), (*time.Time)(nil))

	assert.Equal(t, [][]string{{"Heading"}}, readRows(t, file, "Data"))
}

func TestTableFreezesItsHeadingRow(t *testing.T) {
	t.Parallel()

	panes, err := writeColumn(t, spreadsheet.FormatText).GetPanes("Data")

	require.NoError(t, err)
	assert.True(t, panes.Freeze)
	assert.Equal(t, 1, panes.YSplit)
}

func TestTableContinuesOnANewSheetAtTheRowLimit(t *testing.T) {
	t.Parallel()
	values := make([]any, excelize.TotalRows)
	values[len(values)-1] = "first of the second sheet"

	file := writeColumn(t, spreadsheet.FormatText, values...)

	assert.Equal(t, [][]string{{"Heading"}, {"first of the second sheet"}}, readRows(t, file, "Data (2)"))
}

func TestSummaryOmitsASectionWithoutRows(t *testing.T) {
	t.Parallel()
	workbook := newWorkbook(t)

	require.NoError(t, workbook.WriteSummary(spreadsheet.Summary{
		SheetName: "Summary",
		Title:     "Title",
		Sections: []spreadsheet.Section{
			{Headings: []string{"Empty"}},
			{Headings: []string{"Count"}, Rows: [][]spreadsheet.Cell{{{Value: 1200, Format: spreadsheet.FormatInteger}}}},
		},
	}))

	assert.Equal(t, [][]string{{"Title"}, nil, {"Count"}, {"1,200"}}, readRows(t, reopenWorkbook(t, workbook), "Summary"))
}

func newWorkbook(t *testing.T) *spreadsheet.Workbook {
	t.Helper()
	workbook, err := spreadsheet.NewWorkbook(time.FixedZone("WITA", 8*60*60))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	return workbook
}

// writeColumn returns a file whose sheet Data has one column of values.
func writeColumn(t *testing.T, format spreadsheet.Format, values ...any) *excelize.File {
	t.Helper()
	workbook := newWorkbook(t)
	table, err := workbook.AddTable("Data", []spreadsheet.Column{{Heading: "Heading", Width: 20, Format: format}})
	require.NoError(t, err)
	for _, value := range values {
		require.NoError(t, table.AppendRow(value))
	}
	require.NoError(t, table.Flush())
	return reopenWorkbook(t, workbook)
}

func reopenWorkbook(t *testing.T, workbook *spreadsheet.Workbook) *excelize.File {
	t.Helper()
	content, err := workbook.Encode()
	require.NoError(t, err)
	file, err := excelize.OpenReader(content)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, file.Close()) })
	return file
}

func readRows(t *testing.T, file *excelize.File, sheetName string) [][]string {
	t.Helper()
	rows, err := file.GetRows(sheetName)
	require.NoError(t, err)
	return rows
}
