package httpapi

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

func TestEveryErrorCodeHasStatus(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	for _, code := range spec.Components.Schemas["ErrorCode"].Value.Enum {
		require.Contains(t, statusByErrorCode, api.ErrorCode(code.(string)))
	}
}
