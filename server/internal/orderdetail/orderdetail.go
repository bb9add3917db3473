// Package orderdetail reads an order together with all that has happened to it since its payment.
package orderdetail

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
	"cabas/internal/order"
	"cabas/internal/returns"
)

// GetForBuyer is GetByID for one of a parent's orders.
func GetForBuyer(db *gorm.DB, parentID, orderID uuid.UUID, language i18n.Language) (api.Order, error) {
	if err := order.RequireBuyer(db, parentID, orderID); err != nil {
		return api.Order{}, err
	}
	return GetByID(db, orderID, language)
}

// GetByID returns any order with its returns, problems and refunds, and what its buyer can do with each line.
func GetByID(db *gorm.DB, orderID uuid.UUID, language i18n.Language) (detail api.Order, err error) {
	if detail, err = order.GetByID(db, orderID); err != nil {
		return detail, err
	}
	if detail.Returns, err = returns.ListByOrder(db, orderID); err != nil {
		return detail, err
	}
	if detail.Problems, err = fulfilment.ListProblems(db, orderID); err != nil {
		return detail, err
	}
	if detail.Refunds, err = order.ListRefunds(db, orderID); err != nil {
		return detail, err
	}
	returnOptions, err := returns.ListOptions(db, orderID, language)
	if err != nil {
		return detail, err
	}
	problemKinds, err := fulfilment.ListReportableKinds(db, orderID)
	for index := range detail.Lines {
		line := &detail.Lines[index]
		line.ReturnOptions = returnOptions[line.ID]
		// A nil slice would be written as null.
		line.ProblemKinds = append([]api.OrderProblemKind{}, problemKinds[line.ID]...)
	}
	return detail, err
}
