package catalog

import (
	"strings"

	"lontar/server/api"
	"lontar/server/internal/normalize"
)

// trimText removes surrounding white space, and a translation that is blank.
func trimText(text api.LocalizedText) api.LocalizedText {
	return api.LocalizedText{ID: strings.TrimSpace(text.ID), En: normalize.TrimOptional(text.En)}
}

func trimOptionalText(text *api.LocalizedText) *api.LocalizedText {
	if text == nil {
		return nil
	}
	return new(trimText(*text))
}
