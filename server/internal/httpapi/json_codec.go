package httpapi

import (
	"github.com/bytedance/sonic"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses with sonic, which is faster, and decodes requests with encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return sonic.Marshal(value)
}

// The setting is process-wide and not synchronized, so it cannot be made in NewRouter.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
