package gateway

import (
	"bytes"
	"context"
	"crypto/tls"
	"io"
	"net"
	"net/mail"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	mailFrom      = "Pitkaki <no-reply@pitkaki.test>"
	mailRecipient = "mei@example.com"
	// smtpUserInfo holds smtpPassword, percent-encoded.
	smtpUserInfo = "mailer:p%40ss%20word@"
)

func createSMTPSender(t *testing.T, urlPrefix string, server smtpTestServer) *SMTPSender {
	t.Helper()
	sender, err := NewSMTPSender(urlPrefix+server.address, mailFrom, time.Minute)
	require.NoError(t, err)
	sender.tlsConfig.RootCAs = server.roots
	return sender
}

func sendCodeMail(t *testing.T, sender *SMTPSender, recipient string) error {
	t.Helper()
	return sender.SendMail(t.Context(), recipient, "Your Pitkaki code", "042917 is your code.")
}

func TestMailIsSentWithCredentialsOverTLS(t *testing.T) {
	for scheme, security := range map[string]smtpSecurity{"smtp://": startTLS, "smtps://": implicitTLS} {
		server := startSMTPServer(t, security)

		require.NoError(t, sendCodeMail(t, createSMTPSender(t, scheme+smtpUserInfo, server), mailRecipient), scheme)

		actualMail := <-server.mails
		expectedMail := receivedMail{clientName: "pitkaki.test", username: "mailer", recipient: mailRecipient, isTLS: true, content: actualMail.content}
		assert.Equal(t, expectedMail, actualMail, scheme)
	}
}

func TestLoopbackRelayReceivesWellFormedMailWithoutTLS(t *testing.T) {
	server := startSMTPServer(t, plainText)

	require.NoError(t, sendCodeMail(t, createSMTPSender(t, "smtp://", server), mailRecipient))

	message, err := mail.ReadMessage(bytes.NewReader((<-server.mails).content))
	require.NoError(t, err)
	body, err := io.ReadAll(message.Body)
	require.NoError(t, err)
	assert.Equal(t, `"Pitkaki" <no-reply@pitkaki.test>`, message.Header.Get("From"))
	assert.Equal(t, "Your Pitkaki code", message.Header.Get("Subject"))
	assert.Contains(t, string(body), "042917 is your code.")
}

// remoteConnection is a loopback connection that reports a documentation address as its peer.
type remoteConnection struct{ net.Conn }

func (remoteConnection) RemoteAddr() net.Addr { return &net.TCPAddr{IP: net.IPv4(192, 0, 2, 1)} }

func TestRemoteServerWithoutSTARTTLSIsRefused(t *testing.T) {
	server := startSMTPServer(t, plainText)
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.address)
	require.NoError(t, err)
	defer connection.Close()

	_, err = createSMTPSender(t, "smtp://", server).startSession(remoteConnection{connection})

	assert.ErrorContains(t, err, "start TLS")
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	sender := createSMTPSender(t, "smtp://", startSMTPServer(t, startTLS))
	sender.tlsConfig.RootCAs = nil

	err := sendCodeMail(t, sender, mailRecipient)

	var verificationError *tls.CertificateVerificationError
	assert.ErrorAs(t, err, &verificationError)
}

func TestRefusedRecipientIsNotQuotedInError(t *testing.T) {
	sender := createSMTPSender(t, "smtp://", startSMTPServer(t, startTLS))

	assert.EqualError(t, sendCodeMail(t, sender, refusedRecipient), "SMTP server answered 550")
}

func TestRecipientWithLineBreakIsRefused(t *testing.T) {
	sender := createSMTPSender(t, "smtp://", startSMTPServer(t, startTLS))

	assert.EqualError(t, sendCodeMail(t, sender, mailRecipient+"\r\nBcc: other@example.com"), "recipient is not an e-mail address")
}

func TestStalledSMTPServerTimesOut(t *testing.T) {
	// The kernel completes the connection, and nothing sends a greeting.
	sender, err := NewSMTPSender("smtp://"+listenOnLoopback(t).Addr().String(), mailFrom, 50*time.Millisecond)
	require.NoError(t, err)

	assert.ErrorIs(t, sendCodeMail(t, sender, mailRecipient), context.DeadlineExceeded)
}

func TestSMTPURLNeedsSchemeAndPort(t *testing.T) {
	for _, url := range []string{"", "127.0.0.1:587", "smtp://127.0.0.1", "https://127.0.0.1:587"} {
		_, err := NewSMTPSender(url, mailFrom, time.Second)

		assert.ErrorContains(t, err, "SMTP_URL", url)
	}
}
