package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"cabas/internal/apperror"
)

// CloseUnauthenticated is the close code for a missing, invalid, expired or revoked access token.
const CloseUnauthenticated = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
	bufferBytes           = 512
	maxMessageBytes       = 4096
)

// Message is what the server sends. Type is "ready", "stale" (with Paths) or "heartbeat".
type Message struct {
	Type  string   `json:"type"`
	Paths []string `json:"paths,omitempty"`
}

var (
	errMissingToken = apperror.New(http.StatusUnauthorized, "unauthenticated")
	errSocketClosed = errors.New("socket closed")
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   bufferBytes,
	WriteBufferSize:  bufferBytes,
	WriteBufferPool:  &sync.Pool{},
	// A socket authenticates with a token, not a cookie, so its origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Accept upgrades a request to a socket. It returns at once, which frees the HTTP server's buffers.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has sent the error response.
	}
	go func() { closeSocket(socket, h.serveSocket(socket)) }()
}

// serveSocket is the socket's only writer.
func (h *Hub) serveSocket(socket *websocket.Conn) error {
	ctx, disconnect := context.WithCancel(context.Background())
	defer disconnect()
	session, err := h.authenticateSocket(ctx, socket)
	if err != nil {
		return err
	}
	go func() {
		readUntilClosed(socket)
		disconnect()
	}()

	target := newSubscriber(disconnect)
	defer h.setAudiences(target, nil)
	// Subscribing before the session is read again means that no sign-out falls between the two.
	h.setAudiences(target, ToAccounts(session.AccountID))
	if err := h.refreshAudiences(ctx, target, session); err != nil {
		return err
	}

	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	err = writeMessage(socket, Message{Type: "ready"})
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case <-ticker.C:
			err = writePing(socket)
		case <-target.pendingSignal:
			err = h.writePendingPaths(ctx, socket, target, session)
		}
	}
	return err
}

func (h *Hub) authenticateSocket(ctx context.Context, socket *websocket.Conn) (Session, error) {
	socket.SetReadLimit(maxMessageBytes)
	var credentials struct {
		AccessToken string `json:"accessToken"`
	}
	if errors.Join(socket.SetReadDeadline(time.Now().Add(authenticationTimeout)), socket.ReadJSON(&credentials)) != nil {
		return Session{}, errMissingToken
	}
	return h.authorizer.Authenticate(ctx, credentials.AccessToken)
}

func (h *Hub) refreshAudiences(ctx context.Context, target *subscriber, session Session) error {
	audiences, err := h.authorizer.ListAudiences(ctx, session)
	if err == nil {
		h.setAudiences(target, audiences)
	}
	return err
}

func (h *Hub) writePendingPaths(ctx context.Context, socket *websocket.Conn, target *subscriber, session Session) error {
	apiPaths := target.dequeuePaths()
	if len(apiPaths) == 0 {
		return nil
	}
	if slices.Contains(apiPaths, accountPath) || slices.Contains(apiPaths, pupilsPath) {
		if err := h.refreshAudiences(ctx, target, session); err != nil {
			return err
		}
	}
	return writeMessage(socket, Message{Type: "stale", Paths: apiPaths})
}

// readUntilClosed processes control frames and discards messages.
func readUntilClosed(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}

func writeMessage(socket *websocket.Conn, message Message) error {
	if err := errors.Join(socket.SetWriteDeadline(time.Now().Add(writeTimeout)), socket.WriteJSON(message)); err != nil {
		return fmt.Errorf("%w: %w", errSocketClosed, err)
	}
	return nil
}

// writePing also sends a heartbeat message, because JavaScript clients cannot observe ping frames.
func writePing(socket *websocket.Conn) error {
	if err := socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return fmt.Errorf("%w: %w", errSocketClosed, err)
	}
	return writeMessage(socket, Message{Type: "heartbeat"})
}

func closeSocket(socket *websocket.Conn, cause error) {
	code := websocket.CloseServiceRestart
	if _, isRefusal := errors.AsType[*apperror.Error](cause); isRefusal {
		code = CloseUnauthenticated
	} else if !errors.Is(cause, errSocketClosed) && !errors.Is(cause, context.Canceled) {
		code = websocket.CloseInternalServerErr
		slog.Error("live socket failed", "error", cause)
	}
	// Both calls fail if the peer has already gone.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	_ = socket.Close()
}
