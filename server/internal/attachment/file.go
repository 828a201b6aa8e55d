package attachment

import (
	"errors"
	"io"
	"mime"
	"net/http"
	"slices"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

const (
	maxFileBytes = 5 << 20
	// fileRuleDetail is the sentence that the app also shows for a refused file.
	fileRuleDetail = "File must be JPEG, PNG or PDF under 5 MB"
)

var allowedMediaTypes = []string{"image/jpeg", "image/png", "application/pdf"}

// receivedFile is the validated body of an upload.
type receivedFile struct {
	// mediaType is detected from content, never taken from the client.
	mediaType string
	content   []byte
}

// readFile reads at most one byte more than maxFileBytes from body, and validates the result.
func readFile(body io.Reader, memory *reservation) (receivedFile, error) {
	content, err := io.ReadAll(io.TeeReader(io.LimitReader(body, maxFileBytes+1), memory))
	if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		return receivedFile{}, err
	}
	if err != nil {
		return receivedFile{}, problem.New(api.ErrorCodeBadRequest, "request body was interrupted after %d bytes", len(content))
	}
	mediaType, err := validateFile(http.DetectContentType(content), len(content))
	if err != nil {
		return receivedFile{}, err
	}
	return receivedFile{mediaType: mediaType, content: content}, nil
}

// validateFile returns contentType in lower case and without parameters.
func validateFile(contentType string, sizeBytes int) (mediaType string, err error) {
	if sizeBytes > maxFileBytes {
		return "", problem.New(api.ErrorCodeFileTooLarge, fileRuleDetail).WithParam("limit", maxFileBytes)
	}
	mediaType, _, err = mime.ParseMediaType(contentType)
	if err != nil || !slices.Contains(allowedMediaTypes, mediaType) {
		return "", problem.New(api.ErrorCodeUnsupportedFileType, fileRuleDetail)
	}
	return mediaType, nil
}
