package httpapi

import (
	"bytes"
	"context"
	"mime"

	"cabas/api"
	"cabas/internal/receipt"
)

func (h *Handler) GetOrderReceipt(ctx context.Context, request api.GetOrderReceiptRequestObject) (api.GetOrderReceiptResponseObject, error) {
	file, err := receipt.Create(h.getDB(ctx), getCaller(ctx).AccountID, request.ID, getLanguage(ctx))
	return api.GetOrderReceipt200ApplicationPdfResponse{
		Body:          bytes.NewReader(file.Content),
		ContentLength: int64(len(file.Content)),
		Headers: api.GetOrderReceipt200ResponseHeaders{
			ContentDisposition: mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}),
			CacheControl:       "no-store",
		},
	}, err
}
