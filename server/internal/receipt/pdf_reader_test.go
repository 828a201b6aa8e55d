package receipt_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/responses"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/qrcode"
	"github.com/stretchr/testify/require"
)

// PDFium runs as WebAssembly, so the tests read receipts with a real viewer and no external program.
var getPDFiumPool = sync.OnceValues(func() (pdfium.Pool, error) {
	return webassembly.Init(webassembly.Config{MaxTotal: 4, MaxIdle: 4, ReuseWorkers: true})
})

func visitPages(t *testing.T, content []byte, visitPage func(viewer pdfium.Pdfium, page requests.Page)) {
	t.Helper()
	pool, err := getPDFiumPool()
	require.NoError(t, err)
	viewer, err := pool.GetInstanceWithContext(t.Context())
	require.NoError(t, err)
	defer viewer.Close()

	opened, err := viewer.OpenDocument(&requests.OpenDocument{File: &content})
	require.NoError(t, err)
	pages, err := viewer.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	require.NoError(t, err)
	for index := range pages.PageCount {
		visitPage(viewer, requests.Page{ByIndex: &requests.PageByIndex{Document: opened.Document, Index: index}})
	}
}

// extractText returns the text of every page, with each run of white space as one space.
func extractText(t *testing.T, content []byte) string {
	t.Helper()
	var words []string
	visitPages(t, content, func(viewer pdfium.Pdfium, page requests.Page) {
		pageText, err := viewer.GetPageText(&requests.GetPageText{Page: page})
		require.NoError(t, err)
		words = append(words, strings.Fields(pageText.Text)...)
	})
	return strings.Join(words, " ")
}

// listTextBounds returns the bounds of each run of text, in points from the bottom left of its page.
func listTextBounds(t *testing.T, content []byte) []responses.CharPosition {
	t.Helper()
	var bounds []responses.CharPosition
	visitPages(t, content, func(viewer pdfium.Pdfium, page requests.Page) {
		pageText, err := viewer.GetPageTextStructured(&requests.GetPageTextStructured{Page: page, Mode: requests.GetPageTextStructuredModeRects})
		require.NoError(t, err)
		for _, textRun := range pageText.Rects {
			bounds = append(bounds, textRun.PointPosition)
		}
	})
	return bounds
}

// scanQRCodes rasterizes each page and returns the payloads that a scanner decodes.
func scanQRCodes(t *testing.T, content []byte) []string {
	t.Helper()
	var payloads []string
	visitPages(t, content, func(viewer pdfium.Pdfium, page requests.Page) {
		rendered, err := viewer.RenderPageInDPI(&requests.RenderPageInDPI{Page: page, DPI: 100})
		require.NoError(t, err)
		defer rendered.Cleanup()
		bitmap, err := gozxing.NewBinaryBitmapFromImage(rendered.Result.RenderedImage)
		require.NoError(t, err)
		hints := map[gozxing.DecodeHintType]any{gozxing.DecodeHintType_TRY_HARDER: true}
		if result, err := qrcode.NewQRCodeReader().Decode(bitmap, hints); err == nil {
			payloads = append(payloads, result.GetText())
		}
	})
	return payloads
}
