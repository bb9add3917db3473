package apptest

import (
	"io"
	"mime"
	"net"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

var linkPattern = regexp.MustCompile(`https?://[^/\s]+(/\S+)`)

// CaughtMail is a received message with its parts decoded.
type CaughtMail struct {
	Subject string
	Text    string
	HTML    string
}

// GetLinkPath returns the path of the first link in the text part, or "".
func (m CaughtMail) GetLinkPath() string {
	if match := linkPattern.FindStringSubmatch(m.Text); match != nil {
		return match[1]
	}
	return ""
}

// MailCatcher is an SMTP server on loopback.
type MailCatcher struct {
	Port int
	// IsDown makes the server refuse every message with a temporary error.
	IsDown atomic.Bool

	mutex       sync.Mutex
	byRecipient map[string][]CaughtMail
}

// StartMailCatcher runs a catcher until the test ends.
func StartMailCatcher(t testing.TB) *MailCatcher {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	catcher := &MailCatcher{Port: listener.Addr().(*net.TCPAddr).Port, byRecipient: map[string][]CaughtMail{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{catcher: catcher}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return catcher
}

// ListReceived returns what recipient has received so far, oldest first.
func (c *MailCatcher) ListReceived(recipient string) []CaughtMail {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.byRecipient[recipient]
}

// ListMail waits for the queued jobs and returns what recipient has received, oldest first.
func (s *Server) ListMail(recipient string) []CaughtMail {
	s.T.Helper()
	s.WaitForJobs()
	return s.Mail.ListReceived(recipient)
}

// GetLastMail returns the last message of ListMail, and fails the test if there is none.
func (s *Server) GetLastMail(recipient string) CaughtMail {
	s.T.Helper()
	messages := s.ListMail(recipient)
	require.NotEmpty(s.T, messages, "no mail for recipient=%s", recipient)
	return messages[len(messages)-1]
}

type smtpSession struct {
	catcher   *MailCatcher
	recipient string
}

func (*smtpSession) Reset()        {}
func (*smtpSession) Logout() error { return nil }

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.catcher.IsDown.Load() {
		return &smtp.SMTPError{Code: 451, Message: "service unavailable"}
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	var caught CaughtMail
	if caught.Subject, err = new(mime.WordDecoder).DecodeHeader(message.GetGenHeader(gomail.HeaderSubject)[0]); err != nil {
		return err
	}
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			caught.HTML = string(content)
		} else {
			caught.Text = string(content)
		}
	}
	s.catcher.mutex.Lock()
	defer s.catcher.mutex.Unlock()
	s.catcher.byRecipient[s.recipient] = append(s.catcher.byRecipient[s.recipient], caught)
	return nil
}
