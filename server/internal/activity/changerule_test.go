package activity_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"cabas/internal/activity"
	"cabas/internal/calendar"
	"cabas/internal/i18n"
)

func newRule(startDay, deadlineDays int) activity.ChangeRule {
	return activity.ChangeRule{
		StartsOn: calendar.NewDate(2027, time.October, startDay), EndsOn: calendar.NewDate(2028, time.May, 31),
		ChangeDeadlineDays: deadlineDays, AllowSlotChange: true, AllowCancel: true,
	}
}

func describeDecision(decision activity.ChangeDecision) string {
	switch {
	case decision.Refusal != nil:
		return decision.Refusal.TranslateMessage(i18n.English)
	case decision.IsImmediate:
		return "immediate " + decision.EffectiveOn.String()
	default:
		return "scheduled " + decision.EffectiveOn.String()
	}
}

func TestDecideChangeOnBothSidesOfEveryBoundary(t *testing.T) {
	const (
		deadlinePassed = "The deadline for changes was 21 September. Changes reopen on 1 October."
		octoberClosed  = "Changes for November closed on 24 October. Changes reopen on 1 November."
		changesEnded   = "The activity ends on 31 May, before a change could take effect."
	)
	for _, testCase := range []struct {
		name, localTime string
		rule            activity.ChangeRule
		expected        string
	}{
		{"last minute of the deadline", "2027-09-21 23:59", newRule(1, 10), "immediate 2027-09-21"},
		{"first minute after the deadline", "2027-09-22 00:00", newRule(1, 10), deadlinePassed},
		{"last minute before the start", "2027-09-30 23:59", newRule(1, 10), deadlinePassed},
		{"first minute of the start", "2027-10-01 00:00", newRule(1, 10), "scheduled 2027-11-01"},
		{"last minute of the 24th", "2027-10-24 23:59", newRule(1, 10), "scheduled 2027-11-01"},
		{"first minute of the 25th", "2027-10-25 00:00", newRule(1, 10), octoberClosed},
		{"last minute of a month, on the day the clocks change", "2027-10-31 23:59", newRule(1, 10), octoberClosed},
		{"first minute of the next month", "2027-11-01 00:00", newRule(1, 10), "scheduled 2027-12-01"},
		{"24 December", "2027-12-24 23:59", newRule(1, 10), "scheduled 2028-01-01"},
		{"25 December", "2027-12-25 00:00", newRule(1, 10), "Changes for January closed on 24 December. Changes reopen on 1 January."},
		{"last chance for the final month", "2028-04-24 23:59", newRule(1, 10), "scheduled 2028-05-01"},
		{"too late for the final month", "2028-04-25 00:00", newRule(1, 10), changesEnded},
		{"after the end", "2028-06-01 00:00", newRule(1, 10), changesEnded},
		{"both conditions hold", "2027-10-01 23:59", newRule(1, 0), "immediate 2027-10-01"},
		{"the day after both held", "2027-10-02 00:00", newRule(1, 0), "scheduled 2027-11-01"},
		{"the 26th, before the deadline", "2027-08-26 12:00", newRule(1, 10), "immediate 2027-08-26"},
		{"before a start on the 24th", "2027-10-23 23:59", newRule(24, 5), "The deadline for changes was 19 October. Changes reopen on 24 October."},
		{"before a start on the 25th", "2027-10-23 23:59", newRule(25, 5), "The deadline for changes was 20 October. Changes reopen on 1 November."},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			for _, kind := range []activity.ChangeKind{activity.SlotChange, activity.Cancellation} {
				decision := activity.DecideChange(testCase.rule, kind, parseLocalTime(t, testCase.localTime))
				assert.Equal(t, testCase.expected, describeDecision(decision), kind)
			}
		})
	}
}

func TestEachChangeKindNeedsItsOwnFlag(t *testing.T) {
	now := parseLocalTime(t, beforeDeadline)
	withoutSlotChange, withoutCancel := newRule(1, 10), newRule(1, 10)
	withoutSlotChange.AllowSlotChange, withoutCancel.AllowCancel = false, false

	assert.Equal(t, "slot_change_not_allowed", activity.DecideChange(withoutSlotChange, activity.SlotChange, now).Refusal.Code)
	assert.Nil(t, activity.DecideChange(withoutSlotChange, activity.Cancellation, now).Refusal)
	assert.Equal(t, "cancellation_not_allowed", activity.DecideChange(withoutCancel, activity.Cancellation, now).Refusal.Code)
	assert.Nil(t, activity.DecideChange(withoutCancel, activity.SlotChange, now).Refusal)
}
