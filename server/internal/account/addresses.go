package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/normalize"
	"lontar/server/internal/problem"
)

const maxAddressCount = 10

// ListAddresses returns the resident's delivery addresses, oldest first.
func (s *Service) ListAddresses(ctx context.Context, actor auth.Actor) (api.AddressList, error) {
	rows, err := s.DB.ListAddresses(ctx, actor.UID)
	if err != nil {
		return api.AddressList{}, fmt.Errorf("list addresses of user %s: %w", actor.UID, err)
	}
	addresses := make([]api.Address, len(rows))
	for index, row := range rows {
		if addresses[index], err = s.convertAddress(row); err != nil {
			return api.AddressList{}, err
		}
	}
	return api.AddressList{Items: addresses}, nil
}

// CreateAddress adds a delivery address, which may be outside the regency.
func (s *Service) CreateAddress(ctx context.Context, actor auth.Actor, input api.AddressInput) (api.Address, error) {
	var address api.Address
	err := auth.RunWithUserLock(ctx, s.DB, actor, func(tx *database.Tx) error {
		addressCount, err := tx.CountAddresses(ctx, actor.UID)
		if err != nil {
			return fmt.Errorf("count addresses of user %s: %w", actor.UID, err)
		}
		if addressCount >= maxAddressCount {
			return problem.New(api.ErrorCodeAddressLimitReached, "a resident can save at most %d addresses", maxAddressCount).
				WithParam("limit", maxAddressCount)
		}
		address, err = s.insertAddress(ctx, tx, actor, input)
		return err
	})
	return address, err
}

// UpdateAddress replaces a delivery address. An application that chose it keeps its snapshot.
func (s *Service) UpdateAddress(ctx context.Context, actor auth.Actor, addressID uuid.UUID, input api.AddressInput) (api.Address, error) {
	ciphertext, err := s.Keyring.EncryptJSON(normalizeAddress(input))
	if err != nil {
		return api.Address{}, err
	}
	row, err := s.DB.UpdateAddress(ctx, database.UpdateAddressParams{ID: addressID, UID: actor.UID, Ciphertext: ciphertext})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Address{}, problem.NewNotFound("address")
	}
	if err != nil {
		return api.Address{}, fmt.Errorf("update address %s: %w", addressID, err)
	}
	return s.convertAddress(row)
}

// DeleteAddress deletes a delivery address. An application that chose it keeps its snapshot.
func (s *Service) DeleteAddress(ctx context.Context, actor auth.Actor, addressID uuid.UUID) error {
	rowCount, err := s.DB.DeleteAddress(ctx, database.DeleteAddressParams{ID: addressID, UID: actor.UID})
	if err != nil {
		return fmt.Errorf("delete address %s: %w", addressID, err)
	}
	if rowCount == 0 {
		return problem.NewNotFound("address")
	}
	return nil
}

// insertFirstAddress does nothing when the resident has an address, so profile setup can be retried.
func (s *Service) insertFirstAddress(ctx context.Context, tx *database.Tx, actor auth.Actor, input api.AddressInput) error {
	addressCount, err := tx.CountAddresses(ctx, actor.UID)
	if err != nil {
		return fmt.Errorf("count addresses of user %s: %w", actor.UID, err)
	}
	if addressCount > 0 {
		return nil
	}
	_, err = s.insertAddress(ctx, tx, actor, input)
	return err
}

func (s *Service) insertAddress(ctx context.Context, tx *database.Tx, actor auth.Actor, input api.AddressInput) (api.Address, error) {
	ciphertext, err := s.Keyring.EncryptJSON(normalizeAddress(input))
	if err != nil {
		return api.Address{}, err
	}
	row, err := tx.InsertAddress(ctx, database.InsertAddressParams{ID: uuid.New(), UID: actor.UID, Ciphertext: ciphertext})
	if err != nil {
		return api.Address{}, fmt.Errorf("insert address of user %s: %w", actor.UID, err)
	}
	return s.convertAddress(row)
}

func (s *Service) convertAddress(row database.Address) (api.Address, error) {
	address := api.Address{ID: row.ID, UID: row.UID}
	if err := s.Keyring.DecryptJSON(row.Ciphertext, &address); err != nil {
		return api.Address{}, fmt.Errorf("read address %s: %w", row.ID, err)
	}
	return address, nil
}

func normalizeAddress(input api.AddressInput) api.AddressInput {
	return api.AddressInput{
		Label:      normalize.CollapseWhitespace(input.Label),
		Recipient:  normalize.CollapseWhitespace(input.Recipient),
		Line:       normalize.CollapseWhitespace(input.Line),
		Village:    normalize.CollapseWhitespace(input.Village),
		District:   normalize.CollapseWhitespace(input.District),
		PostalCode: input.PostalCode,
	}
}
