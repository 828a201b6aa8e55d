package identifier_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/identifier"
	"lontar/server/internal/problem"
)

func TestNormalizeReturnsCanonicalForm(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		" Siti.Rahayu@Example.COM\n":    "siti.rahayu@example.com",
		"siti+ktp@mail.example.com":     "siti+ktp@mail.example.com",
		"0812-3456-7890":                "+6281234567890",
		"6281234567890":                 "+6281234567890",
		"+62 812 3456 7890":             "+6281234567890",
		"+62 0812.3456.7890":            "+6281234567890",
		" (0812) 34567890 ":             "+6281234567890",
		"81234567890":                   "+6281234567890",
		"\u202a+62 812‑3456‑7890\u202c": "+6281234567890",
	} {
		normalized, err := identifier.Normalize(input)

		require.NoError(t, err, input)
		require.Equal(t, expected, normalized, input)
	}
}

func TestNormalizeRefusesMalformedInput(t *testing.T) {
	t.Parallel()
	for _, input := range []string{
		"", "siti", "0812", "siti@", "@example.com", "siti@example", "siti rahayu@example.com",
		"0812345siti", "siti081234567890", `"siti rahayu"@example.com`,
		"Siti <siti@example.com>", "siti@example.com, budi@example.com", "siti\x00@example.com",
		"siti@example.com\r\nBcc: budi@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := identifier.Normalize(input)

		require.True(t, problem.HasCode(err, api.ErrorCodeValidationFailed), "input %q", input)
	}
}

func TestNormalizeRefusesLandlineAndForeignNumbers(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"(0274) 868405", "+60 12-345 6789"} {
		_, err := identifier.Normalize(input)

		require.True(t, problem.HasCode(err, api.ErrorCodeValidationFailed), "input %q", input)
	}
}

func TestNormalizePhoneNumberAcceptsLandlineAndForeignNumbers(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"(0274) 868405":   "+62274868405",
		"+60 12-345 6789": "+60123456789",
	} {
		normalized, isValid := identifier.NormalizePhoneNumber(input)

		require.True(t, isValid, input)
		require.Equal(t, expected, normalized)
	}
}
