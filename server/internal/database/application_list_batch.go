package database

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// ApplicationList holds the results of ListApplicationsOfOwner and CountApplicationsOfOwner.
type ApplicationList struct {
	Entries     []ListApplicationsOfOwnerRow
	StateCounts []CountApplicationsOfOwnerRow
}

// GetApplicationList sends both queries in one round trip. sqlc generates batches of one query only.
func (db *DB) GetApplicationList(ctx context.Context, params ListApplicationsOfOwnerParams) (ApplicationList, error) {
	var list ApplicationList
	batch := &pgx.Batch{}
	batch.Queue(listApplicationsOfOwner,
		params.UID, params.States, params.AfterIsUnfinished, params.AfterCreatedAt, params.AfterID, params.RowLimit,
	).Query(collectRowsInto(&list.Entries))
	batch.Queue(countApplicationsOfOwner, params.UID).Query(collectRowsInto(&list.StateCounts))
	err := db.Pool.SendBatch(ctx, batch).Close()
	return list, err
}

func collectRowsInto[Row any](target *[]Row) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*target, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		return err
	}
}
