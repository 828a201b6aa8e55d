package spreadsheet

import (
	"errors"

	"github.com/xuri/excelize/v2"
)

// Format is a spreadsheet number format. Its separators are shown in the reader's locale.
type Format string

// The formats that a cell can have.
const (
	FormatText     Format = "@"
	FormatInteger  Format = "#,##0"
	FormatDecimal  Format = "0.0"
	FormatPercent  Format = "0.0%"
	FormatRupiah   Format = `"Rp"#,##0`
	FormatDate     Format = "dd/mm/yyyy"
	FormatMonth    Format = "mm/yyyy"
	FormatDateTime Format = "dd/mm/yyyy hh:mm"
)

const (
	fontFamily  = "Calibri"
	colorNavy   = "0B1B32"
	colorWhite  = "FFFFFF"
	colorGrey   = "5B616B"
	colorBorder = "E6E2D8"
)

var alignmentByFormat = map[Format]string{
	FormatText:     "left",
	FormatInteger:  "right",
	FormatDecimal:  "right",
	FormatPercent:  "right",
	FormatRupiah:   "right",
	FormatDate:     "left",
	FormatMonth:    "left",
	FormatDateTime: "left",
}

type styleIDs struct {
	title           int
	subtitle        int
	byFormat        map[Format]int
	headingByFormat map[Format]int
}

func registerStyles(file *excelize.File) (styleIDs, error) {
	var errs []error
	registerStyle := func(style excelize.Style) int {
		styleID, err := file.NewStyle(&style)
		errs = append(errs, err)
		return styleID
	}

	styles := styleIDs{
		title:           registerStyle(excelize.Style{Font: &excelize.Font{Family: fontFamily, Size: 18, Bold: true, Color: colorNavy}}),
		subtitle:        registerStyle(excelize.Style{Font: &excelize.Font{Family: fontFamily, Size: 11, Color: colorGrey}}),
		byFormat:        map[Format]int{},
		headingByFormat: map[Format]int{},
	}
	for format, horizontal := range alignmentByFormat {
		alignment := &excelize.Alignment{Horizontal: horizontal, Vertical: "center", Indent: 1}
		styles.byFormat[format] = registerStyle(excelize.Style{
			CustomNumFmt: new(string(format)),
			Alignment:    alignment,
			Border:       []excelize.Border{{Type: "bottom", Style: 1, Color: colorBorder}},
		})
		styles.headingByFormat[format] = registerStyle(excelize.Style{
			Font:      &excelize.Font{Family: fontFamily, Size: 11, Bold: true, Color: colorWhite},
			Fill:      newSolidFill(colorNavy),
			Alignment: alignment,
		})
	}
	return styles, errors.Join(errs...)
}

func newSolidFill(color string) excelize.Fill {
	return excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{color}}
}
