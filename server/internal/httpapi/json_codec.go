package httpapi

import (
	"github.com/bytedance/sonic"
	"github.com/oapi-codegen/runtime"
)

// By default sonic parses the output of each MarshalJSON method, such as that of every time.Time.
var responseEncoder = sonic.Config{NoValidateJSONMarshaler: true}.Froze()

// jsonCodec encodes responses with sonic, which is faster, and decodes requests with encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return responseEncoder.Marshal(value)
}

// The setting is process-wide and not synchronized, so it cannot be made in NewRouter.
func init() {
	runtime.SetJSONCodec(jsonCodec{})
}
