package activity

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/calendar"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

// enrolment is an enrolment with what its permissions depend on.
type enrolment struct {
	api.Enrolment
	Rule             ChangeRule `gorm:"serializer:json"`
	PupilName        string
	HasOtherSlots    bool
	IsRemovedByAdmin bool
}

// changeRuleJSON builds a ChangeRule from a row of activities.
const changeRuleJSON = `jsonb_build_object(
	'StartsOn', activities.starts_on, 'EndsOn', activities.ends_on, 'ChangeDeadlineDays', activities.change_deadline_days,
	'AllowSlotChange', activities.allow_slot_change, 'AllowCancel', activities.allow_cancel)`

const enrolmentsQuery = `
	SELECT enrolments.*, pupils.full_name AS pupil_name, activities.name AS activity_name, activities.category,
		activities.starts_on, activities.ends_on, ` + changeRuleJSON + ` AS rule,
		(SELECT to_jsonb(slot) FROM slot_schedules slot WHERE id = enrolments.slot_id) AS slot,
		(SELECT to_jsonb(slot) FROM slot_schedules slot WHERE id = enrolments.scheduled_slot_id) AS scheduled_slot,
		EXISTS (
			SELECT FROM activity_slots WHERE activity_id = activities.id AND id <> enrolments.slot_id AND NOT removed
		) AS has_other_slots
	FROM enrolments
	JOIN activities ON activities.id = enrolments.activity_id
	JOIN pupils ON pupils.id = enrolments.pupil_id`

const isLinkedParentCondition = `enrolments.pupil_id IN (SELECT pupil_id FROM pupil_parents WHERE parent_id = ?)`

// ListEnrolments returns the active enrolments of a parent's pupils in activities that have not ended.
func ListEnrolments(db *gorm.DB, parentID uuid.UUID, language i18n.Language) ([]api.Enrolment, error) {
	rows, err := database.ScanAll[enrolment](db.Raw(enrolmentsQuery+`
		WHERE enrolments.status = 'active' AND activities.ends_on >= ? AND `+isLinkedParentCondition+`
		ORDER BY activities.name, enrolments.id`, getToday(db), parentID))
	enrolments := make([]api.Enrolment, len(rows))
	for index, row := range rows {
		enrolments[index] = row.addPermissions(db.NowFunc(), language)
	}
	return enrolments, err
}

// ListEnrolmentSlots returns the slots of an enrolment's activity, as a slot change would find them.
func ListEnrolmentSlots(db *gorm.DB, parentID, enrolmentID uuid.UUID) ([]api.ActivitySlot, error) {
	current, err := database.ScanOne[enrolment](db.Raw(
		enrolmentsQuery+` WHERE enrolments.id = ? AND `+isLinkedParentCondition, enrolmentID, parentID))
	if err != nil {
		return nil, err
	}
	fromDay := calendar.Latest(getToday(db), current.decideChange(SlotChange, db.NowFunc()).EffectiveOn)
	slots, err := listSlots(db, []uuid.UUID{current.ActivityID}, &current.PupilID, fromDay)
	return slots[current.ActivityID], err
}

func getEnrolment(db *gorm.DB, enrolmentID uuid.UUID) (enrolment, error) {
	return database.ScanOne[enrolment](db.Raw(enrolmentsQuery+` WHERE enrolments.id = ?`, enrolmentID))
}

func describeEnrolment(db *gorm.DB, enrolmentID uuid.UUID, language i18n.Language) (api.Enrolment, error) {
	found, err := getEnrolment(db, enrolmentID)
	return found.addPermissions(db.NowFunc(), language), err
}

func (e enrolment) decideChange(kind ChangeKind, now time.Time) ChangeDecision {
	if e.Status == api.EnrolmentStatusCancelled {
		return ChangeDecision{Refusal: errEnrolmentCancelled}
	}
	if e.ScheduledOn != nil {
		return refuseChange("change_already_scheduled", nil)
	}
	decision := DecideChange(e.Rule, kind, now)
	if decision.Refusal == nil && kind == SlotChange && !e.HasOtherSlots {
		return refuseChange("no_other_slot", nil)
	}
	return decision
}

func (e enrolment) checkWithdrawal(today calendar.Date) *apperror.Error {
	if e.ScheduledOn == nil {
		return apperror.Conflict("no_scheduled_change")
	}
	if e.IsRemovedByAdmin {
		return apperror.Conflict("removed_by_school")
	}
	if lastDay := getLastRequestDay(*e.ScheduledOn); today.After(lastDay) {
		return apperror.Conflict("withdrawal_closed").WithParams(i18n.Params{"ClosedOn": lastDay})
	}
	return nil
}

func (e enrolment) addPermissions(now time.Time, language i18n.Language) api.Enrolment {
	today := calendar.DateOf(now)
	slotChange, cancellation := e.decideChange(SlotChange, now), e.decideChange(Cancellation, now)
	withdrawalRefusal := e.checkWithdrawal(today)

	described := e.Enrolment
	described.HasStarted = !today.Before(e.StartsOn)
	described.CanChangeSlot = slotChange.Refusal == nil
	described.ChangeSlotDisabledReason = translateRefusal(slotChange.Refusal, language)
	described.CanCancel = cancellation.Refusal == nil
	described.CancelDisabledReason = translateRefusal(cancellation.Refusal, language)
	described.CanWithdraw = withdrawalRefusal == nil
	described.WithdrawDisabledReason = translateRefusal(withdrawalRefusal, language)
	for _, decision := range []ChangeDecision{slotChange, cancellation} {
		if decision.Refusal == nil {
			described.ChangeEffectiveOn, described.IsChangeImmediate = &decision.EffectiveOn, decision.IsImmediate
		}
	}
	return described
}

func (e enrolment) getSubject() subject {
	return subject{PupilID: e.PupilID, PupilName: e.PupilName, ActivityName: e.ActivityName}
}
