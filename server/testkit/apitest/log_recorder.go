package apitest

import (
	"encoding/json"
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/internal/server"
)

// LogRecorder keeps a server's log as JSON lines. Its zero value is ready for use.
type LogRecorder struct {
	mutex sync.Mutex
	text  strings.Builder
}

// WithLogRecorder sends the server's records of every level to recorder.
func WithLogRecorder(recorder *LogRecorder) Option {
	return func(deps *server.Dependencies) {
		deps.Logger = slog.New(slog.NewJSONHandler(recorder, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}
}

func (r *LogRecorder) Write(line []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.Write(line)
}

func (r *LogRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.text.String()
}

// FindRecords returns the attributes of each record that has message, oldest first.
func (r *LogRecorder) FindRecords(t testing.TB, message string) []map[string]any {
	t.Helper()
	var records []map[string]any
	for line := range strings.Lines(r.String()) {
		var record map[string]any
		require.NoError(t, json.Unmarshal([]byte(line), &record))
		if record[slog.MessageKey] != message {
			continue
		}
		for _, key := range []string{slog.TimeKey, slog.LevelKey, slog.MessageKey} {
			delete(record, key)
		}
		records = append(records, record)
	}
	return records
}
