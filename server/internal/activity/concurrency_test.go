package activity_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
)

func countStatuses(responses []apptest.Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}

func TestSimultaneousEnrolmentsFillExactlyTheCapacity(t *testing.T) {
	f := newFixture(t)
	slot := f.createSlot("Robotics", 10)
	pupilIDs := f.createPupils(200)
	f.Parent.AccessToken = f.Parent.GetAccessToken()

	responses := apptest.RunConcurrently(len(pupilIDs), func(index int) apptest.Response {
		return f.Parent.Post("/enrolments", api.EnrolmentInput{PupilID: pupilIDs[index], SlotID: slot.ID})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusConflict: 190}, countStatuses(responses))
	assert.Equal(t, 10, f.CountRows("enrolments"))
	for _, response := range responses {
		if response.Status == http.StatusConflict {
			assert.Equal(t, "No places left", response.RequireError(http.StatusConflict, "slot_full").Message)
		}
	}
}

func TestSimultaneousEnrolmentsNeverOverlap(t *testing.T) {
	f := newFixture(t)
	slots := make([]api.ActivitySlot, 10)
	for index := range slots {
		slots[index] = f.createSlot(fmt.Sprintf("Activity %d", index), 10)
	}
	pupilIDs := f.createPupils(5)

	for _, pupilID := range pupilIDs {
		responses := apptest.RunConcurrently(len(slots), func(index int) apptest.Response {
			return f.Parent.Post("/enrolments", api.EnrolmentInput{PupilID: pupilID, SlotID: slots[index].ID})
		})
		assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, countStatuses(responses))
	}
}

func TestPupilsSwappingSlotsDoNotDeadlock(t *testing.T) {
	f := newFixture(t)
	slots := f.createActivity("Robotics", newSlot(monday, 2), newSlot(tuesday, 2)).Slots
	families := []apptest.Family{f.Family, f.CreateFamily("Hugo")}
	enrolments := []api.Enrolment{enrolPupil(families[0], slots[0]), enrolPupil(families[1], slots[1])}

	for round := range 15 {
		responses := apptest.RunConcurrently(2, func(index int) apptest.Response {
			return requestSlotChange(families[index], enrolments[index], slots[(index+round+1)%2])
		})
		assert.Equal(t, map[int]int{http.StatusOK: 2}, countStatuses(responses))
	}
}

func TestRescheduleDuringAnEnrolmentNeverOverlaps(t *testing.T) {
	f := newFixture(t)
	choirSlot := f.createSlot("Choir", 20)

	for _, pupilID := range f.createPupils(10) {
		robotics := f.createActivity("Robotics", newSlot(tuesday, 1))
		f.Parent.Post("/enrolments", api.EnrolmentInput{PupilID: pupilID, SlotID: robotics.Slots[0].ID}).RequireSuccess()

		responses := apptest.RunConcurrently(2, func(index int) apptest.Response {
			if index == 0 {
				return f.editActivity(robotics, func(input *api.ActivityInput) { input.Slots[0].Weekdays = []int{monday} })
			}
			return f.Parent.Post("/enrolments", api.EnrolmentInput{PupilID: pupilID, SlotID: choirSlot.ID})
		})
		assert.Equal(t, 1, countStatuses(responses)[http.StatusConflict])
	}
}
