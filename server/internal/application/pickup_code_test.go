package application

import (
	"testing"

	"github.com/stretchr/testify/require"
)

const expectedPickupCodePattern = `^[2-9A-HJ-NP-Z]{8}$`

func TestGeneratedPickupCodeHasEightUnambiguousCharacters(t *testing.T) {
	t.Parallel()
	for range 1000 {
		require.Regexp(t, expectedPickupCodePattern, generatePickupCode())
	}
}

func FuzzParsedPickupCodeIsCanonical(f *testing.F) {
	for _, input := range []string{"7KQ4M9XD", " 7kq4-m9xd\n", "LONTAR:PICKUP:7KQ4M9XD", "LONTAR:PICKUP:", "7KQ4M9X0", "7KQ4M9\xff", ""} {
		f.Add(input)
	}

	f.Fuzz(func(t *testing.T, input string) {
		code, isValid := parsePickupCode(input)
		if !isValid {
			require.Empty(t, code)
			return
		}
		require.Regexp(t, expectedPickupCodePattern, code)
		scannedCode, _ := parsePickupCode(PickupQRPrefix + code)
		require.Equal(t, code, scannedCode)
	})
}
