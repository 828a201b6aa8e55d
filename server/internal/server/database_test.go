package server_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lontar/server/internal/database"
	"lontar/server/internal/server"
	"lontar/server/testkit/testdb"
)

func TestConcurrentStartsOnEmptyDatabaseInstallDefaultsOnce(t *testing.T) {
	t.Parallel()
	const replicaCount, defaultTypeCount = 3, 6
	databaseURL := testdb.CreateEmptyDatabase(t)

	var group errgroup.Group
	databases := make([]*database.DB, replicaCount)
	for index := range databases {
		group.Go(func() (err error) {
			databases[index], err = server.OpenDatabase(t.Context(), databaseURL)
			return err
		})
	}
	require.NoError(t, group.Wait())
	for _, db := range databases {
		t.Cleanup(db.Pool.Close)
	}

	documentTypes, err := databases[0].ListDocumentTypes(t.Context())
	require.NoError(t, err)
	require.Len(t, documentTypes, defaultTypeCount)
}
