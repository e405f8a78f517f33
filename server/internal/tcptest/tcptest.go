// Package tcptest puts a proxy in front of a server, so that a test can take the server away from its
// own clients only.
package tcptest

import (
	"context"
	"io"
	"net"
	"testing"

	"mimosa/server/internal/expect"
)

// Proxy forwards loopback connections to one server.
type Proxy struct {
	// Address has the form host:port, and is the same after Stop and Start.
	Address string

	tb                           testing.TB
	targetNetwork, targetAddress string
	listener                     net.Listener
	closeConnections             context.CancelFunc
}

// NewProxy returns a started proxy that stops after the test. targetNetwork is "tcp" or "unix".
func NewProxy(tb testing.TB, targetNetwork, targetAddress string) *Proxy {
	tb.Helper()
	p := &Proxy{Address: "127.0.0.1:0", tb: tb, targetNetwork: targetNetwork, targetAddress: targetAddress}
	p.Start()
	tb.Cleanup(p.Stop)
	return p
}

// Start listens again after Stop.
func (p *Proxy) Start() {
	p.tb.Helper()
	listener, err := net.Listen("tcp", p.Address)
	expect.NoError(p.tb, err)
	ctx, cancel := context.WithCancel(context.Background())
	p.Address, p.listener, p.closeConnections = listener.Addr().String(), listener, cancel
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(ctx, client)
		}
	}()
}

// Stop closes every connection and the port, as a crash of the server does.
func (p *Proxy) Stop() {
	_ = p.listener.Close()
	p.closeConnections()
}

func (p *Proxy) forwardConnection(ctx context.Context, client net.Conn) {
	defer client.Close()
	target, err := net.Dial(p.targetNetwork, p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	copyUntilClosed := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyUntilClosed(client, target)
	go copyUntilClosed(target, client)
	<-ctx.Done()
}
