package httpapi

import (
	"compress/gzip"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5/middleware"
)

// These responses have tens of kilobytes. Most others fit in TCP's initial window uncompressed.
var compressedPaths = []string{"/startup", "/document-types", "/regions"}

func compressLargeResponses() func(http.Handler) http.Handler {
	return middleware.Maybe(middleware.Compress(gzip.BestSpeed, "application/json"), func(r *http.Request) bool {
		return slices.Contains(compressedPaths, r.URL.Path)
	})
}
