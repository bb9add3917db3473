package realtime

import (
	"context"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const listenerReconnectDelay = time.Second

// Start opens the hub's own database connection and returns once it receives events, which it does until Stop.
func (h *Hub) Start(ctx context.Context, databaseURL string) error {
	listening := make(chan struct{})
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		LogError:       logListenerError,
		ReconnectDelay: listenerReconnectDelay,
	}
	listener.Handle(channel, notificationHandler{hub: h, onListen: sync.OnceFunc(func() { close(listening) })})

	listenerCtx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	group.Go(func() { logListenerError(listenerCtx, listener.Listen(listenerCtx)) })
	h.stopListener = func() {
		cancel()
		group.Wait()
	}

	select {
	case <-listening:
		return nil
	case <-ctx.Done():
		h.stopListener()
		return ctx.Err()
	}
}

// Stop closes the database connection and the sockets.
func (h *Hub) Stop() {
	h.stopListener()
	h.disconnectAll()
}

func logListenerError(ctx context.Context, err error) {
	if ctx.Err() == nil {
		slog.Warn("live event listener failed", "error", err)
	}
}

type notificationHandler struct {
	hub      *Hub
	onListen func()
}

func (n notificationHandler) HandleNotification(_ context.Context, event *pgconn.Notification, _ *pgx.Conn) error {
	audience, apiPaths, _ := strings.Cut(event.Payload, " ")
	n.hub.dispatchEvent(Audience(audience), strings.Fields(apiPaths))
	return nil
}

// HandleBacklog runs after each LISTEN. The events sent while the connection was down are lost, sign-outs
// included, so every client must authenticate and refetch again.
func (n notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	n.hub.disconnectAll()
	n.onListen()
	return nil
}
