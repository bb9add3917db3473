package mail

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"cabas/internal/config"
)

const smtpTimeout = 20 * time.Second

// SMTPMailer sends each message over its own connection.
type SMTPMailer struct {
	host        string
	options     []gomail.Option
	fromAddress string
}

// NewSMTPMailer returns a mailer for the SMTP_* settings.
func NewSMTPMailer(settings config.Config) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.SMTPPort), gomail.WithTimeout(smtpTimeout)}
	switch settings.SMTPSecurity {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.SMTPUsername != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.SMTPUsername), gomail.WithPassword(settings.SMTPPassword))
	}
	publicURL, err := url.Parse(settings.PublicURL)
	if err != nil {
		return nil, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	fromAddress := cmp.Or(settings.MailFrom, "no-reply@"+publicURL.Hostname())
	return &SMTPMailer{host: settings.SMTPHost, options: options, fromAddress: fromAddress}, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	rendered, err := m.renderMessage(message)
	if err != nil {
		return fmt.Errorf("render mail: %w", err)
	}
	client, err := gomail.NewClient(m.host, m.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	// An error can follow acceptance, for example on QUIT; a retry would then send a duplicate.
	if err := client.DialAndSendWithContext(ctx, rendered); err != nil && !rendered.IsDelivered() {
		// The error is logged and stored with its job, and an SMTP reply may quote the recipient.
		reason := strings.ReplaceAll(err.Error(), message.To, "recipient")
		return fmt.Errorf("send mail through host=%s: %s", m.host, reason)
	}
	return nil
}

func (m *SMTPMailer) renderMessage(message Message) (*gomail.Msg, error) {
	rendered := gomail.NewMsg()
	rendered.Subject(message.Subject)
	return rendered, cmp.Or(
		rendered.FromFormat("Cabás", m.fromAddress),
		rendered.To(message.To),
		rendered.SetBodyTextTemplate(textTemplate, message),
		rendered.AddAlternativeHTMLTemplate(htmlTemplate, message),
	)
}
