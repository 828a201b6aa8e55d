package report_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestStatusIncludesTheOffice(t *testing.T) {
	t.Parallel()
	admin := apitest.NewServer(t).NewUser(api.RoleAdmin)

	assert.Equal(t, apitest.Decode[api.Office](admin.Get("/office")), getOfficeStatus(admin).Office)
}

func TestStatusCountsStaffAndNoResident(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewUser(api.RoleAdmin)
	server.NewUser(api.RoleOfficer)
	server.NewUser(api.RoleResident)

	assert.Equal(t, 2, getOfficeStatus(admin).StaffCount)
}

func TestStatusCountsImportedVillages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, err := server.Catalog.ImportRegions(t.Context(), strings.NewReader(
		"district_code,district_name,village_code,village_name,postal_code\n34.04.07,Depok,34.04.07.2001,Caturtunggal,55281"))
	require.NoError(t, err)

	assert.Equal(t, 1, getOfficeStatus(server.NewUser(api.RoleAdmin)).VillageCount)
}

func TestStatusCountsRefundsDue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateAwaitingPayment).CreateRefundDue()

	assert.Equal(t, 1, getOfficeStatus(server.NewUser(api.RoleAdmin)).RefundDueCount)
}

func getOfficeStatus(admin *apitest.Client) api.OfficeStatus {
	return apitest.Decode[api.OfficeStatus](admin.Get("/office/status"))
}
