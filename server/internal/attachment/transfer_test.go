package attachment_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

// stalledTransfer is a PUT whose handler is blocked reading the body.
type stalledTransfer struct {
	conn    net.Conn
	reader  *bufio.Reader
	content []byte
	t       *testing.T
}

// startStalledTransfer returns after 100 Continue, which the server sends on its first read of the body.
func (s slot) startStalledTransfer(uploadURL string, content []byte) stalledTransfer {
	s.t.Helper()
	conn, err := net.Dial("tcp", s.server.HTTP.Listener.Addr().String())
	require.NoError(s.t, err)
	s.t.Cleanup(func() { conn.Close() })
	require.NoError(s.t, conn.SetDeadline(time.Now().Add(2*time.Minute)))
	_, err = fmt.Fprintf(conn, "PUT %s HTTP/1.1\r\nHost: localhost\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n", uploadURL, len(content))
	require.NoError(s.t, err)

	transfer := stalledTransfer{conn: conn, reader: bufio.NewReader(conn), content: content, t: s.t}
	require.Equal(s.t, http.StatusContinue, transfer.readStatus())
	return transfer
}

func (s stalledTransfer) sendBody() (status int) {
	s.t.Helper()
	_, err := s.conn.Write(s.content)
	require.NoError(s.t, err)
	return s.readStatus()
}

func (s stalledTransfer) readStatus() int {
	s.t.Helper()
	response, err := http.ReadResponse(s.reader, nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	return response.StatusCode
}

func TestStalledUploadsDoNotBlockQueue(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.server.NewApplicationInState(api.StateSubmitted)
	uploadURL := slot.createUpload().UploadURL

	for range 200 {
		slot.startStalledTransfer(uploadURL, apitest.NewJPEG("photo"))
	}

	require.Zero(t, slot.server.DB.Pool.Stat().AcquiredConns())
	require.Len(t, apitest.Decode[api.QueuePage](slot.Officer.Get("/queue")).Items, 1)
}

func TestPreviousFileStaysDuringTransfer(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.uploadFile(apitest.NewJPEG("previous"))

	slot.startStalledTransfer(slot.createUpload().UploadURL, apitest.NewJPEG("replacement"))

	require.Equal(t, apitest.NewJPEG("previous"), slot.downloadFile())
}

func TestDroppedConnectionMarksUploadFailed(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	transfer := slot.startStalledTransfer(slot.createUpload().UploadURL, newJPEGOfSize(100))
	_, err := transfer.conn.Write(transfer.content[:50])
	require.NoError(t, err)

	require.NoError(t, transfer.conn.Close())

	slot.server.WaitUntil(func(collect *assert.CollectT) {
		require.Len(collect, slot.listAttachments(api.AttachmentStatusFailed), 1)
	})
}

func TestTransferThatOutlastsItsURLIsStored(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	transfer := slot.startStalledTransfer(slot.createUpload().UploadURL, apitest.NewJPEG("photo"))

	slot.server.Clock.Advance(20 * time.Minute)
	slot.runCleanup()

	require.Equal(t, http.StatusOK, transfer.sendBody())
}

func TestTransferThatEndsAfterSubmitKeepsSubmittedFile(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	slot.UploadRequiredAttachments()
	submittedContent := slot.downloadFile()
	transfer := slot.startStalledTransfer(slot.createUpload().UploadURL, apitest.NewJPEG("late"))
	slot.Resident.Post(slot.GetPath("submit"), api.SubmitInput{ConsentAccepted: true}).RequireStatus(http.StatusOK)

	status := transfer.sendBody()

	require.Equal(t, http.StatusNotFound, status)
	require.Equal(t, submittedContent, slot.downloadFile())
}

func TestOverlappingTransferCannotOverwriteAcknowledgedFile(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploadURL := slot.createUpload().UploadURL
	slowTransfer := slot.startStalledTransfer(uploadURL, apitest.NewJPEG("slow"))
	slot.putFile(uploadURL, apitest.NewJPEG("acknowledged")).RequireStatus(http.StatusOK)

	status := slowTransfer.sendBody()

	require.Equal(t, http.StatusConflict, status)
	require.Equal(t, apitest.NewJPEG("acknowledged"), slot.downloadFile())
}

func TestConcurrentPutsToOneURLStoreExactlyOne(t *testing.T) {
	t.Parallel()
	slot := newSlot(t, api.StateDraft)
	uploadURL := slot.createUpload().UploadURL

	responses := apitest.SendConcurrently(10, func(index int) *apitest.Response {
		return slot.putFile(uploadURL, apitest.NewJPEG(strconv.Itoa(index)))
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, apitest.CountStatuses(responses))
	storedIndex := slices.IndexFunc(responses, func(response *apitest.Response) bool { return response.Status == http.StatusOK })
	require.Equal(t, apitest.NewJPEG(strconv.Itoa(storedIndex)), slot.downloadFile())
}
