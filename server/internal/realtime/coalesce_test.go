package realtime

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSchoolEventsAreCoalescedPerInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, target, audiences := NewHub(nil), newSubscriber(nil), ToSchoolParents(uuid.New())
		hub.setAudiences(target, audiences)

		hub.dispatchEvent(audiences[0], []string{"/activities"})
		assert.Equal(t, []string{"/activities"}, target.dequeuePaths(), "the first event is immediate")

		for range 100 {
			hub.dispatchEvent(audiences[0], []string{"/activities", "/products"})
		}
		assert.Empty(t, target.dequeuePaths(), "later events wait for the interval")

		time.Sleep(schoolEventInterval + time.Millisecond)
		assert.Equal(t, []string{"/activities", "/products"}, target.dequeuePaths())

		time.Sleep(2 * schoolEventInterval)
		assert.Empty(t, target.dequeuePaths(), "an interval without events sends nothing")
	})
}
