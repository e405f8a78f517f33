package mail_test

import (
	"strings"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/mail"
	"mimosa/server/internal/mail/mailtest"
)

func TestSendDeliversPlainText(t *testing.T) {
	server := mailtest.NewServer(t)
	expect.NoError(t, server.Sender.Send(t.Context(), "operator@example.org", "Import failed", "Arrêt inconnu\n.\nBcc: other@example.org\n"))
	expect.Equal(t, server.ListMessages(), []mailtest.Message{
		{Recipient: "operator@example.org", Subject: "Import failed", Body: "Arrêt inconnu\r\n.\r\nBcc: other@example.org\r\n"},
	})
}

func TestSendDoesNothingWithoutAnSMTPAddress(t *testing.T) {
	sender, err := mail.NewSender("", "")
	expect.NoError(t, err)
	expect.NoError(t, sender.Send(t.Context(), "operator@example.org", "Import failed", "Body"))
}

func TestCredentialsAreNotSentWithoutTLS(t *testing.T) {
	sender, err := mail.NewSender("smtp://user:secret@"+mailtest.NewServer(t).Address, "mimosa@example.org")
	expect.NoError(t, err)
	expect.ErrorText(t, sender.Send(t.Context(), "operator@example.org", "Import failed", "Body"), "STARTTLS")
}

var schemes = []string{"smtp", "smtps"}

// newTLSSender returns a server whose password is "p@ss/word", and a sender that gives encodedPassword.
func newTLSSender(t *testing.T, scheme, encodedPassword string) (*mailtest.Server, *mail.Sender) {
	server := mailtest.NewTLSServer(t, scheme, "p@ss/word")
	sender, err := mail.NewSender(scheme+"://user:"+encodedPassword+"@"+server.Address, "mimosa@example.org")
	expect.NoError(t, err)
	return server, sender
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	for _, scheme := range schemes {
		server, sender := newTLSSender(t, scheme, "p%40ss%2Fword")
		sender.TrustCertificate(server.Certificate)
		expect.NoError(t, sender.Send(t.Context(), "operator@example.org", "Import failed", "Body"))
		expect.Equal(t, len(server.ListMessages()), 1)
	}
}

func TestWrongPasswordIsAnError(t *testing.T) {
	for _, scheme := range schemes {
		server, sender := newTLSSender(t, scheme, "wrong")
		sender.TrustCertificate(server.Certificate)
		expect.ErrorText(t, sender.Send(t.Context(), "operator@example.org", "Import failed", "Body"), "Authentication failed")
	}
}

func TestUntrustedCertificateIsAnError(t *testing.T) {
	for _, scheme := range schemes {
		_, sender := newTLSSender(t, scheme, "p%40ss%2Fword")
		expect.ErrorText(t, sender.Send(t.Context(), "operator@example.org", "Import failed", "Body"), "certificate")
	}
}

func TestInvalidSettingsAreRefusedWithoutThePassword(t *testing.T) {
	for smtpURL, fromAddress := range map[string]string{
		"user:secret@mail.example":              "mimosa@example.org",
		"smtp://user:secret@mail.example:99999": "mimosa@example.org",
		"smtps://user:secret@mail.example":      "mimosa",
	} {
		if _, err := mail.NewSender(smtpURL, fromAddress); err == nil || strings.Contains(err.Error(), "secret") {
			t.Errorf("NewSender(%q, %q): error = %v", smtpURL, fromAddress, err)
		}
	}
}
