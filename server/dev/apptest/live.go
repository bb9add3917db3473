package apptest

import (
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"cabas/internal/realtime"
)

// Socket is a client's connection for live events.
type Socket struct {
	*websocket.Conn
	client *Client
}

// OpenSocket connects to /live and returns once the server is ready to deliver events.
func (c *Client) OpenSocket() *Socket {
	c.server.T.Helper()
	socket := c.DialSocket(c.server.URL)
	socket.RequireReady()
	return socket
}

// DialSocket connects to the replica at serverURL and sends the access token.
func (c *Client) DialSocket(serverURL string) *Socket {
	t := c.server.T
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(serverURL, "http")+"/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(JSON{"accessToken": c.GetAccessToken()}))
	return &Socket{Conn: connection, client: c}
}

// RequireReady fails the test unless the next message is "ready".
func (s *Socket) RequireReady() {
	s.client.server.T.Helper()
	message, err := s.readMessage()
	require.NoError(s.client.server.T, err)
	require.Equal(s.client.server.T, "ready", message.Type)
}

// WaitForPath reads events until one names apiPath, and returns the other paths that it has read.
func (s *Socket) WaitForPath(apiPath string) []string {
	s.client.server.T.Helper()
	var receivedPaths []string
	for !slices.Contains(receivedPaths, apiPath) {
		message, err := s.readMessage()
		require.NoError(s.client.server.T, err, "no event for path=%s; received %v", apiPath, receivedPaths)
		receivedPaths = append(receivedPaths, message.Paths...)
	}
	return slices.DeleteFunc(receivedPaths, func(receivedPath string) bool { return receivedPath == apiPath })
}

// DrainPaths returns the unread paths of every event committed so far, except deferred school events.
// Events arrive in commit order, so it publishes a sentinel and reads up to it.
func (s *Socket) DrainPaths() []string {
	server := s.client.server
	server.T.Helper()
	sentinelPath := "/sentinel/" + uuid.NewString()
	require.NoError(server.T, realtime.Publish(server.DB, realtime.ToAccounts(s.client.ID), sentinelPath))
	return s.WaitForPath(sentinelPath)
}

// WaitForClose reads until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.client.server.T.Helper()
	for {
		if _, err := s.readMessage(); err != nil {
			closeError, isClosed := errors.AsType[*websocket.CloseError](err)
			require.True(s.client.server.T, isClosed, "expected a close frame, got error=%v", err)
			return closeError.Code
		}
	}
}

// readMessage returns the next message that is not a heartbeat.
func (s *Socket) readMessage() (message realtime.Message, err error) {
	err = s.SetReadDeadline(time.Now().Add(waitTimeout))
	for err == nil && (message.Type == "" || message.Type == "heartbeat") {
		err = s.ReadJSON(&message)
	}
	return message, err
}
