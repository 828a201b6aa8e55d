package catalog

import (
	"context"
	"fmt"
	"io"

	"lontar/server/api"
	"lontar/server/internal/database"
)

// RegionCounts is the size of an import.
type RegionCounts struct {
	DistrictCount int
	VillageCount  int
}

// ListRegions returns the districts with their villages, both sorted by name.
func (s *Service) ListRegions(ctx context.Context) (api.DistrictList, error) {
	villages, err := s.DB.ListVillages(ctx)
	if err != nil {
		return api.DistrictList{}, fmt.Errorf("list villages: %w", err)
	}
	districts := []api.District{}
	for index, village := range villages {
		if index == 0 || village.DistrictCode != villages[index-1].DistrictCode {
			districts = append(districts, api.District{Code: village.DistrictCode, Name: village.DistrictName})
		}
		district := &districts[len(districts)-1]
		district.Villages = append(district.Villages, api.Village{
			Code: village.Code, Name: village.Name, PostalCode: village.PostalCode,
		})
	}
	return api.DistrictList{Items: districts}, nil
}

// HasVillage reports whether ListRegions has villageName under districtName.
func (s *Service) HasVillage(ctx context.Context, districtName, villageName string) (bool, error) {
	exists, err := s.DB.HasVillage(ctx, database.HasVillageParams{DistrictName: districtName, Name: villageName})
	if err != nil {
		return false, fmt.Errorf("look up village: %w", err)
	}
	return exists, nil
}

// ImportRegions replaces every region with those of a CSV file, or changes nothing on an error.
// The columns are district_code, district_name, village_code, village_name and postal_code.
func (s *Service) ImportRegions(ctx context.Context, file io.Reader) (RegionCounts, error) {
	rows, err := readRegionRows(file)
	if err != nil {
		return RegionCounts{}, err
	}
	if err := validateRegionRows(rows); err != nil {
		return RegionCounts{}, err
	}

	villages := make([]database.InsertVillagesParams, len(rows))
	districtCodes := map[string]bool{}
	for index, row := range rows {
		villages[index] = database.InsertVillagesParams{
			Code:         row.values[columnVillageCode],
			Name:         row.values[columnVillageName],
			PostalCode:   row.values[columnPostalCode],
			DistrictCode: row.values[columnDistrictCode],
			DistrictName: row.values[columnDistrictName],
		}
		districtCodes[row.values[columnDistrictCode]] = true
	}
	if err := s.replaceVillages(ctx, villages); err != nil {
		return RegionCounts{}, fmt.Errorf("store %d villages: %w", len(villages), err)
	}
	return RegionCounts{DistrictCount: len(districtCodes), VillageCount: len(villages)}, nil
}

func (s *Service) replaceVillages(ctx context.Context, villages []database.InsertVillagesParams) error {
	return s.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.LockVillages(ctx); err != nil {
			return err
		}
		if err := tx.DeleteVillages(ctx); err != nil {
			return err
		}
		_, err := tx.InsertVillages(ctx, villages)
		return err
	})
}
