package apitest

import (
	"net/http"
	"slices"
	"strings"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
)

const regionsCSV = `district_code,district_name,village_code,village_name,postal_code
34.04.01,Gamping,34.04.01.2001,Balecatur,55295
34.04.07,Depok,34.04.07.2001,Caturtunggal,55281
34.04.07,Depok,34.04.07.2002,Maguwoharjo,55282
34.04.07,Depok,34.04.07.2003,Condongcatur,55283
`

// GetDocumentType returns the current definition of the first type that has code.
func (s *Server) GetDocumentType(code api.DocumentCode) api.DocumentType {
	s.t.Helper()
	documentTypes, err := s.DB.ListDocumentTypes(s.t.Context())
	require.NoError(s.t, err)
	index := slices.IndexFunc(documentTypes, func(documentType api.DocumentType) bool { return documentType.Code == code })
	require.GreaterOrEqual(s.t, index, 0, "no document type has code %s", code)
	return documentTypes[index]
}

// EditDocumentType applies edit to the first type that has code and stores the new revision.
func (s *Server) EditDocumentType(code api.DocumentCode, edit func(input *api.DocumentTypeInput)) api.DocumentType {
	s.t.Helper()
	documentType := s.GetDocumentType(code)
	input := catalog.ConvertToInput(documentType)
	edit(&input)
	documentType, err := s.Catalog.UpdateDocumentType(s.t.Context(), auth.Actor{Role: api.RoleAdmin}, documentType.ID, input)
	require.NoError(s.t, err)
	return documentType
}

// SaveOffice applies edit to the details of an office that opens on Mondays, and stores them.
func (s *Server) SaveOffice(edit func(office *api.OfficeInput)) {
	s.t.Helper()
	office := api.OfficeInput{
		Name:     api.LocalizedText{ID: "Dinas Kependudukan dan Pencatatan Sipil"},
		Regency:  api.LocalizedText{ID: "Kabupaten Sukamaju"},
		Address:  "Jl. Merdeka No. 1, Sukamaju",
		TimeZone: "Asia/Jakarta",
		Hours:    []api.OpeningHours{{Weekday: 1, Opens: "08:00", Closes: "15:00"}},
	}
	edit(&office)
	s.NewUser(api.RoleAdmin).Put("/office", office).RequireStatus(http.StatusOK)
}

func (s *Server) installCatalog() {
	s.t.Helper()
	require.NoError(s.t, s.Catalog.InstallDefaults(s.t.Context()))
	_, err := s.Catalog.ImportRegions(s.t.Context(), strings.NewReader(regionsCSV))
	require.NoError(s.t, err)
}
