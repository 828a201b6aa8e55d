package live

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
)

func TestOnlyReadableChangeAfterCursorCounts(t *testing.T) {
	t.Parallel()
	resident := auth.Actor{UID: uuid.New(), Role: api.RoleResident}
	officer := auth.Actor{UID: uuid.New(), Role: api.RoleOfficer}
	for name, testCase := range map[string]struct {
		actor               auth.Actor
		change              application.Change
		expectedIsUnchanged bool
	}{
		"resident and own application":     {resident, application.Change{OwnerUID: &resident.UID}, false},
		"resident and another application": {resident, application.Change{OwnerUID: new(uuid.New()), IsVisibleToStaff: true}, true},
		"resident and lease":               {resident, application.Change{IsVisibleToStaff: true}, true},
		"officer and lease":                {officer, application.Change{IsVisibleToStaff: true}, false},
		"officer and draft":                {officer, application.Change{OwnerUID: &resident.UID}, true},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			log := newChangeLog()
			cursor := log.getCursor()

			log.appendChange(testCase.change)

			require.Equal(t, testCase.expectedIsUnchanged, log.isUnchangedSince(cursor, testCase.actor))
		})
	}
}

func TestChangeBeforeCursorDoesNotCount(t *testing.T) {
	t.Parallel()
	log := newChangeLog()

	log.appendChange(application.Change{IsVisibleToStaff: true})

	require.True(t, log.isUnchangedSince(log.getCursor(), auth.Actor{Role: api.RoleOfficer}))
}

func TestOverwrittenChangeStillCounts(t *testing.T) {
	t.Parallel()
	log := newChangeLog()
	cursor := log.getCursor()
	log.appendChange(application.Change{IsVisibleToStaff: true})

	for range changeLogCapacity {
		log.appendChange(application.Change{})
	}

	require.False(t, log.isUnchangedSince(cursor, auth.Actor{Role: api.RoleOfficer}))
}

func TestUnknownCursorCountsAsChanged(t *testing.T) {
	t.Parallel()
	log := newChangeLog()
	for name, cursor := range map[string]string{
		"empty":          "",
		"no prefix":      "0",
		"another log":    newChangeLog().getCursor(),
		"negative index": log.cursorPrefix + "-1",
		"future index":   log.cursorPrefix + "18446744073709551615",
	} {
		require.False(t, log.isUnchangedSince(cursor, auth.Actor{Role: api.RoleOfficer}), name)
	}
}
