package database

import (
	"encoding"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies the 16 bytes of a uuid.UUID. By default pgx uses the type's sql.Scanner and
// driver.Valuer methods, which convert each value to text and back.
type uuidCodec struct{ pgtype.UUIDCodec }

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return binaryUUIDPlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

// binaryUUIDPlan does not handle NULL, which pgx itself maps to and from a nil pointer.
type binaryUUIDPlan struct{}

func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	data, err := value.(encoding.BinaryMarshaler).MarshalBinary()
	return append(buffer, data...), err
}

func (binaryUUIDPlan) Scan(data []byte, target any) error {
	return target.(*uuid.UUID).UnmarshalBinary(data)
}
