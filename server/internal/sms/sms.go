// Package sms sends text messages through the HTTP interface of a Kannel gateway.
package sms

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
	"unicode"
)

const (
	requestTimeout  = 10 * time.Second
	defaultValidity = 24 * time.Hour
	codingUCS2      = "2"
)

// Config describes the gateway and its sendsms-user. That group needs `concatenation = true` and
// `max-messages` above 1, or Kannel accepts a long text and silently truncates it to one SMS.
type Config struct {
	// URL is the full address of the endpoint, such as http://localhost:13013/cgi-bin/sendsms.
	URL      string
	Username string
	Password string
	// From is the sender ID. When it is empty the gateway uses its own default.
	From string
}

// Sender submits messages to the gateway. It is safe for concurrent use.
type Sender struct {
	config   Config
	client   *http.Client
	validity time.Duration
}

// NewSender validates config. It does not connect.
func NewSender(config Config) (*Sender, error) {
	endpoint, err := url.Parse(config.URL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return nil, fmt.Errorf("SMS gateway URL is %q, expected an absolute http or https URL", config.URL)
	}
	client := &http.Client{
		Timeout: requestTimeout,
		// A redirect would forward the password header to another address.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Sender{config: config, client: client, validity: defaultValidity}, nil
}

// WithValidity returns a Sender whose undelivered messages the network discards after validity.
func (s *Sender) WithValidity(validity time.Duration) *Sender {
	return &Sender{config: s.config, client: s.client, validity: validity}
}

// SendMessage submits body for the E.164 number identifier. An SMS has no subject.
// The request is a POST, which keeps the number, the text and the password out of URLs.
func (s *Sender) SendMessage(ctx context.Context, identifier, _, body string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.config.URL, strings.NewReader(body))
	if err != nil {
		return fmt.Errorf("build SMS request: %w", err)
	}
	request.Header.Set("Content-Type", "text/plain; charset=UTF-8")
	request.Header.Set("X-Kannel-Username", s.config.Username)
	request.Header.Set("X-Kannel-Password", s.config.Password)
	request.Header.Set("X-Kannel-From", s.config.From)
	request.Header.Set("X-Kannel-To", identifier)
	request.Header.Set("X-Kannel-Validity", strconv.Itoa(int(s.validity.Minutes())))
	// The default 7-bit coding replaces a character such as U+2019 with a question mark.
	if strings.ContainsFunc(body, isNonASCII) {
		request.Header.Set("X-Kannel-Coding", codingUCS2)
	}

	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("send SMS: %w", err)
	}
	defer response.Body.Close()
	// The response body is left out because it can quote the recipient, and callers log errors.
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("send SMS: gateway returned status %d, expected %d", response.StatusCode, http.StatusAccepted)
	}
	return nil
}

func isNonASCII(character rune) bool {
	return character > unicode.MaxASCII
}
