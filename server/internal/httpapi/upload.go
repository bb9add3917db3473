package httpapi

import (
	"io"
	"mime/multipart"

	"cabas/internal/apperror"
)

// readUploadedFile returns the content of a multipart body's first part, which must be named "file".
func readUploadedFile(body *multipart.Reader, maxMegabytes int) ([]byte, error) {
	part, err := body.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, apperror.InvalidField("file", "required")
	}
	maxBytes := maxMegabytes << 20
	data, err := io.ReadAll(io.LimitReader(part, int64(maxBytes)+1))
	if err != nil {
		return nil, errMalformedRequest
	}
	if len(data) > maxBytes {
		return nil, newTooLargeError(maxMegabytes)
	}
	return data, nil
}
