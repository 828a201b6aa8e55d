package attachment_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/testkit/apitest"
)

func TestFileAtSizeLimitIsStored(t *testing.T) {
	t.Parallel()
	slot := newDraftSlot(t)
	content := apitest.NewJPEG(strings.Repeat("x", maxFileBytes))[:maxFileBytes]

	uploaded := slot.resident.UploadFile(slot.applicationID, slot.kind, content)

	require.Equal(t, content, slot.resident.DownloadAttachment(uploaded.ID))
}
