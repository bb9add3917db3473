// Package fakebank is a local HTTP stand-in for a Redsys terminal. It shares no code with internal/redsys,
// so it verifies that package's signatures, but it was written from the same reading of the protocol.
package fakebank

import (
	"encoding/json"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"
)

// The values of Ds_Response that the bank gives by itself.
const (
	CodeApproved   = "0000"
	CodeDeclined   = "0116"
	CodeRefunded   = "0900"
	codeAwaitsCard = "9998"
)

// The values of Ds_TransactionType.
const (
	TypeCharge = "0"
	TypeRefund = "3"
)

// Terminal is the merchant's account at the bank.
type Terminal struct {
	MerchantCode string `mapstructure:"REDSYS_MERCHANT_CODE" validate:"required"`
	Number       string `mapstructure:"REDSYS_TERMINAL" validate:"required"`
	SecretKey    string `mapstructure:"REDSYS_SECRET_KEY" validate:"base64,len=32"`
}

// Operation is one charge or refund.
type Operation struct {
	Order        string `json:"order"`
	Type         string `json:"type"`
	AmountCents  int    `json:"amountCents"`
	ResponseCode string `json:"responseCode"`

	request merchantRequest
}

// Bank keeps its operations in memory.
type Bank struct {
	Terminal Terminal
	// DropsNotifications makes the bank decide a charge without telling the merchant.
	DropsNotifications atomic.Bool
	// DropsRefundResponses makes the bank answer 504 after it has made a refund.
	DropsRefundResponses atomic.Bool

	mutex      sync.Mutex
	operations []Operation
}

// NewHandler returns the bank's routes.
func (b *Bank) NewHandler() http.Handler {
	router := http.NewServeMux()
	router.HandleFunc("POST /sis/realizarPago", b.startCharge)
	router.HandleFunc("POST /sis/decision", b.decideCharge)
	router.HandleFunc("POST /sis/rest/trataPeticionREST", b.refundCharge)
	router.HandleFunc("POST /apl02/services/SerClsWSConsulta", b.answerQuery)
	router.HandleFunc("GET /healthz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusNoContent) })
	router.HandleFunc("GET /operations", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, map[string]any{"items": b.ListOperations()})
	})
	return router
}

// ListOperations returns every operation, oldest first.
func (b *Bank) ListOperations() []Operation {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return append([]Operation{}, b.operations...)
}

// SumCents returns the total of the operations that ended with responseCode.
func (b *Bank) SumCents(responseCode string) int {
	totalCents := 0
	for _, operation := range b.ListOperations() {
		if operation.ResponseCode == responseCode {
			totalCents += operation.AmountCents
		}
	}
	return totalCents
}

// BuildResult returns the parameters with which the bank reports an operation.
func (b *Bank) BuildResult(operation Operation) map[string]string {
	return map[string]string{
		"Ds_MerchantCode": b.Terminal.MerchantCode, "Ds_Terminal": b.Terminal.Number, "Ds_Order": operation.Order,
		"Ds_TransactionType": operation.Type, "Ds_Amount": strconv.Itoa(operation.AmountCents), "Ds_Currency": "978",
		"Ds_Response": operation.ResponseCode,
	}
}

// findCharge returns nil for an unknown order. The caller holds the mutex.
func (b *Bank) findCharge(order string) *Operation {
	index := slices.IndexFunc(b.operations, func(operation Operation) bool { return operation.Order == order })
	if index < 0 {
		return nil
	}
	return &b.operations[index]
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(body)
}
