package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestDefaultCatalogueHasSixTypes(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)

	assert.Len(t, apitest.Decode[api.DocumentTypeList](resident.Get("/document-types")).Items, 6)
}
