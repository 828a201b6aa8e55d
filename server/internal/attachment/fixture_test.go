package attachment_test

import (
	"testing"

	"github.com/google/uuid"

	"lontar/server/testkit/apitest"
)

const maxFileBytes = 5_242_880

// slot is the first required attachment of a resident's application.
type slot struct {
	server        *apitest.Server
	resident      *apitest.Client
	applicationID uuid.UUID
	kind          string
}

func newDraftSlot(t *testing.T, options ...apitest.Option) slot {
	t.Helper()
	server := apitest.NewServer(t, options...)
	resident := server.NewResident()
	draft := resident.CreateDraft()
	return slot{server, resident, draft.ID, draft.DocumentType.RequiredAttachments[0].Kind}
}
