// Package startup combines the reads that the app needs for its first screen into one response.
package startup

import (
	"context"
	"slices"

	"lontar/server/api"
	"lontar/server/internal/account"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/catalog"
	"lontar/server/internal/live"
	"lontar/server/internal/notification"
	"lontar/server/internal/problem"
)

const (
	// applicationPageSize equals the app's, whose first page must hold every unfinished application.
	applicationPageSize = 100
	// maxDetailCount bounds the statement count and the response size. The app fetches further details itself.
	maxDetailCount = 5
)

var finishedStates = []api.State{api.StateCollected, api.StateDelivered, api.StateRejected, api.StateCancelled}

// Service calls the services behind the separate routes, and holds no query or access rule.
type Service struct {
	Accounts      *account.Service
	Catalog       *catalog.Service
	Applications  *application.Service
	Notifications *notification.Service
	LiveUpdates   *live.Hub
}

// GetStartupData returns the account of actor, the catalogue, and the first screen of actor's role.
func (s *Service) GetStartupData(ctx context.Context, actor auth.Actor) (api.StartupData, error) {
	// The cursor precedes the reads, so every change that they miss comes after it.
	data := api.StartupData{ChangeCursor: s.LiveUpdates.GetChangeCursor()}
	var err error
	if data.Profile, err = s.Accounts.GetProfile(ctx, actor); err != nil {
		return data, err
	}
	if data.Office, err = s.Catalog.GetOffice(ctx); err != nil {
		return data, err
	}
	if data.DocumentTypes, err = s.Catalog.ListDocumentTypes(ctx, actor); err != nil {
		return data, err
	}
	if actor.IsStaff() {
		queue, err := s.Applications.ListQueue(ctx, actor, api.ListQueueParams{})
		data.Queue = &queue
		return data, err
	}
	data.Home, err = s.getHomeData(ctx, actor)
	return data, err
}

func (s *Service) getHomeData(ctx context.Context, actor auth.Actor) (*api.HomeData, error) {
	applications, err := s.Applications.ListApplications(ctx, actor, api.ListApplicationsParams{Limit: new(applicationPageSize)})
	if err != nil {
		return nil, err
	}
	details, err := s.listUnfinishedDetails(ctx, actor, applications.Items)
	if err != nil {
		return nil, err
	}
	notifications, err := s.Notifications.ListNotifications(ctx, actor, api.ListNotificationsParams{})
	if err != nil {
		return nil, err
	}
	return &api.HomeData{Applications: applications, ApplicationDetails: details, Notifications: notifications}, nil
}

// listUnfinishedDetails requires summaries to list the unfinished applications first.
func (s *Service) listUnfinishedDetails(ctx context.Context, actor auth.Actor, summaries []api.ApplicationSummary) ([]api.Application, error) {
	details := []api.Application{}
	for index, summary := range summaries {
		if index == maxDetailCount || slices.Contains(finishedStates, summary.State) {
			break
		}
		detail, err := s.Applications.GetApplication(ctx, actor, summary.ID)
		if problem.HasCode(err, api.ErrorCodeNotFound) {
			// A concurrent request deleted the draft.
			continue
		}
		if err != nil {
			return nil, err
		}
		details = append(details, detail)
	}
	return details, nil
}
