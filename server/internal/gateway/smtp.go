package gateway

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"net/textproto"
	"net/url"
	"strings"
	"time"

	"github.com/jordan-wright/email"
)

// SMTPSender sends mail through one server. The scheme smtps uses TLS from the start; smtp requires
// STARTTLS, except from a loopback relay that does not offer it.
type SMTPSender struct {
	server    *url.URL
	from      *mail.Address
	timeout   time.Duration
	tlsConfig *tls.Config
}

// NewSMTPSender returns a sender for the server at rawURL.
func NewSMTPSender(rawURL, from string, timeout time.Duration) (*SMTPSender, error) {
	server, err := url.Parse(rawURL)
	if err != nil || (server.Scheme != "smtp" && server.Scheme != "smtps") || server.Port() == "" {
		return nil, errors.New("SMTP_URL must have the form smtp://user:password@host:port or smtps://user:password@host:port")
	}
	fromAddress, err := mail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	tlsConfig := &tls.Config{ServerName: server.Hostname(), MinVersion: tls.VersionTLS12}
	return &SMTPSender{server: server, from: fromAddress, timeout: timeout, tlsConfig: tlsConfig}, nil
}

// SendMail sends a plain-text message to recipient.
func (sender *SMTPSender) SendMail(ctx context.Context, recipient, subject, body string) error {
	to, err := mail.ParseAddress(recipient)
	if err != nil {
		return errors.New("recipient is not an e-mail address")
	}
	message := email.Email{From: sender.from.String(), To: []string{to.String()}, Subject: subject, Text: []byte(body)}
	content, err := message.Bytes()
	if err != nil {
		return fmt.Errorf("compose mail: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, sender.timeout)
	defer cancel()
	err = sender.sendContent(ctx, to.Address, content)
	if err != nil && ctx.Err() != nil {
		return fmt.Errorf("wait for SMTP server: %w", ctx.Err())
	}
	// A server's reply often quotes the recipient, which must stay out of the log.
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("SMTP server answered %d", reply.Code)
	}
	return err
}

// sendContent uses net/smtp directly, because the email package's senders have no timeout.
// The connection closes when ctx ends.
func (sender *SMTPSender) sendContent(ctx context.Context, recipient string, content []byte) error {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", sender.server.Host)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := sender.startSession(connection)
	if err != nil {
		return err
	}
	if err := client.Mail(sender.from.Address); err != nil {
		return fmt.Errorf("send MAIL command: %w", err)
	}
	if err := client.Rcpt(recipient); err != nil {
		return fmt.Errorf("send RCPT command: %w", err)
	}
	writer, err := client.Data()
	if err != nil {
		return fmt.Errorf("send DATA command: %w", err)
	}
	if _, err := writer.Write(content); err != nil {
		return fmt.Errorf("write message: %w", err)
	}
	if err := writer.Close(); err != nil {
		return fmt.Errorf("finish message: %w", err)
	}
	_ = client.Quit() // The server has accepted the message.
	return nil
}

func (sender *SMTPSender) startSession(connection net.Conn) (*smtp.Client, error) {
	isImplicitTLS := sender.server.Scheme == "smtps"
	isLoopback := connection.RemoteAddr().(*net.TCPAddr).IP.IsLoopback()
	if isImplicitTLS {
		connection = tls.Client(connection, sender.tlsConfig)
	}
	client, err := smtp.NewClient(connection, sender.server.Hostname())
	if err != nil {
		return nil, fmt.Errorf("read SMTP greeting: %w", err)
	}
	// Some relays refuse the default name, "localhost".
	_, fromDomain, _ := strings.Cut(sender.from.Address, "@")
	if err := client.Hello(fromDomain); err != nil {
		return nil, fmt.Errorf("send EHLO command: %w", err)
	}
	if hasStartTLS, _ := client.Extension("STARTTLS"); !isImplicitTLS && (hasStartTLS || !isLoopback) {
		if err := client.StartTLS(sender.tlsConfig); err != nil {
			return nil, fmt.Errorf("start TLS: %w", err)
		}
	}
	if user := sender.server.User; user != nil {
		password, _ := user.Password()
		if err := client.Auth(smtp.PlainAuth("", user.Username(), password, sender.server.Hostname())); err != nil {
			return nil, fmt.Errorf("authenticate to SMTP server: %w", err)
		}
	}
	return client, nil
}
