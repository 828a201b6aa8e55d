package locale_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/locale"
)

func TestEveryEnumValueHasAName(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	for schemaName, namedValues := range map[string][]string{
		"State":         listKeys(locale.StateNames),
		"Reason":        listKeys(locale.ReasonNames),
		"Fulfilment":    listKeys(locale.FulfilmentNames),
		"PaymentStatus": listKeys(locale.PaymentStatusNames),
	} {
		assert.ElementsMatch(t, spec.Components.Schemas[schemaName].Value.Enum, namedValues, schemaName)
	}
}

func TestEveryProfileFieldHasAName(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	expectedKeys := slices.Collect(maps.Keys(spec.Components.Schemas["Applicant"].Value.Properties))

	assert.ElementsMatch(t, expectedKeys, listKeys(locale.ProfileFieldNames))
}

func listKeys[Key ~string](names map[Key]api.LocalizedText) (keys []string) {
	for key := range names {
		keys = append(keys, string(key))
	}
	return keys
}
