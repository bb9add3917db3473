package returns

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
	"cabas/internal/licence"
	"cabas/internal/notification"
	"cabas/internal/order"
	"cabas/internal/realtime"
)

// Both alerts have a return request as their subject.
const (
	AlertAwaitingAdmin alert.Kind = "return_awaiting_admin"
	AlertOverdue       alert.Kind = "return_overdue"
)

// previousStatuses lists, for each status, the stored statuses from which a request may reach it.
var previousStatuses = map[api.ReturnStatus][]api.ReturnStatus{
	api.ReturnStatusApproved:  {api.ReturnStatusRequested},
	api.ReturnStatusReceived:  {api.ReturnStatusRequested, api.ReturnStatusApproved},
	api.ReturnStatusRefunded:  {api.ReturnStatusReceived},
	api.ReturnStatusExchanged: {api.ReturnStatusReceived},
	api.ReturnStatusRejected:  {api.ReturnStatusRequested, api.ReturnStatusApproved, api.ReturnStatusReceived},
	api.ReturnStatusWithdrawn: {api.ReturnStatusRequested, api.ReturnStatusApproved},
}

var errStatusChanged = apperror.Conflict("return_status_changed")

// lockedRequest is a return request whose order and row the transaction has locked.
type lockedRequest struct {
	ID         uuid.UUID
	Number     string
	SchoolID   uuid.UUID
	SchoolName string
	Qty        int
	Kind       api.ReturnKind
	NewVariant string
	Handler    api.ReturnHandler
	Status     api.ReturnStatus

	order order.Locked
	claim fulfilment.Claim
}

func lockRequest(tx *gorm.DB, requestID uuid.UUID) (*lockedRequest, error) {
	lineID, err := database.ScanOne[uuid.UUID](tx.Raw(`SELECT order_line_id FROM return_requests WHERE id = ?`, requestID))
	if err != nil {
		return nil, err
	}
	locked, line, err := fulfilment.LockLine(tx, lineID)
	if err != nil {
		return nil, err
	}
	request, err := database.ScanOne[lockedRequest](tx.Raw(`
		SELECT requests.*, schools.name AS school_name
		FROM return_requests requests JOIN schools ON schools.id = requests.school_id
		WHERE requests.id = ? FOR NO KEY UPDATE OF requests`, requestID))
	if err != nil {
		return nil, err
	}
	request.order, request.claim = locked, fulfilment.Claim{Line: line, Qty: request.Qty}
	request.claim.Licences, err = licence.LockHeldUnits(tx, requestID)
	return &request, err
}

// changeRequest runs change on a locked request. Inside a caller's transaction, it commits with that one.
func changeRequest(db *gorm.DB, requestID uuid.UUID, change func(*gorm.DB, *lockedRequest) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		request, err := lockRequest(tx, requestID)
		if err != nil {
			return err
		}
		return change(tx, request)
	})
}

// moveTo applies a legal change of status, which ends every wait for the previous status.
func (request *lockedRequest) moveTo(tx *gorm.DB, actor order.Actor, status api.ReturnStatus, reply string) error {
	if !slices.Contains(previousStatuses[status], request.Status) {
		return errStatusChanged
	}
	request.Status = status
	err := tx.Exec(`
		UPDATE return_requests SET status = @status, reply = nullif(@reply, ''), overdue_at = NULL,
			approved_at = CASE WHEN @status = 'approved' THEN @now ELSE approved_at END,
			received_at = CASE WHEN @status = 'received' THEN @now ELSE received_at END,
			closed_at = CASE WHEN @status NOT IN ('approved', 'received') THEN CAST(@now AS timestamptz) END
		WHERE id = @id`, database.Args{"id": request.ID, "status": status, "reply": reply, "now": tx.NowFunc()}).Error
	if err != nil {
		return err
	}
	if err := request.recordAction(tx, actor, status); err != nil {
		return err
	}
	// An administrator who approves a request has still to confirm its receipt.
	if status != api.ReturnStatusApproved {
		if err := alert.Resolve(tx, AlertAwaitingAdmin, request.ID); err != nil {
			return err
		}
	}
	return alert.Resolve(tx, AlertOverdue, request.ID)
}

func (request *lockedRequest) recordAction(tx *gorm.DB, actor order.Actor, status api.ReturnStatus) error {
	err := order.RecordAction(tx, request.order, actor, api.OrderActionKind("return_"+status), request.claim.Line.ID)
	if err != nil || request.Handler != api.ReturnHandlerShop {
		return err
	}
	return realtime.Publish(tx, realtime.ToSchoolStaff(request.SchoolID), "/staff/returns")
}

// askSupplier mails a link and starts the response timeout, if the supplier handles the request.
func (request *lockedRequest) askSupplier(tx *gorm.DB, kind fulfilment.NoticeKind) error {
	if request.Handler != api.ReturnHandlerSupplier {
		return nil
	}
	overdueAt := tx.NowFunc().Add(fulfilment.SupplierResponseTimeout)
	if err := tx.Exec(`UPDATE return_requests SET overdue_at = ? WHERE id = ?`, overdueAt, request.ID).Error; err != nil {
		return err
	}
	return fulfilment.CreateReturnNotice(tx, kind, request.claim.Line, request.ID)
}

func (request *lockedRequest) raiseAlert(tx *gorm.DB, kind alert.Kind) error {
	return alert.Raise(tx, kind, request.ID, request.buildParams())
}

func (request *lockedRequest) notifyBuyer(tx *gorm.DB, kind, reply string) error {
	params := request.buildParams()
	params["Reply"] = reply
	return notification.Send(tx, notification.Notification{
		AccountID: request.order.ParentID,
		Category:  notification.CategoryOrders,
		Kind:      kind,
		Params:    params,
		AppPath:   "/returns/" + request.ID.String(),
	})
}

func (request *lockedRequest) buildParams() i18n.Params {
	return i18n.Params{
		"ReturnNumber": request.Number, "OrderNumber": request.order.Number,
		"ProductName": request.claim.Line.Name, "SupplierName": request.claim.Line.SupplierName,
		"SchoolName": request.SchoolName, "Handler": request.Handler, "RefundCents": request.claim.GetRefundCents(),
		"IsHeld": request.Status == api.ReturnStatusReceived,
	}
}
