// Package mailtest runs an SMTP server on the loopback interface for tests.
package mailtest

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/mail"
)

// Message is a received mail.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Server records the mail that it receives.
type Server struct {
	// Address has the form host:port.
	Address string
	// Sender sends to this server.
	Sender *mail.Sender
	// Certificate is nil without TLS.
	Certificate *x509.Certificate
	// IsRefusing makes the server refuse each message with a temporary error.
	IsRefusing   atomic.Bool
	RefusedCount atomic.Int32

	password string
	mutex    sync.Mutex
	messages []Message
}

// NewServer starts a server without TLS or authentication, which stops after the test.
func NewServer(tb testing.TB) *Server {
	tb.Helper()
	server := &Server{}
	server.start(tb, nil, false)
	var err error
	server.Sender, err = mail.NewSender("smtp://"+server.Address, "mimosa@example.org")
	expect.NoError(tb, err)
	return server
}

// NewTLSServer starts a server that requires the given password over TLS. scheme is "smtps" for implicit
// TLS, and "smtp" for STARTTLS. The server has no Sender.
func NewTLSServer(tb testing.TB, scheme, password string) *Server {
	tb.Helper()
	// Package httptest has a self-signed certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	server := &Server{Certificate: certificateSource.Certificate(), password: password}
	server.start(tb, &tls.Config{Certificates: certificateSource.TLS.Certificates}, scheme == "smtps")
	return server
}

func (s *Server) start(tb testing.TB, tlsConfig *tls.Config, hasImplicitTLS bool) {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	expect.NoError(tb, err)
	s.Address = listener.Addr().String()
	if hasImplicitTLS {
		listener = tls.NewListener(listener, tlsConfig)
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: s}, nil }))
	smtpServer.TLSConfig = tlsConfig
	go func() { _ = smtpServer.Serve(listener) }()
	tb.Cleanup(func() { _ = smtpServer.Close() })
}

// ListMessages returns the messages received so far.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// session implements smtp.AuthSession.
type session struct {
	server    *Server
	recipient string
	// password is the one that the client gave.
	password string
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if s.password = password; password != s.server.password {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.password != s.server.password {
		return smtp.ErrAuthRequired
	}
	if s.server.IsRefusing.Load() {
		s.server.RefusedCount.Add(1)
		return errors.New("temporary failure")
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(data io.Reader) error {
	message, err := netmail.ReadMessage(data)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, Message{s.recipient, message.Header.Get("Subject"), string(body)})
	return nil
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }
