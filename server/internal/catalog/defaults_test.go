package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/testkit/apitest"
	"lontar/server/testkit/testdb"
)

func TestDefaultCatalogueListsSixTypesInOrder(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)

	documentTypes := listDocumentTypes(resident)

	assert.Equal(t, []string{
		"Identity card (KTP)", "Family card (KK)", "Children’s identity card (KIA)",
		"Birth certificate", "Death certificate", "Moving letter",
	}, listTypeNames(documentTypes))
}

func TestDefaultTypesAreFree(t *testing.T) {
	t.Parallel()

	for _, documentType := range listDocumentTypes(newAdmin(t)) {
		assert.Zero(t, documentType.Fee, documentType.Name.ID)
	}
}

func TestDefaultTypesAreTranslatedToEnglish(t *testing.T) {
	t.Parallel()

	for _, documentType := range listDocumentTypes(newAdmin(t)) {
		for _, text := range listTexts(documentType) {
			require.NotNil(t, text, "%s lacks instructions or a hint", documentType.Name.ID)
			assert.NotNil(t, text.En, text.ID)
		}
	}
}

func TestDefaultTypesPassRequestValidation(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)

	for _, documentType := range listDocumentTypes(admin) {
		admin.Put(getTypePath(documentType), catalog.ConvertToInput(documentType)).RequireStatus(http.StatusOK)
	}
}

func TestIdentityCardRequiresAttachmentsByReason(t *testing.T) {
	t.Parallel()
	identityCard := apitest.NewServer(t).GetDocumentType(api.DocumentCodeKTP)

	for reason, expectedKinds := range map[api.Reason][]string{
		api.ReasonNew:       {"familyCard", "applicantPhoto"},
		api.ReasonLost:      {"familyCard", "applicantPhoto", "policeReport"},
		api.ReasonDamaged:   {"familyCard", "applicantPhoto", "damagedDocument"},
		api.ReasonAmendment: {"familyCard", "applicantPhoto", "oldDocument", "proofOfChange"},
	} {
		attachments := catalog.SelectAttachments(identityCard.RequiredAttachments, reason)

		assert.Equal(t, expectedKinds, listAttachmentKinds(attachments), reason)
	}
}

func TestOnlyAnAmendmentIncludesTheAmendmentFields(t *testing.T) {
	t.Parallel()
	childCard := apitest.NewServer(t).GetDocumentType(api.DocumentCodeKIA)

	for reason, expectedKeys := range map[api.Reason][]string{
		api.ReasonNew:       {"childName", "birthCertificateNumber", "childBirthDate"},
		api.ReasonAmendment: {"childName", "birthCertificateNumber", "childBirthDate", "amendedField", "newValue"},
	} {
		assert.Equal(t, expectedKeys, listFieldKeys(catalog.SelectFields(childCard, reason)), reason)
	}
}

func TestInstallDefaultsLeavesAnEditedCatalogueUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin := server.NewUser(api.RoleAdmin)
	server.EditDocumentType(api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { input.Active = false })
	expectedTypes := listDocumentTypes(admin)

	require.NoError(t, server.Catalog.InstallDefaults(t.Context()))

	assert.Equal(t, expectedTypes, listDocumentTypes(admin))
}

func TestConcurrentInstallDefaultsStoresEachTypeOnce(t *testing.T) {
	t.Parallel()
	service := &catalog.Service{DB: testdb.Open(t)}

	var group errgroup.Group
	for range 4 {
		group.Go(func() error { return service.InstallDefaults(t.Context()) })
	}

	require.NoError(t, group.Wait())
	documentTypes, err := service.DB.ListDocumentTypes(t.Context())
	require.NoError(t, err)
	assert.Len(t, documentTypes, 6)
}

func listTexts(documentType api.DocumentType) []*api.LocalizedText {
	texts := []*api.LocalizedText{&documentType.Name, documentType.Instructions}
	for _, attachment := range catalog.ListAttachments(documentType) {
		texts = append(texts, &attachment.Label, attachment.Hint)
	}
	for _, field := range documentType.FormFields {
		texts = append(texts, &field.Label)
		for _, option := range field.Options {
			texts = append(texts, &option.Label)
		}
	}
	return texts
}
