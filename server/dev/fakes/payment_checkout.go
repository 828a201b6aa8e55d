package fakes

import (
	"embed"
	"encoding/json"
	"fmt"
	"html/template"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5"

	"lontar/server/internal/locale"
	"lontar/server/internal/payment"
)

// ChargesPath is the path on the API's router at which PaymentGateway.NewHandler is mounted.
const ChargesPath = "/dev/charges"

//go:embed payment_checkout.gohtml payment_checkout.css
var checkoutFiles embed.FS

var checkoutPage = template.Must(template.ParseFS(checkoutFiles, "payment_checkout.gohtml"))

var selectableOutcomes = []payment.Outcome{payment.OutcomePaid, payment.OutcomeCancelled, payment.OutcomeFailed}

// NewHandler serves the checkout page and the route that sets the outcome of a charge.
func (g *PaymentGateway) NewHandler() http.Handler {
	router := chi.NewRouter()
	router.Get("/{providerRef}/checkout", g.serveCheckoutPage)
	router.Get("/checkout.css", func(w http.ResponseWriter, r *http.Request) {
		http.ServeFileFS(w, r, checkoutFiles, "payment_checkout.css")
	})
	router.Post("/{providerRef}", g.handleOutcomeRequest)
	return router
}

func (g *PaymentGateway) serveCheckoutPage(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	charge, exists := g.findCharge(chi.URLParam(r, "providerRef"))
	if !exists {
		charge.Outcome = payment.OutcomeNotFound
		w.WriteHeader(http.StatusNotFound)
	}
	// A write error means that the client disconnected.
	_ = checkoutPage.Execute(w, map[string]any{
		"ProviderRef": charge.ProviderRef,
		"Outcome":     charge.Outcome,
		"Amount":      locale.FormatRupiah(charge.Amount),
	})
}

func (g *PaymentGateway) handleOutcomeRequest(w http.ResponseWriter, r *http.Request) {
	var body struct {
		Outcome payment.Outcome `json:"outcome"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil || !slices.Contains(selectableOutcomes, body.Outcome) {
		http.Error(w, fmt.Sprintf("body must be JSON with an outcome from %v", selectableOutcomes), http.StatusBadRequest)
		return
	}
	if err := g.SetOutcome(chi.URLParam(r, "providerRef"), body.Outcome); err != nil {
		http.Error(w, err.Error(), http.StatusNotFound)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
