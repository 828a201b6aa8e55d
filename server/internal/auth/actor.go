package auth

import (
	"github.com/google/uuid"

	"lontar/server/api"
)

// Actor is the authenticated caller of a service method.
type Actor struct {
	UID  uuid.UUID
	Role api.Role
}

// IsStaff reports whether the actor is an officer or an administrator.
func (a Actor) IsStaff() bool {
	return a.Role == api.RoleOfficer || a.Role == api.RoleAdmin
}
