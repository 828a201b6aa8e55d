package live

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"lontar/server/internal/application"
	"lontar/server/internal/auth"
)

const changeLogCapacity = 1024

// changeLog is a ring buffer of the latest changes that one LISTEN connection received.
// It is not safe for concurrent use.
type changeLog struct {
	// cursorPrefix is random, so no other replica or LISTEN connection accepts this log's cursors.
	cursorPrefix string
	changeCount  uint64
	changes      [changeLogCapacity]application.Change
}

func newChangeLog() *changeLog {
	return &changeLog{cursorPrefix: uuid.NewString() + "/"}
}

func (l *changeLog) appendChange(change application.Change) {
	l.changes[l.changeCount%changeLogCapacity] = change
	l.changeCount++
}

func (l *changeLog) getCursor() string {
	return l.cursorPrefix + strconv.FormatUint(l.changeCount, 10)
}

// isUnchangedSince reports whether the log holds every change after cursor, and actor may read none of them.
func (l *changeLog) isUnchangedSince(cursor string, actor auth.Actor) bool {
	startIndex, isValid := l.parseCursor(cursor)
	if !isValid || l.changeCount-startIndex > changeLogCapacity {
		return false
	}
	for index := startIndex; index < l.changeCount; index++ {
		if isVisibleTo(l.changes[index%changeLogCapacity], actor) {
			return false
		}
	}
	return true
}

func (l *changeLog) parseCursor(cursor string) (index uint64, isValid bool) {
	digits, hasPrefix := strings.CutPrefix(cursor, l.cursorPrefix)
	index, err := strconv.ParseUint(digits, 10, 64)
	return index, hasPrefix && err == nil && index <= l.changeCount
}

func isVisibleTo(change application.Change, actor auth.Actor) bool {
	if actor.IsStaff() {
		return change.IsVisibleToStaff
	}
	return change.OwnerUID != nil && *change.OwnerUID == actor.UID
}
