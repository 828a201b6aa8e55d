package live

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"lontar/server/internal/application"
	"lontar/server/internal/auth"
)

// registry finds the subscribers of a notification. It is open while the hub is listening.
type registry struct {
	mutex  sync.Mutex
	isOpen bool
	// opened is closed when the registry opens, and replaced when the registry closes.
	opened      chan struct{}
	byUID       map[uuid.UUID][]*subscriber
	staff       map[*subscriber]struct{}
	subscribers sync.WaitGroup
	changeLog   *changeLog
}

func newRegistry() *registry {
	return &registry{
		opened:    make(chan struct{}),
		byUID:     map[uuid.UUID][]*subscriber{},
		staff:     map[*subscriber]struct{}{},
		changeLog: newChangeLog(),
	}
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	// The previous log lacks the changes made while the registry was closed.
	r.changeLog = newChangeLog()
	r.isOpen = true
	close(r.opened)
}

// close disconnects every subscriber, and makes new ones wait until the registry opens again.
func (r *registry) close(reason error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isOpen {
		return
	}
	r.isOpen = false
	r.opened = make(chan struct{})
	for _, subscribers := range r.byUID {
		for _, subscriber := range subscribers {
			subscriber.disconnect(reason)
		}
	}
}

// add waits until the registry is open, so s misses no notification after add returns.
func (r *registry) add(ctx context.Context, s *subscriber) error {
	select {
	case <-r.getOpenedSignal():
	case <-ctx.Done():
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isOpen {
		return errUnavailable
	}
	r.subscribers.Add(1)
	r.byUID[s.actor.UID] = append(r.byUID[s.actor.UID], s)
	if s.actor.IsStaff() {
		r.staff[s] = struct{}{}
	}
	return nil
}

func (r *registry) getOpenedSignal() <-chan struct{} {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.opened
}

func (r *registry) remove(s *subscriber) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	uid := s.actor.UID
	r.byUID[uid] = slices.DeleteFunc(r.byUID[uid], func(other *subscriber) bool { return other == s })
	if len(r.byUID[uid]) == 0 {
		delete(r.byUID, uid)
	}
	delete(r.staff, s)
	r.subscribers.Done()
}

func (r *registry) waitUntilEmpty() {
	r.subscribers.Wait()
}

func (r *registry) publishChange(change application.Change) {
	message := &updateMessage{ApplicationID: change.ApplicationID, Version: change.Version}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.changeLog.appendChange(change)
	if change.OwnerUID != nil {
		for _, subscriber := range r.byUID[*change.OwnerUID] {
			subscriber.enqueueUpdate(message)
		}
	}
	if change.IsVisibleToStaff {
		for subscriber := range r.staff {
			subscriber.enqueueUpdate(message)
		}
	}
}

func (r *registry) getChangeCursor() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.changeLog.getCursor()
}

func (r *registry) isUnchangedSince(changeCursor string, actor auth.Actor) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.changeLog.isUnchangedSince(changeCursor, actor)
}

func (r *registry) requestAccessCheck(uid uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, subscriber := range r.byUID[uid] {
		subscriber.requestAccessCheck()
	}
}
