// Package activity holds after-school activities, their slots, enrolments, waiting lists and billing.
package activity

import (
	"time"

	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/calendar"
	"cabas/internal/i18n"
)

// lastChangeDay is the last day of a month on which a change for the next month is accepted.
const lastChangeDay = 24

// ChangeKind is what a parent asks to do with an enrolment.
type ChangeKind string

const (
	SlotChange   ChangeKind = "slot_change"
	Cancellation ChangeKind = "cancellation"
)

// ChangeRule is an activity's conditions for changing or cancelling an enrolment.
type ChangeRule struct {
	StartsOn           calendar.Date
	EndsOn             calendar.Date
	ChangeDeadlineDays int
	AllowSlotChange    bool
	AllowCancel        bool
}

// ChangeDecision is either a refusal or the day on which the change takes effect.
type ChangeDecision struct {
	Refusal     *apperror.Error
	EffectiveOn calendar.Date
	IsImmediate bool
}

// DecideChange applies rule to a request made at now, which must be in the group's time zone.
func DecideChange(rule ChangeRule, kind ChangeKind, now time.Time) ChangeDecision {
	today := calendar.DateOf(now)
	if (kind == SlotChange && !rule.AllowSlotChange) || (kind == Cancellation && !rule.AllowCancel) {
		return refuseChange(string(kind)+"_not_allowed", nil)
	}
	if !today.After(rule.getDeadline()) {
		return ChangeDecision{EffectiveOn: today, IsImmediate: true}
	}

	opensOn := calendar.Latest(today, rule.StartsOn)
	if opensOn.Day() > lastChangeDay {
		opensOn = opensOn.StartOfNextMonth()
	}
	effectiveOn := opensOn.StartOfNextMonth()
	switch {
	case effectiveOn.After(rule.EndsOn):
		return refuseChange("changes_ended", i18n.Params{"EndsOn": rule.EndsOn})
	case opensOn == today:
		return ChangeDecision{EffectiveOn: effectiveOn}
	case today.Before(rule.StartsOn):
		return refuseChange("change_deadline_passed", i18n.Params{"ClosedOn": rule.getDeadline(), "OpensOn": opensOn})
	default:
		return refuseChange("monthly_changes_closed", i18n.Params{"ClosedOn": getLastRequestDay(opensOn), "OpensOn": opensOn})
	}
}

func refuseChange(code string, params i18n.Params) ChangeDecision {
	return ChangeDecision{Refusal: apperror.Conflict(code).WithParams(params)}
}

// getDeadline returns the last day of immediate changes.
func (r ChangeRule) getDeadline() calendar.Date {
	return r.StartsOn.AddDays(-r.ChangeDeadlineDays)
}

func (r ChangeRule) describeTerms(monthlyCents int, today calendar.Date) api.EnrolmentTerms {
	terms := api.EnrolmentTerms{
		MonthlyCents:    monthlyCents,
		AllowSlotChange: r.AllowSlotChange,
		AllowCancel:     r.AllowCancel,
		FirstDay:        calendar.Latest(today, r.StartsOn),
		LastDay:         r.EndsOn,
	}
	if deadline := r.getDeadline(); !today.After(deadline) {
		terms.ChangeDeadline = &deadline
	}
	return terms
}

// getLastRequestDay returns the last day on which a change for effectiveOn can be requested or withdrawn.
func getLastRequestDay(effectiveOn calendar.Date) calendar.Date {
	return calendar.NewDate(effectiveOn.Year(), effectiveOn.Month()-1, lastChangeDay)
}

func getToday(db *gorm.DB) calendar.Date { return calendar.DateOf(db.NowFunc()) }

// translateRefusal returns the refusal's message, or nil without a refusal.
func translateRefusal(refusal *apperror.Error, language i18n.Language) *string {
	if refusal == nil {
		return nil
	}
	return new(refusal.TranslateMessage(language))
}
