package application

import (
	"context"
	"errors"
	"fmt"

	"lontar/server/api"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// personalData is the plaintext of an application's encrypted columns.
type personalData struct {
	formData        api.FormData
	applicant       *api.Applicant
	deliveryAddress *api.AddressInput
	// previousValues holds, by item, the values at the time of the latest return.
	previousValues map[string]string
}

func (s *Service) decryptPersonalData(row database.Application) (personalData, error) {
	data := personalData{}
	err := errors.Join(
		s.Keyring.DecryptJSON(row.FormCiphertext, &data.formData),
		s.Keyring.DecryptJSON(row.ApplicantCiphertext, &data.applicant),
		s.Keyring.DecryptJSON(row.AddressCiphertext, &data.deliveryAddress),
		s.Keyring.DecryptJSON(row.PreviousValuesCiphertext, &data.previousValues),
	)
	if err != nil {
		return data, fmt.Errorf("decrypt application %s: %w", row.ID, err)
	}
	if data.formData == nil {
		data.formData = api.FormData{}
	}
	return data, nil
}

// setSubmittedData stores the applicant snapshot with its NIK index, and the validated form.
func (s *Service) setSubmittedData(row *database.Application, applicant api.Applicant, formData api.FormData) (err error) {
	row.NIKIndex = s.ComputeNIKIndex(applicant.NIK)
	if row.ApplicantCiphertext, err = s.Keyring.EncryptJSON(applicant); err != nil {
		return err
	}
	row.FormCiphertext, err = s.Keyring.EncryptJSON(formData)
	return err
}

// ComputeNIKIndex returns the value of the nik_index column for nik.
func (s *Service) ComputeNIKIndex(nik string) []byte {
	return s.Keyring.ComputeHMAC("NIK index", nik)
}

// loadOwnerProfile returns the owner's current profile, which can differ from the snapshot.
func (s *Service) loadOwnerProfile(ctx context.Context, t *transition) (api.Applicant, error) {
	var profile api.Applicant
	owner, err := t.tx.GetUser(ctx, t.row.UID)
	if err != nil {
		return profile, fmt.Errorf("get user %s: %w", t.row.UID, err)
	}
	if owner.ProfileCiphertext == nil {
		return profile, problem.New(api.ErrorCodeProfileRequired, "a profile must be saved before submitting")
	}
	if err := s.Keyring.DecryptJSON(owner.ProfileCiphertext, &profile); err != nil {
		return profile, fmt.Errorf("decrypt profile of user %s: %w", t.row.UID, err)
	}
	return profile, nil
}
