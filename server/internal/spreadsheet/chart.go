package spreadsheet

import (
	"fmt"

	"github.com/xuri/excelize/v2"
)

// chartAnchorCell is to the right of the sections, so the chart is visible without scrolling.
const chartAnchorCell = "D5"

var seriesColors = []string{"0F6B8C", "C99A1E"}

// addChart draws section, whose heading is in row headingRowNumber.
func (w *Workbook) addChart(sheetName string, section Section, headingRowNumber int) error {
	formatValueRange := func(column rune) string {
		return fmt.Sprintf("'%s'!$%c$%d:$%c$%d", sheetName, column, headingRowNumber+1, column, headingRowNumber+len(section.Rows))
	}
	axisFont := excelize.Font{Color: colorGrey}
	labelFormat := excelize.ChartNumFmt{CustomNumFmt: string(section.Rows[0][0].Format)}
	chart := &excelize.Chart{
		Type:       excelize.Col,
		Dimension:  excelize.ChartDimension{Width: 600, Height: 340},
		Format:     excelize.GraphicOptions{OffsetX: 16},
		Legend:     excelize.ChartLegend{Position: "top"},
		VaryColors: new(false),
		XAxis:      excelize.ChartAxis{Font: axisFont, NumFmt: labelFormat},
		YAxis:      excelize.ChartAxis{Font: axisFont, MajorGridLines: true},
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
	return w.file.AddChart(sheetName, chartAnchorCell, chart)
}
