package main

import (
	"encoding/json"
	"net/http"
	"time"

	"lontar/server/dev/fakes"
	"lontar/server/internal/identifier"
)

// ServeHTTP takes the Date header from the dev clock, because the app derives its edit times from it.
func (s *devServer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Date", s.clock.Now().Format(http.TimeFormat))
	s.Router.ServeHTTP(w, r)
}

func (s *devServer) addRoutes() {
	s.Router.Get("/dev/codes", s.getLatestCode)
	s.Router.Post("/dev/clock", s.advanceClock)
	s.Router.Mount(fakes.ChargesPath, s.gateway.NewHandler())
}

func (s *devServer) getLatestCode(w http.ResponseWriter, r *http.Request) {
	normalizedIdentifier, err := identifier.Normalize(r.URL.Query().Get("identifier"))
	if err != nil {
		http.Error(w, "identifier is not an email address or a mobile number", http.StatusBadRequest)
		return
	}
	code := s.codeSender.GetLatestCode(normalizedIdentifier)
	if code == "" {
		http.Error(w, "no code was sent to "+normalizedIdentifier, http.StatusNotFound)
		return
	}
	writeJSON(w, map[string]string{"code": code})
}

func (s *devServer) advanceClock(w http.ResponseWriter, r *http.Request) {
	var input struct {
		AdvanceSeconds uint32 `json:"advanceSeconds"`
	}
	if err := json.NewDecoder(r.Body).Decode(&input); err != nil {
		http.Error(w, "advanceSeconds must be a non-negative integer", http.StatusBadRequest)
		return
	}
	s.clock.Advance(time.Duration(input.AdvanceSeconds) * time.Second)
	writeJSON(w, map[string]time.Time{"now": s.clock.Now()})
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json")
	// A write error means that the client disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
