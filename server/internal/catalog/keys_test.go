package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestFieldKeyIsGeneratedFromTheLabel(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)

	for expectedKey, label := range map[string]api.LocalizedText{
		"husbandsName":          {ID: "Nama suami", En: new("Husband’s name")},
		"namaSuami":             {ID: "  NAMA   suami "},
		"rtRw":                  {ID: "RT/RW"},
		"field2Saksi":           {ID: "2 saksi"},
		"field":                 {ID: "ꦗꦼꦤꦼꦁ"},
		strings.Repeat("a", 60): {ID: strings.Repeat("a", 500)},
	} {
		input := newTypeInput(api.FieldDef{Label: label, Type: api.FieldTypeText})
		input.Name = api.LocalizedText{ID: expectedKey}

		assert.Equal(t, expectedKey, createDocumentType(admin, input).FormFields[0].Key)
	}
}

func TestGeneratedFieldKeyAvoidsTheKeysOfLaterFields(t *testing.T) {
	t.Parallel()

	created := createDocumentType(newAdmin(t), newTypeInput(newTextField("Amended field")))

	assert.Equal(t, []string{"amendedField2", "amendedField", "newValue"}, listFieldKeys(created.FormFields))
}

func TestGeneratedKindsAreUniqueAcrossRequiredAndOptionalAttachments(t *testing.T) {
	t.Parallel()
	input := newTypeInput()
	input.RequiredAttachments = []api.AttachmentDef{newAttachment("Surat RT/RW")}
	input.OptionalAttachments = []api.AttachmentDef{newAttachment("Surat RT & RW")}

	created := createDocumentType(newAdmin(t), input)

	assert.Equal(t, []string{"suratRtRw"}, listAttachmentKinds(created.RequiredAttachments))
	assert.Equal(t, []string{"suratRtRw2"}, listAttachmentKinds(created.OptionalAttachments))
}

func TestOptionValuesAreGeneratedFromTheLabels(t *testing.T) {
	t.Parallel()

	created := createDocumentType(newAdmin(t), newTypeInput(newSelectField("Golongan darah", "A+", "A-", "0", "Tidak tahu")))

	assert.Equal(t, []string{"a", "a2", "option0", "tidakTahu"}, listOptionValues(created.FormFields[0]))
}

func TestRelabelledFieldKeepsItsKey(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) {
		input.FormFields[0].Label = api.LocalizedText{ID: "Kota kelahiran"}
	})

	assert.Equal(t, "birthPlace", apitest.Decode[api.DocumentType](response).FormFields[0].Key)
}
