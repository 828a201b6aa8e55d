package catalog

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"lontar/server/internal/normalize"
)

const (
	columnDistrictCode = "district_code"
	columnDistrictName = "district_name"
	columnVillageCode  = "village_code"
	columnVillageName  = "village_name"
	columnPostalCode   = "postal_code"
)

var (
	regionColumns = []string{columnDistrictCode, columnDistrictName, columnVillageCode, columnVillageName, columnPostalCode}
	// A spreadsheet in the Indonesian locale saves CSV with semicolons.
	regionDelimiters     = []rune{',', ';', '\t'}
	wordSeparatorRemover = strings.NewReplacer(" ", "", "_", "", "-", "")
	// encoding/csv does not accept the lone CR that "CSV (Macintosh)" writes.
	newlineNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// csvRecord is a record that has at least one value.
type csvRecord struct {
	lineNumber int
	cells      []string
}

// regionRow is one village, with its values by column name.
type regionRow struct {
	lineNumber int
	values     map[string]string
}

// readRegionRows returns the rows below the header. The delimiter is the one that yields a header.
func readRegionRows(file io.Reader) ([]regionRow, error) {
	content, err := io.ReadAll(transform.NewReader(file, unicode.BOMOverride(unicode.UTF8.NewDecoder())))
	if err != nil {
		return nil, fmt.Errorf("read regions: %w", err)
	}
	text := newlineNormalizer.Replace(norm.NFC.String(string(content)))
	for _, delimiter := range regionDelimiters {
		records, err := readRecords(text, delimiter)
		if err != nil {
			return nil, err
		}
		if headerIndex := slices.IndexFunc(records, isHeader); headerIndex >= 0 {
			return mapRecordsToRows(records[headerIndex], records[headerIndex+1:])
		}
	}
	return nil, fmt.Errorf("no header row: expected a CSV file with the columns %s", strings.Join(regionColumns, ", "))
}

func readRecords(text string, delimiter rune) ([]csvRecord, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// Without LazyQuotes, a quoted file is a syntax error under every delimiter but its own.
	reader.LazyQuotes = true

	var records []csvRecord
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if err != nil {
			return nil, err
		}
		for index, cell := range cells {
			cells[index] = normalize.CollapseWhitespace(cell)
		}
		if strings.Join(cells, "") != "" {
			lineNumber, _ := reader.FieldPos(0)
			records = append(records, csvRecord{lineNumber: lineNumber, cells: cells})
		}
	}
}

// isHeader requires two known columns, because a title row can equal one column's name.
func isHeader(record csvRecord) bool {
	knownColumnCount := 0
	for _, column := range regionColumns {
		if len(findColumnIndexes(record, column)) > 0 {
			knownColumnCount++
		}
	}
	return knownColumnCount >= 2
}

func findColumnIndexes(header csvRecord, column string) []int {
	var indexes []int
	for index, cell := range header.cells {
		if strings.EqualFold(wordSeparatorRemover.Replace(cell), wordSeparatorRemover.Replace(column)) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

func mapRecordsToRows(header csvRecord, records []csvRecord) ([]regionRow, error) {
	columnByIndex := map[int]string{}
	for _, column := range regionColumns {
		indexes := findColumnIndexes(header, column)
		if len(indexes) != 1 {
			return nil, fmt.Errorf("line %d: header has %d columns named %s, expected 1", header.lineNumber, len(indexes), column)
		}
		columnByIndex[indexes[0]] = column
	}
	if len(records) == 0 {
		return nil, fmt.Errorf("line %d: no village rows follow the header", header.lineNumber)
	}

	rows := make([]regionRow, len(records))
	for rowIndex, record := range records {
		rows[rowIndex] = regionRow{lineNumber: record.lineNumber, values: map[string]string{}}
		for cellIndex, cell := range record.cells {
			if column, ok := columnByIndex[cellIndex]; ok {
				rows[rowIndex].values[column] = cell
			}
		}
	}
	return rows, nil
}
