// Package mail sends plain-text mail through an SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// Sender sends mail from one address. It is safe for concurrent use.
type Sender struct {
	host        string
	options     []gomail.Option
	fromAddress string
}

// NewSender parses smtp://[user:password@]host[:port], or smtps:// for implicit TLS. With a user,
// smtp:// requires STARTTLS. It returns nil for an empty smtpURL.
func NewSender(smtpURL, fromAddress string) (*Sender, error) {
	if smtpURL == "" {
		return nil, nil
	}
	server, err := url.Parse(smtpURL)
	if err != nil || (server.Scheme != "smtp" && server.Scheme != "smtps") || server.Hostname() == "" {
		// The address is omitted because it can hold a password.
		return nil, errors.New("the SMTP address must have the form smtp[s]://[user:password@]host[:port]")
	}
	if _, err := mail.ParseAddress(fromAddress); err != nil {
		return nil, fmt.Errorf("sender address %q: %w", fromAddress, err)
	}
	sender := &Sender{host: server.Hostname(), options: listOptions(server), fromAddress: fromAddress}
	if _, err := gomail.NewClient(sender.host, sender.options...); err != nil {
		return nil, fmt.Errorf("SMTP address: %w", err)
	}
	return sender, nil
}

func listOptions(server *url.URL) []gomail.Option {
	port := gomail.DefaultPortTLS
	options := []gomail.Option{gomail.WithTLSPolicy(gomail.TLSOpportunistic)}
	if server.Scheme == "smtps" {
		port = gomail.DefaultPortSSL
		options = append(options, gomail.WithSSL())
	}
	if explicitPort, err := strconv.Atoi(server.Port()); err == nil {
		port = explicitPort
	}
	if server.User != nil {
		password, _ := server.User.Password()
		options = append(options,
			gomail.WithTLSPolicy(gomail.TLSMandatory),
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(server.User.Username()),
			gomail.WithPassword(password))
	}
	return append(options, gomail.WithPort(port))
}

// Send delivers one message. It does nothing on a nil Sender or for an empty toAddress.
func (s *Sender) Send(ctx context.Context, toAddress, subject, body string) error {
	if s == nil || toAddress == "" {
		return nil
	}
	message := gomail.NewMsg()
	if err := errors.Join(message.From(s.fromAddress), message.To(toAddress)); err != nil {
		return fmt.Errorf("address the mail: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	client, err := gomail.NewClient(s.host, s.options...)
	if err == nil {
		err = client.DialAndSendWithContext(ctx, message)
	}
	if err != nil {
		return fmt.Errorf("send mail through %s: %w", s.host, err)
	}
	return nil
}
