package httpapi_test

import (
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/dev/apptest"
)

// rushSize is above the number of requests that one operation serves at once.
const rushSize = 200

func TestEveryRequestOfARushIsAnswered(t *testing.T) {
	f := apptest.NewFixture(t)

	statuses := apptest.RunConcurrently(rushSize, func(int) int { return f.Parent.Get("/me/addresses").Status })

	assert.Equal(t, slices.Repeat([]int{http.StatusOK}, rushSize), statuses)
}

func TestUnfinishedBodiesDelayNoOtherRequest(t *testing.T) {
	f := apptest.NewFixture(t)
	book, accessToken := f.CreateBook("Mathematics 4", 0), f.OtherParent.GetAccessToken()
	for range rushSize {
		connection, err := net.Dial("tcp", strings.TrimPrefix(f.URL, "http://"))
		require.NoError(t, err)
		defer connection.Close()
		_, err = fmt.Fprintf(connection,
			"POST /checkout HTTP/1.1\r\nHost: cabas\r\nAuthorization: Bearer %s\r\nContent-Length: 100\r\n\r\n{", accessToken)
		require.NoError(t, err)
	}

	result := f.Parent.SubmitCheckout(f.Parent.NewCheckout(f.NewLine(book, 1)))

	assert.NotNil(t, result.OrderID)
}
