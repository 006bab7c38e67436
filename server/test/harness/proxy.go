package harness

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to a service, so that a test can simulate its outage.
type Proxy struct {
	// Variables make a server reach the service through the proxy.
	Variables Variables

	mutex        sync.Mutex
	isDown       bool
	refusedCount int
	connections  []net.Conn
}

// StartProxy proxies the service whose URL is in the variable called name. It skips the test if a
// stand-in replaces that service.
func (e *Environment) StartProxy(name string) *Proxy {
	if e.Variables[name] == "" {
		e.t.Skipf("TEST_%s is not set", name)
	}
	serviceURL, err := url.Parse(e.Variables[name])
	require.NoError(e.t, err)
	proxy, port := startProxy(e.t, serviceURL.Host)
	serviceURL.Host = "127.0.0.1:" + port
	proxy.Variables = Variables{name: serviceURL.String()}
	return proxy
}

// StartSMTPProxy proxies the mailbox.
func (e *Environment) StartSMTPProxy() *Proxy {
	proxy, port := startProxy(e.t, "127.0.0.1:"+e.Mailbox.port)
	proxy.Variables = Variables{"SMTP_PORT": port}
	return proxy
}

// BeginOutage closes the open connections and refuses new ones.
func (p *Proxy) BeginOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

// EndOutage accepts connections again.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

// HasRefusedConnection reports whether a client has tried to connect during an outage.
func (p *Proxy) HasRefusedConnection() bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.refusedCount > 0
}

func startProxy(t testing.TB, serviceAddress string) (proxy *Proxy, port string) {
	listener, port := listenOnLoopback(t)
	proxy = &Proxy{}
	t.Cleanup(proxy.BeginOutage)
	go proxy.acceptConnections(listener, serviceAddress)
	return proxy, port
}

func (p *Proxy) acceptConnections(listener net.Listener, serviceAddress string) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.forwardConnection(client, serviceAddress)
	}
}

func (p *Proxy) forwardConnection(client net.Conn, serviceAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		p.refusedCount++
		client.Close()
		return
	}
	service, err := net.Dial("tcp", serviceAddress)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, service)
	go copyAndClose(service, client)
	go copyAndClose(client, service)
}

func copyAndClose(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}
