package seed

import (
	"slices"

	"github.com/google/uuid"

	"cabas/api"
	"cabas/internal/activity"
	"cabas/internal/calendar"
	"cabas/internal/i18n"
)

// enrolmentAgeDays dates the seeded enrolments before the running activities began.
const enrolmentAgeDays = 110

type activityDefinition struct {
	name, description string
	category          api.ActivityCategory
	monthlyCents      int
	// isUpcoming activities are still before their change deadline; the others have been running for months.
	isUpcoming bool
	yearGroups []string
	slots      []api.ActivitySlotInput
	// otherPupilCounts is how many of the school's other pupils ask for each slot; the surplus waits.
	otherPupilCounts []int
}

func newSlot(start, end string, capacity int, weekdays ...int) api.ActivitySlotInput {
	return api.ActivitySlotInput{Weekdays: weekdays, Start: start, End: end, Capacity: capacity}
}

var activityDefinitions = []activityDefinition{
	{
		name: "Basketball", description: "Ball skills and team play, with friendly matches each term.",
		category: api.ActivityCategorySport, monthlyCents: 3200, otherPupilCounts: []int{6},
		slots: []api.ActivitySlotInput{newSlot("17:00", "18:00", 12, 2, 4), newSlot("10:00", "12:00", 12, 6)},
	},
	{
		name: "Choir", description: "Songs in three languages, and two concerts a year.",
		category: api.ActivityCategoryMusic, monthlyCents: 2000, otherPupilCounts: []int{7},
		slots: []api.ActivitySlotInput{newSlot("13:00", "14:00", 24, 1, 3), newSlot("13:00", "14:00", 24, 2, 4)},
	},
	{
		name: "Robotics", description: "Build and program robots in pairs. Kits are provided.",
		category: api.ActivityCategoryTechnology, monthlyCents: 3800, isUpcoming: true, otherPupilCounts: []int{3, 5},
		slots: []api.ActivitySlotInput{newSlot("17:00", "18:00", 5, 1, 3), newSlot("16:30", "18:30", 4, 5)},
	},
	{
		name: "Art studio", description: "Drawing, painting and clay. Bring an old shirt.",
		category: api.ActivityCategoryArt, monthlyCents: 2600, isUpcoming: true, otherPupilCounts: []int{0, 3},
		slots: []api.ActivitySlotInput{newSlot("17:00", "18:00", 12, 2), newSlot("13:00", "14:00", 12, 5)},
	},
	{
		name: "Chess", description: "From the first moves to the inter-school tournament.",
		category: api.ActivityCategoryGames, monthlyCents: 1800, otherPupilCounts: []int{8},
		slots: []api.ActivitySlotInput{newSlot("08:00", "09:00", 6, 4)},
	},
	{
		name: "Theatre in English", description: "Rehearse and stage a play, all in English.",
		category: api.ActivityCategoryTheatre, monthlyCents: 3000, yearGroups: esoYears,
		slots: []api.ActivitySlotInput{newSlot("15:30", "17:00", 16, 3)},
	},
}

// ferrerActivities lists the activities whose first slot each of the test logins' children asks for.
var ferrerActivities = map[string][]string{
	"Monteverde/Basketball":        {"Lucía Ferrer"},
	"Monteverde/Choir":             {"Lucía Ferrer"},
	"Monteverde/Chess":             {"Marc Ferrer"},
	"La Ribera/Theatre in English": {"Nora Ferrer"},
}

func (s *seeder) seedActivities() error {
	for schoolIndex, schoolName := range schoolNames {
		for activityIndex, definition := range activityDefinitions {
			// The test logins' two schools offer everything, and each other school a different half.
			if schoolIndex >= 2 && (schoolIndex+activityIndex)%2 == 0 {
				continue
			}
			if err := s.createActivity(schoolName, definition); err != nil {
				return err
			}
		}
	}
	return s.tx.Exec(`DELETE FROM notifications WHERE category = 'activities'`).Error
}

func (s *seeder) createActivity(schoolName string, definition activityDefinition) error {
	today := calendar.DateOf(s.tx.NowFunc())
	startsOn := today.AddDays(-60).StartOfMonth()
	if definition.isUpcoming {
		startsOn = today.AddDays(20).StartOfNextMonth()
	}
	created, err := activity.Create(s.tx, api.ActivityInput{
		SchoolID: s.schools[schoolName], Name: definition.name, Description: definition.description,
		Category: &definition.category, MonthlyCents: definition.monthlyCents, YearGroups: definition.yearGroups,
		ChangeDeadlineDays: 10, AllowSlotChange: true, AllowCancel: true, Slots: definition.slots,
		StartsOn: startsOn, EndsOn: calendar.NewDate(today.Year(), today.Month()+6, 0),
	})
	if err != nil {
		return err
	}

	otherPupils := listOtherPupilNames(schoolName)
	for index, slot := range created.Slots {
		var pupilNames []string
		if index < len(definition.otherPupilCounts) {
			pupilCount := definition.otherPupilCounts[index]
			pupilNames, otherPupils = otherPupils[:pupilCount], otherPupils[pupilCount:]
		}
		if index == 0 {
			pupilNames = slices.Concat(pupilNames, ferrerActivities[schoolName+"/"+definition.name])
		}
		for position, pupilName := range pupilNames {
			if err := s.requestSlot(s.pupils[pupilName], slot.ID, position < slot.Capacity); err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *seeder) requestSlot(pupilID, slotID uuid.UUID, hasVacancy bool) (err error) {
	tx, admin := s.rewindClock(enrolmentAgeDays), activity.Actor{IsAdmin: true}
	if hasVacancy {
		_, err = activity.Enrol(tx, admin, api.EnrolmentInput{PupilID: pupilID, SlotID: slotID}, i18n.English)
	} else {
		_, err = activity.JoinWaitingList(tx, admin, api.WaitingListInput{PupilID: pupilID, SlotID: slotID})
	}
	return err
}

func listOtherPupilNames(schoolName string) []string {
	var names []string
	for index := range otherFamilyCount {
		if other := describeOtherFamily(index); other.school == schoolName {
			names = append(names, other.pupilName)
		}
	}
	return names
}
