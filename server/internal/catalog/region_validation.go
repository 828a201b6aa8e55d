package catalog

import (
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"
)

// maxVillageCount is well above any regency's, and bounds the pairwise comparison of rows.
const maxVillageCount = 2000

type valueFormat struct {
	pattern     *regexp.Regexp
	description string
}

var (
	regionCodeFormat = valueFormat{
		pattern:     regexp.MustCompile(`^\d+(\.\d+)*$`),
		description: "digits with optional dots; format the column as text so that the spreadsheet does not convert it",
	}
	// The length limit also catches an unclosed quote, which absorbs the following lines.
	regionNameFormat = valueFormat{
		pattern:     regexp.MustCompile(`^[^"\p{Cc}]{1,100}$`),
		description: "at most 100 characters, without double quotes or control characters",
	}
	formatByColumn = map[string]valueFormat{
		columnDistrictCode: regionCodeFormat,
		columnDistrictName: regionNameFormat,
		columnVillageCode:  regionCodeFormat,
		columnVillageName:  regionNameFormat,
		columnPostalCode:   {pattern: regexp.MustCompile(`^\d{5}$`), description: "5 digits"},
	}
)

// validateRegionRows returns an error that names the first faulty line.
func validateRegionRows(rows []regionRow) error {
	if len(rows) > maxVillageCount {
		return fmt.Errorf("file has %d villages, expected those of one regency (at most %d)", len(rows), maxVillageCount)
	}
	for index, row := range rows {
		if err := validateRegionValues(row); err != nil {
			return fmt.Errorf("line %d: %w", row.lineNumber, err)
		}
		for _, earlierRow := range rows[:index] {
			if err := validateRegionPair(row, earlierRow); err != nil {
				return fmt.Errorf("line %d: %w on line %d", row.lineNumber, err, earlierRow.lineNumber)
			}
		}
	}
	return nil
}

func validateRegionValues(row regionRow) error {
	for _, column := range regionColumns {
		value, format := row.values[column], formatByColumn[column]
		switch {
		case value == "":
			return fmt.Errorf("%s is empty", column)
		case strings.ContainsRune(value, utf8.RuneError):
			return fmt.Errorf("%s %.60q is not valid UTF-8; save the file as CSV UTF-8", column, value)
		case !format.pattern.MatchString(value):
			return fmt.Errorf("%s is %.60q, expected %s", column, value, format.description)
		}
	}
	return nil
}

// validateRegionPair requires names to be as unique as codes, because profiles store the names.
func validateRegionPair(row, earlierRow regionRow) error {
	isSame := func(column string) bool { return strings.EqualFold(row.values[column], earlierRow.values[column]) }
	describe := func(row regionRow, column string) string { return fmt.Sprintf("%s %q", column, row.values[column]) }

	switch {
	case isSame(columnVillageCode):
		return fmt.Errorf("%s is also", describe(row, columnVillageCode))
	case isSame(columnDistrictCode) && isSame(columnVillageName):
		return fmt.Errorf("%s of this district is also", describe(row, columnVillageName))
	case isSame(columnDistrictCode) && row.values[columnDistrictName] != earlierRow.values[columnDistrictName]:
		return fmt.Errorf("%s has %s", describe(row, columnDistrictCode), describe(earlierRow, columnDistrictName))
	case isSame(columnDistrictName) && !isSame(columnDistrictCode):
		return fmt.Errorf("%s has %s", describe(row, columnDistrictName), describe(earlierRow, columnDistrictCode))
	}
	return nil
}
