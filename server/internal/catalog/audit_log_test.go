package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/testkit/apitest"
)

func TestUpdateOfficeLogsTheActor(t *testing.T) {
	t.Parallel()
	var logs apitest.LogRecorder
	admin := newAdmin(t, apitest.WithLogRecorder(&logs))

	updateOffice(admin, newOfficeInput())

	assert.Equal(t, []map[string]any{{"actorUid": admin.Actor.UID.String()}}, logs.FindRecords(t, "office updated"))
}

func TestCreateTypeLogsTheActor(t *testing.T) {
	t.Parallel()
	var logs apitest.LogRecorder
	admin := newAdmin(t, apitest.WithLogRecorder(&logs))

	created := createDocumentType(admin, newTypeInput())

	assert.Equal(t, []map[string]any{{
		"actorUid": admin.Actor.UID.String(), "typeId": created.ID.String(), "fee": 0.0, "active": true,
	}}, logs.FindRecords(t, "document type created"))
}

func TestUpdateTypeLogsTheActorAndTheRevision(t *testing.T) {
	t.Parallel()
	var logs apitest.LogRecorder
	admin := newAdmin(t, apitest.WithLogRecorder(&logs))

	updated := saveFirstTypeWithFee(admin, 0)

	assert.Equal(t, []map[string]any{{
		"actorUid": admin.Actor.UID.String(), "typeId": updated.ID.String(), "revision": 2.0, "active": true,
	}}, logs.FindRecords(t, "document type updated"))
}

func TestFeeChangeLogsTheActorAndBothAmounts(t *testing.T) {
	t.Parallel()
	var logs apitest.LogRecorder
	admin := newAdmin(t, apitest.WithLogRecorder(&logs))

	updated := saveFirstTypeWithFee(admin, 25_000)

	assert.Equal(t, []map[string]any{{
		"actorUid": admin.Actor.UID.String(), "typeId": updated.ID.String(), "previousFee": 0.0, "fee": 25_000.0,
	}}, logs.FindRecords(t, "fee changed"))
}

func TestUnchangedFeeLogsNoFeeChange(t *testing.T) {
	t.Parallel()
	var logs apitest.LogRecorder

	saveFirstTypeWithFee(newAdmin(t, apitest.WithLogRecorder(&logs)), 0)

	assert.Empty(t, logs.FindRecords(t, "fee changed"))
}

func saveFirstTypeWithFee(admin *apitest.Client, fee int) api.DocumentType {
	documentType := listDocumentTypes(admin)[0]
	input := catalog.ConvertToInput(documentType)
	input.Fee = fee
	return apitest.Decode[api.DocumentType](admin.Put(getTypePath(documentType), input))
}
