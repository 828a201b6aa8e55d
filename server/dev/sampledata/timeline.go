package sampledata

import (
	"context"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/auth"
)

// step performs one event of a scenario.
type step func(context.Context, *scenarioRun) error

// scenarioRun is a scenario with the data that its steps use.
type scenarioRun struct {
	*loader
	scenario
	serialNumber   int
	applicationID  uuid.UUID
	documentType   api.DocumentType
	resident       *resident
	officer        auth.Actor
	formData       api.FormData
	contentsByKind map[string][]byte
}

type timelineEvent struct {
	at   time.Time
	step step
	run  *scenarioRun
}

func (l *loader) newScenarioRuns(residents map[string]*resident, loadTime time.Time) []*scenarioRun {
	var runs []*scenarioRun
	for index, scenario := range scenarios {
		run := &scenarioRun{
			loader:        l,
			scenario:      scenario,
			serialNumber:  index + 1,
			applicationID: uuid.New(),
			documentType:  l.documentTypes[scenario.typeIndex],
			resident:      residents[scenario.login],
			officer:       l.officers[index%len(l.officers)],
		}
		run.formData = run.buildFormData(subtractOpeningHours(loadTime, scenario.ageHours))
		runs = append(runs, run)
	}
	return runs
}

func (r *scenarioRun) newCommand(actor auth.Actor) application.Command {
	return application.Command{ApplicationID: r.applicationID, Actor: &actor}
}

// buildTimeline interleaves all steps by time, so references and event IDs ascend as in real use.
func buildTimeline(runs []*scenarioRun, loadTime time.Time) []timelineEvent {
	const minGapHours, meanExtraGapHours = 0.5, 2.5
	random := rand.New(rand.NewPCG(1, 1))
	var events []timelineEvent
	for _, run := range runs {
		ageHours := run.ageHours
		for stepIndex, step := range slices.Backward(run.steps) {
			at := subtractOpeningHours(loadTime, ageHours)
			if stepIndex == 0 {
				at = moveMondayMorningToWeekend(at, run.serialNumber)
			}
			events = append(events, timelineEvent{at: at, step: step, run: run})
			ageHours += minGapHours + random.ExpFloat64()*meanExtraGapHours
		}
	}
	slices.SortFunc(events, func(a, b timelineEvent) int { return a.at.Compare(b.at) })
	return events
}

func subtractOpeningHours(at time.Time, hours float64) time.Time {
	for remainingMinutes := int(hours * 60); remainingMinutes > 0; {
		at = at.Add(-time.Minute)
		if isOfficeOpen(at) {
			remainingMinutes--
		}
	}
	return at
}

// moveMondayMorningToWeekend accounts for residents who apply while the office is closed.
func moveMondayMorningToWeekend(at time.Time, serialNumber int) time.Time {
	if at.Weekday() == time.Monday && at.Hour() < 11 {
		return at.AddDate(0, 0, -1-serialNumber%2)
	}
	return at
}
