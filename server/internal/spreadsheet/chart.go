package spreadsheet

import (
	"fmt"

	"github.com/xuri/excelize/v2"
)

// chartRowCount is the number of rows of default height that a chart covers, with a margin.
const chartRowCount = 16

var seriesColors = []string{"0F6B8C", "C99A1E"}

// addChart draws section at topRowNumber. The section's heading row must be chartRowCount below it.
func (w *Workbook) addChart(sheetName string, section Section, topRowNumber int) error {
	headingRowNumber := topRowNumber + chartRowCount
	formatValueRange := func(column rune) string {
		return fmt.Sprintf("'%s'!$%c$%d:$%c$%d", sheetName, column, headingRowNumber+1, column, headingRowNumber+len(section.Rows))
	}
	chart := &excelize.Chart{
		Type:       excelize.Col,
		Dimension:  excelize.ChartDimension{Width: 600, Height: 280},
		Legend:     excelize.ChartLegend{Position: "top"},
		VaryColors: new(false),
		YAxis:      excelize.ChartAxis{MajorGridLines: true},
	}
	for index := range section.Headings[1:] {
		column := 'B' + rune(index)
		chart.Series = append(chart.Series, excelize.ChartSeries{
			Name:       fmt.Sprintf("'%s'!$%c$%d", sheetName, column, headingRowNumber),
			Categories: formatValueRange('A'),
			Values:     formatValueRange(column),
			Fill:       newSolidFill(seriesColors[index%len(seriesColors)]),
		})
	}
	return w.file.AddChart(sheetName, fmt.Sprint("A", topRowNumber), chart)
}
