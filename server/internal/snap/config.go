package snap

import (
	"cmp"
	"crypto/rsa"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"strings"
)

// Config holds the values that a provider issues to a merchant.
type Config struct {
	// BaseURL is the HTTPS address of the provider's API.
	BaseURL string
	// PublicURL is the HTTPS address of this server, for the return page and notifications.
	PublicURL    string
	ClientID     string
	ClientSecret string
	PartnerID    string
	MerchantID   string
	ChannelID    string
	// PrivateKey signs token requests. The provider holds its public key.
	PrivateKey *rsa.PrivateKey
	// ProviderPublicKey verifies notifications.
	ProviderPublicKey *rsa.PublicKey

	// Providers differ in the remaining fields. An empty one selects the standard's value.
	TokenPath         string
	CreatePath        string
	StatusPath        string
	NotificationPath  string
	StatusServiceCode string
	// AdditionalInfo is a JSON object that is sent with each new charge.
	AdditionalInfo json.RawMessage
}

func (c *Config) applyDefaults() {
	c.TokenPath = cmp.Or(c.TokenPath, "/v1.0/access-token/b2b")
	c.CreatePath = cmp.Or(c.CreatePath, "/v1.0/debit/payment-host-to-host")
	c.StatusPath = cmp.Or(c.StatusPath, "/v1.0/debit/status")
	c.NotificationPath = cmp.Or(c.NotificationPath, "/v1.0/debit/notify")
	c.StatusServiceCode = cmp.Or(c.StatusServiceCode, "54")
}

// normalizeSlashes makes each base URL and path joinable by concatenation.
func (c *Config) normalizeSlashes() {
	c.BaseURL = strings.TrimRight(c.BaseURL, "/")
	c.PublicURL = strings.TrimRight(c.PublicURL, "/")
	for _, path := range []*string{&c.TokenPath, &c.CreatePath, &c.StatusPath, &c.NotificationPath} {
		*path = "/" + strings.TrimLeft(*path, "/")
	}
}

func (c *Config) validate() error {
	switch {
	case !isHTTPSURL(c.BaseURL):
		return fmt.Errorf("BaseURL %q is not an HTTPS URL", c.BaseURL)
	case !isHTTPSURL(c.PublicURL):
		return fmt.Errorf("PublicURL %q is not an HTTPS URL", c.PublicURL)
	case c.PrivateKey == nil || c.ProviderPublicKey == nil:
		return errors.New("PrivateKey and ProviderPublicKey are required")
	case len(c.AdditionalInfo) > 0 && json.Unmarshal(c.AdditionalInfo, new(map[string]any)) != nil:
		return errors.New("AdditionalInfo is not a JSON object")
	default:
		return nil
	}
}

func (c *Config) getNotificationURL() string {
	return c.PublicURL + c.NotificationPath
}

func isHTTPSURL(rawURL string) bool {
	parsedURL, err := url.Parse(rawURL)
	return err == nil && parsedURL.Scheme == "https" && parsedURL.Host != ""
}
