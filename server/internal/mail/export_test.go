package mail

import (
	"crypto/tls"
	"crypto/x509"

	gomail "github.com/wneessen/go-mail"
)

// TrustCertificate replaces the system's certificate authorities with one certificate.
func (s *Sender) TrustCertificate(certificate *x509.Certificate) {
	authorities := x509.NewCertPool()
	authorities.AddCert(certificate)
	s.options = append(s.options, gomail.WithTLSConfig(&tls.Config{RootCAs: authorities, ServerName: s.host}))
}
