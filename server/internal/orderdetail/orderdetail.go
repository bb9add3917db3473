// Package orderdetail reads an order together with all that has happened to it since its payment.
package orderdetail

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
	"cabas/internal/order"
	"cabas/internal/returns"
)

// history says which of an order's lists have rows. Most orders have none, which spares three queries.
type history struct {
	HasReturns, HasProblems, HasRefunds bool
}

// GetForBuyer is GetByID for one of a parent's orders.
func GetForBuyer(db *gorm.DB, parentID, orderID uuid.UUID, language i18n.Language) (api.Order, error) {
	return getDetail(db, selectHistory(db, orderID).Where("parent_id = ?", parentID), orderID, language)
}

// GetByID returns any order with its returns, problems and refunds, and what its buyer can do with each line.
func GetByID(db *gorm.DB, orderID uuid.UUID, language i18n.Language) (api.Order, error) {
	return getDetail(db, selectHistory(db, orderID), orderID, language)
}

func selectHistory(db *gorm.DB, orderID uuid.UUID) *gorm.DB {
	const lineIDs = "SELECT id FROM order_lines WHERE order_id = orders.id"
	return db.Table("orders").Where("id = ?", orderID).Select(`
		EXISTS (SELECT FROM return_requests WHERE order_line_id = ANY(ARRAY(` + lineIDs + `))) AS has_returns,
		EXISTS (SELECT FROM order_problems WHERE order_line_id = ANY(ARRAY(` + lineIDs + `))) AS has_problems,
		EXISTS (
			SELECT FROM refunds WHERE payment_id = (SELECT id FROM payments WHERE payment_ref = orders.payment_ref)
		) AS has_refunds`)
}

// getDetail returns apperror.ErrNotFound if historyQuery has no row.
func getDetail(db, historyQuery *gorm.DB, orderID uuid.UUID, language i18n.Language) (detail api.Order, err error) {
	found, err := database.ScanOne[history](historyQuery)
	if err != nil {
		return detail, err
	}
	if detail, err = order.GetByID(db, orderID); err != nil {
		return detail, err
	}
	// A nil slice would be written as null.
	detail.Returns, detail.Problems, detail.Refunds = []api.ReturnRequest{}, []api.OrderProblem{}, []api.OrderRefund{}
	if found.HasReturns {
		if detail.Returns, err = returns.ListByOrder(db, orderID); err != nil {
			return detail, err
		}
	}
	if found.HasProblems {
		if detail.Problems, err = fulfilment.ListProblems(db, orderID); err != nil {
			return detail, err
		}
	}
	if found.HasRefunds {
		if detail.Refunds, err = order.ListRefunds(db, orderID); err != nil {
			return detail, err
		}
	}
	returnOptions, err := returns.ListOptions(db, orderID, language)
	if err != nil {
		return detail, err
	}
	problemKinds, err := fulfilment.ListReportableKinds(db, orderID)
	for index := range detail.Lines {
		line := &detail.Lines[index]
		line.ReturnOptions = returnOptions[line.ID]
		line.ProblemKinds = append([]api.OrderProblemKind{}, problemKinds[line.ID]...)
	}
	return detail, err
}
