// Package sampledata fills a database with a fictional office, through the real services.
package sampledata

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"lontar/server/api"
	"lontar/server/dev/fakes"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/server"
)

type loader struct {
	*server.Server
	clock         *fakes.Clock
	codeSender    *fakes.CodeSender
	gateway       *fakes.PaymentGateway
	officers      []auth.Actor
	documentTypes []api.DocumentType
}

// Load creates the sample data, unless the database already has staff. It builds its own server
// from deps, whose clock it sets back and whose sign-in codes it does not log.
func Load(ctx context.Context, deps server.Dependencies) error {
	loadTime := deps.Clock.Now().In(officeTimeZone)
	l, err := newLoader(deps, loadTime.AddDate(-1, 0, 0))
	if err != nil {
		return err
	}
	staff, err := l.Accounts.ListStaff(ctx)
	if err != nil || len(staff.Items) > 0 {
		return err
	}
	if err := l.setUpOffice(ctx, loadTime.Year()); err != nil {
		return fmt.Errorf("set up office: %w", err)
	}
	residents, err := l.registerResidents(ctx, loadTime)
	if err != nil {
		return err
	}
	runs := l.newScenarioRuns(residents, loadTime)
	if err := renderAttachments(runs); err != nil {
		return err
	}
	for _, event := range buildTimeline(runs, loadTime) {
		l.clock.Advance(event.at.Sub(l.clock.Now()))
		if err := event.step(ctx, event.run); err != nil {
			return fmt.Errorf("advance %s of %s: %w", event.run.documentType.Name.ID, event.run.resident.fullName, err)
		}
	}
	if err := l.markOldNotificationsRead(ctx, residents["resident"].actor); err != nil {
		return err
	}
	return deleteNotificationJobs(ctx, deps.DB)
}

func newLoader(deps server.Dependencies, startTime time.Time) (*loader, error) {
	deps.Logger = slog.New(slog.DiscardHandler)
	l := &loader{
		clock:      fakes.NewFixedClock(startTime.UTC()),
		codeSender: &fakes.CodeSender{Logger: deps.Logger},
		gateway:    fakes.NewPaymentGateway(),
	}
	deps.Clock = l.clock
	deps.CodeSenders = map[api.SignInMethod]auth.CodeSender{api.SignInMethodEmail: l.codeSender}
	deps.PaymentGateway = l.gateway
	var err error
	l.Server, err = server.New(deps)
	return l, err
}

func (l *loader) markOldNotificationsRead(ctx context.Context, actor auth.Actor) error {
	const unreadCount = 2
	inbox, err := l.Notifications.ListNotifications(ctx, actor, api.ListNotificationsParams{})
	if err != nil {
		return err
	}
	return l.Notifications.MarkNotificationsRead(ctx, actor, api.NotificationReadInput{LastID: inbox.Items[unreadCount].ID})
}

// deleteNotificationJobs keeps the messages about past events out of the dev server's log.
func deleteNotificationJobs(ctx context.Context, db *database.DB) error {
	client, err := river.NewClient(riverpgxv5.New(db.Pool), &river.Config{})
	if err != nil {
		return err
	}
	_, err = client.JobDeleteMany(ctx, river.NewJobDeleteManyParams().Kinds(application.NotificationArgs{}.Kind()).First(1000))
	return err
}
