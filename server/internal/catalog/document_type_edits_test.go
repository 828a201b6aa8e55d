package catalog_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func TestCreatedTypeIsListedLast(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)

	created := createDocumentType(admin, newTypeInput())

	documentTypes := listDocumentTypes(admin)
	assert.Equal(t, created, documentTypes[len(documentTypes)-1])
}

func TestCreateTypeReturnsEmptyListsForNullOnes(t *testing.T) {
	t.Parallel()
	input := newTypeInput(newTextField("Nama suami"))
	input.RequiredAttachments = []api.AttachmentDef{newAttachment("Surat nikah")}

	response := newAdmin(t).Post("/document-types", input)

	response.RequireStatus(http.StatusCreated)
	assert.NotContains(t, string(response.Body), "null")
}

func TestCreateTypeTrimsText(t *testing.T) {
	t.Parallel()
	input := newTypeInput()
	input.Name.ID = " Akta Perkawinan\n"

	assert.Equal(t, "Akta Perkawinan", createDocumentType(newAdmin(t), input).Name.ID)
}

func TestCreateTypeDropsABlankTranslation(t *testing.T) {
	t.Parallel()
	input := newTypeInput()
	input.Name.En = new("  ")

	assert.Nil(t, createDocumentType(newAdmin(t), input).Name.En)
}

func TestUpdatedTypeKeepsItsIndexInTheList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	updated := server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.ServiceDays = 7 })

	assert.Equal(t, 7, updated.ServiceDays)
	assert.Equal(t, updated, listDocumentTypes(server.NewUser(api.RoleResident))[0])
}

func TestOnlyStaffListAnInactiveType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	inactiveType := server.EditDocumentType(api.DocumentCodeKK, func(input *api.DocumentTypeInput) { input.Active = false })

	assert.Contains(t, listDocumentTypes(server.NewUser(api.RoleOfficer)), inactiveType)
	assert.NotContains(t, listTypeNames(listDocumentTypes(server.NewUser(api.RoleResident))), "Family card (KK)")
}

func TestResidentListsAReactivatedType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.EditDocumentType(api.DocumentCodeKK, func(input *api.DocumentTypeInput) { input.Active = false })

	reactivatedType := server.EditDocumentType(api.DocumentCodeKK, func(input *api.DocumentTypeInput) { input.Active = true })

	assert.Contains(t, listDocumentTypes(server.NewUser(api.RoleResident)), reactivatedType)
}

func TestUpdateUnknownTypeIsNotFound(t *testing.T) {
	t.Parallel()

	response := newAdmin(t).Put("/document-types/"+uuid.NewString(), newTypeInput())

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUpdateTypeRefusesAnotherCode(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Code = api.DocumentCodeOTHER })

	response.RequireFieldErrors(problem.Fields{"code": api.FieldErrorCodeProtected})
}

func TestUpdateTypeAcceptsAFeeWithAGateway(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Fee = 25_000 })

	assert.Equal(t, 25_000, apitest.Decode[api.DocumentType](response).Fee)
}

func TestUpdateTypeRefusesAFeeWithoutAGateway(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP,
		func(input *api.DocumentTypeInput) { input.Fee = 25_000 }, apitest.WithoutPaymentGateway)

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodePaymentsUnavailable)
}

func TestCreateTypeRefusesAFeeWithoutAGateway(t *testing.T) {
	t.Parallel()
	input := newTypeInput()
	input.Fee = 1

	response := newAdmin(t, apitest.WithoutPaymentGateway).Post("/document-types", input)

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodePaymentsUnavailable)
}

func TestCreateFreeTypeNeedsNoGateway(t *testing.T) {
	t.Parallel()

	response := newAdmin(t, apitest.WithoutPaymentGateway).Post("/document-types", newTypeInput())

	response.RequireStatus(http.StatusCreated)
}

func TestUpdateTypeAdvancesItsRevision(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.ServiceDays = 7 })

	assert.Equal(t, 2, apitest.Decode[api.DocumentType](response).Revision)
}

func TestUpdateTypeRefusesAStaleRevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	staleType := server.GetDocumentType(api.DocumentCodeKTP)
	currentType := server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.ServiceDays = 7 })

	response := server.NewUser(api.RoleAdmin).Put(getTypePath(staleType), catalog.ConvertToInput(staleType))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeRevisionConflict)
	assert.Equal(t, currentType, server.GetDocumentType(api.DocumentCodeKTP))
}

func TestUpdateTypeRefusesAMissingRevision(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.ExpectedRevision = 0 })

	response.RequireProblem(http.StatusConflict, api.ErrorCodeRevisionConflict)
}

func TestOneOfConcurrentTypeUpdatesSucceeds(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)
	documentType := listDocumentTypes(admin)[0]

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response {
		return admin.Put(getTypePath(documentType), catalog.ConvertToInput(documentType))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}
