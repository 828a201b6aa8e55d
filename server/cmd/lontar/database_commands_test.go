package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/testkit/testdb"
)

const regionsHeader = "district_code,district_name,village_code,village_name,postal_code\n"

// createEmptyDatabase returns an environment in which DATABASE_URL is the only variable.
func createEmptyDatabase(t *testing.T) (environ []string, db *database.DB) {
	databaseURL := testdb.CreateEmptyDatabase(t)
	db, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(db.Pool.Close)
	return []string{"DATABASE_URL=" + databaseURL}, db
}

func TestMigrateRequiresOnlyDatabaseURL(t *testing.T) {
	t.Parallel()
	result := runLontar(t, nil, "migrate")

	require.Equal(t, commandResult{exitCode: exitFailure, stderr: "lontar migrate: DATABASE_URL is not set\n"}, result)
}

func TestMigrateInstallsDefaultCatalogue(t *testing.T) {
	t.Parallel()
	environ, db := createEmptyDatabase(t)

	require.Zero(t, runLontar(t, environ, "migrate").exitCode)

	documentTypes, err := db.ListDocumentTypes(t.Context())
	require.NoError(t, err)
	require.NotEmpty(t, documentTypes)
}

func TestCreateAdminCreatesTheOnlyStaffAccount(t *testing.T) {
	t.Parallel()
	environ, db := createEmptyDatabase(t)

	result := runLontar(t, environ, "create-admin", " Budi@Example.com", "Budi Santoso")

	require.Equal(t, "Created administrator Budi Santoso, who signs in as budi@example.com.\n", result.stdout)
	staff, err := db.ListStaff(t.Context())
	require.NoError(t, err)
	require.Len(t, staff, 1)
	require.Equal(t, api.RoleAdmin, staff[0].Role)
}

func TestCreateAdminWithSwappedArgumentsNamesIdentifier(t *testing.T) {
	t.Parallel()
	result := runLontar(t, nil, "create-admin", "Budi Santoso", "budi@example.com")

	result.requireFailure(t, `IDENTIFIER "Budi Santoso" is not an email address or an Indonesian mobile number`)
}

func TestImportRegionsStoresVillages(t *testing.T) {
	t.Parallel()
	environ, db := createEmptyDatabase(t)
	path := writeTemporaryFile(t, []byte(regionsHeader+"34.04.07,Depok,34.04.07.2001,Caturtunggal,55281\n"))

	require.Zero(t, runLontar(t, environ, "import-regions", path).exitCode)

	hasVillage, err := db.HasVillage(t.Context(), database.HasVillageParams{DistrictName: "Depok", Name: "Caturtunggal"})
	require.NoError(t, err)
	require.True(t, hasVillage)
}

func TestImportRegionsNamesFileAndInvalidLine(t *testing.T) {
	t.Parallel()
	environ := []string{"DATABASE_URL=" + testdb.AcquireDatabase(t)}
	path := writeTemporaryFile(t, []byte(regionsHeader+"34.04.07,Depok,34.04.07.2001,,55281\n"))

	runLontar(t, environ, "import-regions", path).requireFailure(t, path+": line 2")
}

func TestImportRegionsNamesMissingFile(t *testing.T) {
	t.Parallel()
	runLontar(t, nil, "import-regions", "missing.csv").requireFailure(t, "open missing.csv")
}
