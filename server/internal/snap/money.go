package snap

import (
	"fmt"
	"strconv"
	"strings"
)

const rupiahCurrencyCode = "IDR"

// money is SNAP's amount object. Value has two decimal places.
type money struct {
	Value    string `json:"value"`
	Currency string `json:"currency"`
}

func newMoney(rupiah int) money {
	return money{Value: fmt.Sprintf("%d.00", rupiah), Currency: rupiahCurrencyCode}
}

// parseRupiah never rounds, because a rounded amount could equal the fee.
func (m money) parseRupiah() (int, error) {
	if m.Currency != rupiahCurrencyCode {
		return 0, fmt.Errorf("currency %q is not %s", m.Currency, rupiahCurrencyCode)
	}
	rupiah, err := strconv.ParseInt(strings.TrimSuffix(m.Value, ".00"), 10, 32)
	if err != nil || rupiah <= 0 {
		return 0, fmt.Errorf("value %q is not a positive 32-bit integer", m.Value)
	}
	return int(rupiah), nil
}
