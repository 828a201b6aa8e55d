package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/testkit/apitest"
	"lontar/server/testkit/testdb"
)

const (
	regionsHeader = "district_code,district_name,village_code,village_name,postal_code\n"
	regionsBody   = "34.04.02,Godean,34.04.02.2001,Sidorejo,55264\n" +
		"34.04.08,Berbah,34.04.08.2001,Sendang Tirto,55573\n" +
		"34.04.02,Godean,34.04.02.2002,Sidoluhur,55264\n"
	regionsCSV = regionsHeader + regionsBody
)

var expectedDistricts = []api.District{
	{Code: "34.04.08", Name: "Berbah", Villages: []api.Village{
		{Code: "34.04.08.2001", Name: "Sendang Tirto", PostalCode: "55573"},
	}},
	{Code: "34.04.02", Name: "Godean", Villages: []api.Village{
		{Code: "34.04.02.2002", Name: "Sidoluhur", PostalCode: "55264"},
		{Code: "34.04.02.2001", Name: "Sidorejo", PostalCode: "55264"},
	}},
}

func TestImportReplacesTheRegionsAndListsThemByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.NoError(t, importRegions(t, server, regionsCSV))

	assert.Equal(t, expectedDistricts, listDistricts(server))
}

func TestImportReturnsTheRegionCounts(t *testing.T) {
	t.Parallel()

	counts, err := apitest.NewServer(t).Catalog.ImportRegions(t.Context(), strings.NewReader(regionsCSV))

	require.NoError(t, err)
	assert.Equal(t, catalog.RegionCounts{DistrictCount: 2, VillageCount: 3}, counts)
}

func TestConcurrentImportsOfOneFileStoreItOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return importRegions(t, server, regionsCSV) })
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, expectedDistricts, listDistricts(server))
}

func TestRefusedImportKeepsThePreviousRegions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousDistricts := listDistricts(server)

	require.Error(t, importRegions(t, server, regionsCSV+"34.04.02,Godean\n"))

	assert.Equal(t, previousDistricts, listDistricts(server))
}

func TestRegionsAreAnEmptyListBeforeTheFirstImport(t *testing.T) {
	t.Parallel()
	service := &catalog.Service{DB: testdb.Open(t)}

	districts, err := service.ListRegions(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []api.District{}, districts.Items)
}

func TestHasVillageMatchesOnlyWithinItsDistrict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for districtName, expected := range map[string]bool{"Depok": true, "Gamping": false, "Unknown": false} {
		exists, err := server.Catalog.HasVillage(t.Context(), districtName, "Caturtunggal")

		require.NoError(t, err)
		assert.Equal(t, expected, exists, districtName)
	}
}

func importRegions(t *testing.T, server *apitest.Server, content string) error {
	_, err := server.Catalog.ImportRegions(t.Context(), strings.NewReader(content))
	return err
}

func listDistricts(server *apitest.Server) []api.District {
	return apitest.Decode[api.DistrictList](server.NewUser(api.RoleResident).Get("/regions")).Items
}
