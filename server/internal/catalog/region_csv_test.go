package catalog_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"lontar/server/testkit/apitest"
)

func TestImportReadsCSVAsSpreadsheetsSaveIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	semicolonCSV := strings.ReplaceAll(regionsCSV, ",", ";")
	utf16CSV, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(regionsCSV)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"semicolons":        semicolonCSV,
		"tabs":              strings.ReplaceAll(regionsCSV, ",", "\t"),
		"byte order mark":   "\uFEFF" + regionsCSV,
		"UTF-16":            utf16CSV,
		"CRLF":              strings.ReplaceAll(regionsCSV, "\n", "\r\n"),
		"CR":                strings.ReplaceAll(regionsCSV, "\n", "\r"),
		"no final newline":  strings.TrimSpace(regionsCSV),
		"header spelling":   "District Code,DISTRICT_NAME,villageCode,village-name,Postal code\n" + regionsBody,
		"empty rows":        "\n" + regionsHeader + ",,,,\n\n" + regionsBody + " , ,,,\n",
		"title rows":        "Daftar desa, Kabupaten Contoh;;;;\n;;;;\n" + semicolonCSV,
		"separator hint":    "sep=;\n" + semicolonCSV,
		"quoted cells":      regexp.MustCompile(`[^;\n]+`).ReplaceAllString(semicolonCSV, `"$0"`),
		"extra white space": strings.NewReplacer(",", " , ", " ", "\u00A0 ").Replace(regionsCSV),
		"extra column":      strings.ReplaceAll(regionsCSV, "\n", ",catatan\n"),
		"reordered columns": regexp.MustCompile(`(?m)^(.+),(.+)$`).ReplaceAllString(regionsCSV, "$2,$1"),
	} {
		require.NoError(t, importRegions(t, server, content), name)

		assert.Equal(t, expectedDistricts, listDistricts(server), name)
	}
}

func TestImportErrorDescribesAnInvalidHeader(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, testCase := range []struct{ content, expectedMessage string }{
		{"", "no header row"},
		{regionsBody, "no header row"},
		{"Daftar desa\n" + regionsHeader, "line 2: no village rows follow the header"},
		{strings.Replace(regionsCSV, "postal_code", "zip", 1), "line 1: header has 0 columns named postal_code"},
		{"village_name," + regionsCSV, "line 1: header has 2 columns named village_name"},
	} {
		assert.ErrorContains(t, importRegions(t, server, testCase.content), testCase.expectedMessage)
	}
}

func TestImportErrorNamesTheLineAndCauseOfAnInvalidRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for row, expectedCause := range map[string]string{
		"34.04.02,Godean,34.04.02.2003,,55264":            `village_name is empty`,
		"34.04.02,Godean,34.04.02.2003,Sidomulyo":         `postal_code is empty`,
		"34.04.02,Godean,34.04.02.2003,Sidomulyo,5526":    `postal_code is "5526", expected 5 digits`,
		"34.04.02,Godean,3.40402E+09,Sidomulyo,55264":     `village_code is "3.40402E+09", expected digits`,
		"34.04.02,Godean,34.04.02.2003,Sidomoy\xe9,55264": `village_name "Sidomoy` + "\uFFFD" + `" is not valid UTF-8`,
		`34.04.02,Godean,34.04.02.2003,Sidomulyo",55264`:  `village_name is "Sidomulyo\"", expected at most 100 characters, without`,
		"34.04.02,Godean,34.04.02.2001,Sidomulyo,55264":   `village_code "34.04.02.2001" is also on line 2`,
		"34.04.02,Godean,34.04.02.2003,SIDOLUHUR,55264":   `village_name "SIDOLUHUR" of this district is also on line 4`,
		"34.04.02,Goden,34.04.02.2003,Sidomulyo,55264":    `district_code "34.04.02" has district_name "Godean" on line 2`,
		"34.04.03,Godean,34.04.03.2001,Sidomulyo,55264":   `district_name "Godean" has district_code "34.04.02" on line 2`,
	} {
		assert.ErrorContains(t, importRegions(t, server, regionsCSV+"\n"+row), "line 6: "+expectedCause)
	}
}

func TestImportRefusesMoreThan2000Villages(t *testing.T) {
	t.Parallel()

	err := importRegions(t, apitest.NewServer(t), regionsHeader+strings.Repeat(regionsBody, 667))

	assert.ErrorContains(t, err, "file has 2001 villages")
}

func TestImportComposesAccentedLetters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.NoError(t, importRegions(t, server, strings.Replace(regionsCSV, "Berbah", "Be\u0301rbah", 1)))

	assert.Equal(t, "B\u00E9rbah", listDistricts(server)[0].Name)
}
