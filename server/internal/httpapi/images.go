package httpapi

import (
	"bytes"
	"context"

	"cabas/api"
	"cabas/internal/catalogue"
)

func (h *Handler) GetImage(ctx context.Context, request api.GetImageRequestObject) (api.GetImageResponseObject, error) {
	data, err := catalogue.GetImage(h.getDB(ctx), request.ID, request.Size)
	return api.GetImage200ImageJpegResponse{
		Body:          bytes.NewReader(data),
		ContentLength: int64(len(data)),
		Headers:       api.GetImage200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, err
}
