package gateway

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	smtpPassword     = "p@ss word"
	refusedRecipient = "refused@example.com"
)

type smtpSecurity int

const (
	plainText smtpSecurity = iota
	startTLS
	implicitTLS
)

type receivedMail struct {
	clientName string
	username   string
	recipient  string
	isTLS      bool
	content    []byte
}

type smtpTestServer struct {
	address string
	roots   *x509.CertPool
	mails   chan receivedMail
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func startSMTPServer(t *testing.T, security smtpSecurity) smtpTestServer {
	t.Helper()
	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	listener := listenOnLoopback(t)
	testServer := smtpTestServer{address: listener.Addr().String(), roots: x509.NewCertPool(), mails: make(chan receivedMail, 1)}
	testServer.roots.AddCert(certificateSource.Certificate())
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{connection: connection, mails: testServer.mails}, nil
	}))
	if security == startTLS {
		server.TLSConfig = tlsConfig
	}
	if security == implicitTLS {
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return testServer
}

type smtpSession struct {
	connection *smtp.Conn
	mails      chan<- receivedMail
	mail       receivedMail
}

func (*smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (session *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		session.mail.username = username
		return nil
	}), nil
}

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	session.mail.recipient = recipient
	return nil
}

func (session *smtpSession) Data(reader io.Reader) (err error) {
	session.mail.clientName = session.connection.Hostname()
	_, session.mail.isTLS = session.connection.TLSConnectionState()
	session.mail.content, err = io.ReadAll(reader)
	session.mails <- session.mail
	return err
}
