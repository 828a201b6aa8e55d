package config

import (
	"crypto/rsa"
	"encoding/json"
	"errors"
	"log/slog"
	"net/netip"
	"net/url"

	"lontar/server/internal/encryption"
)

// Database holds the only setting of the commands other than serve.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Serve holds the settings of the serve command. docs/deployment.md describes each.
type Serve struct {
	Database
	Listener
	SMTP
	Keyring         *encryption.Keyring `env:"ENCRYPTION_KEYS,notEmpty"`
	BlobDirectory   string              `env:"BLOB_DIRECTORY"`
	SMSCodesPerHour int                 `env:"SMS_CODES_PER_HOUR"`
	LogLevel        slog.Level          `env:"LOG_LEVEL" envDefault:"info"`

	// Each is nil when none of its variables is set.
	S3     *S3     `env:"-"`
	Kannel *Kannel `env:"-"`
	SNAP   *SNAP   `env:"-"`
}

// Listener says where and from whom the server accepts requests.
type Listener struct {
	HTTPAddress        string         `env:"HTTP_ADDR" envDefault:":8443"`
	MetricsAddress     string         `env:"METRICS_ADDR"`
	TLSCertificateFile string         `env:"TLS_CERT_FILE"`
	TLSKeyFile         string         `env:"TLS_KEY_FILE"`
	TrustedProxies     []netip.Prefix `env:"TRUSTED_PROXIES"`
	// Six officers share one IP address, and each refetches every loaded page of the queue after a
	// change. With five pages each and two changes a second, that is 3,600 requests a minute.
	RequestsPerMinute int `env:"IP_REQUESTS_PER_MINUTE" envDefault:"6000"`
}

// SMTP locates the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLSMode  string `env:"SMTP_TLS_MODE"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// S3 locates the bucket that replaces BLOB_DIRECTORY.
type S3 struct {
	Endpoint        url.URL `env:"S3_ENDPOINT,notEmpty"`
	Region          string  `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string  `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string  `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string  `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	UseVirtualHost  bool    `env:"S3_USE_VIRTUAL_HOST"`
}

// Kannel locates the SMS gateway.
type Kannel struct {
	URL      string `env:"KANNEL_URL,notEmpty"`
	Username string `env:"KANNEL_USERNAME,notEmpty"`
	Password string `env:"KANNEL_PASSWORD,notEmpty"`
	From     string `env:"KANNEL_FROM"`
}

// SNAP holds the values that the payment provider issues.
type SNAP struct {
	BaseURL           string          `env:"SNAP_BASE_URL,notEmpty"`
	PublicURL         string          `env:"SNAP_PUBLIC_URL,notEmpty"`
	ClientID          string          `env:"SNAP_CLIENT_ID,notEmpty"`
	ClientSecret      string          `env:"SNAP_CLIENT_SECRET,notEmpty"`
	PartnerID         string          `env:"SNAP_PARTNER_ID,notEmpty"`
	MerchantID        string          `env:"SNAP_MERCHANT_ID,notEmpty"`
	ChannelID         string          `env:"SNAP_CHANNEL_ID,notEmpty"`
	PrivateKey        *rsa.PrivateKey `env:"SNAP_PRIVATE_KEY_FILE,notEmpty,file"`
	ProviderPublicKey *rsa.PublicKey  `env:"SNAP_PROVIDER_PUBLIC_KEY_FILE,notEmpty,file"`
	TokenPath         string          `env:"SNAP_TOKEN_PATH"`
	CreatePath        string          `env:"SNAP_CREATE_PATH"`
	StatusPath        string          `env:"SNAP_STATUS_PATH"`
	NotificationPath  string          `env:"SNAP_NOTIFICATION_PATH"`
	StatusServiceCode string          `env:"SNAP_STATUS_SERVICE_CODE"`
	AdditionalInfo    json.RawMessage `env:"SNAP_ADDITIONAL_INFO"`
}

// ParseServe reads the settings of the serve command and reports every error at once.
func ParseServe(environ []string) (Serve, error) {
	settings, err := Parse[Serve](environ)
	var s3Err, kannelErr, snapErr error
	settings.S3, s3Err = parseOptional[S3](environ)
	settings.Kannel, kannelErr = parseOptional[Kannel](environ)
	settings.SNAP, snapErr = parseOptional[SNAP](environ)
	return settings, errors.Join(err, s3Err, kannelErr, snapErr, settings.validateTransport(), settings.validateBlobStore())
}

func (l Listener) validateTransport() error {
	if (l.TLSCertificateFile == "") != (l.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	if l.TLSCertificateFile == "" && len(l.TrustedProxies) == 0 {
		return errors.New("TLS is not configured: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES behind a TLS proxy")
	}
	return nil
}

func (s Serve) validateBlobStore() error {
	if (s.BlobDirectory == "") == (s.S3 == nil) {
		return errors.New("attachments need exactly one store: set either BLOB_DIRECTORY or the S3_ variables")
	}
	return nil
}
