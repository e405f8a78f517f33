// Package mailtest runs an SMTP server on the loopback interface for tests.
package mailtest

import (
	"errors"
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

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
	// IsRefusing makes the server refuse each message with a temporary error.
	IsRefusing   atomic.Bool
	RefusedCount atomic.Int32

	mutex    sync.Mutex
	messages []Message
}

// NewServer starts a server that stops after the test.
func NewServer(tb testing.TB) *Server {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	expect.NoError(tb, err)
	server := &Server{Address: listener.Addr().String()}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil }))
	go func() { _ = smtpServer.Serve(listener) }()
	tb.Cleanup(func() { _ = smtpServer.Close() })
	if server.Sender, err = mail.NewSender("smtp://"+server.Address, "mimosa@example.org"); err != nil {
		tb.Fatal(err)
	}
	return server
}

// ListMessages returns the messages received so far.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// session implements smtp.Session.
type session struct {
	server    *Server
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error {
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
