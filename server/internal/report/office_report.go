package report

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"lontar/server/api"
	"lontar/server/internal/application"
	"lontar/server/internal/catalog"
	"lontar/server/internal/database"
)

const maxReturnedItemCount = 5

var backlogOrder = []api.State{
	api.StateSubmitted, api.StateReturned, api.StateResubmitted, api.StateAwaitingPayment,
	api.StatePaid, api.StatePrinted, api.StateReadyForPickup, api.StateDispatched,
}

// GetOfficeReport returns the figures of a period. The backlog and the refunds due are current
// totals, whatever the period.
func (s *Service) GetOfficeReport(ctx context.Context, periodName api.ReportPeriod) (api.OfficeReport, error) {
	office, err := catalog.LoadOffice(ctx, s.DB.Queries)
	if err != nil {
		return api.OfficeReport{}, err
	}
	period, err := newPeriod(periodName, s.Clock.Now().In(office.Location))
	if err != nil {
		return api.OfficeReport{}, err
	}
	return s.computeReport(ctx, period)
}

func (s *Service) computeReport(ctx context.Context, period period) (api.OfficeReport, error) {
	report := api.OfficeReport{Period: period.name}
	err := errors.Join(
		s.addBuckets(ctx, period, &report),
		s.addServiceTimes(ctx, period, &report),
		s.addBacklog(ctx, &report),
		s.addReturnedItems(ctx, period, &report),
		s.addPaymentTotals(ctx, period, &report),
	)
	return report, err
}

func (s *Service) addBuckets(ctx context.Context, period period, report *api.OfficeReport) error {
	startTimes, endTimes := period.listBuckets()
	rows, err := s.DB.CountApplicationsByBucket(ctx, database.CountApplicationsByBucketParams{StartTimes: startTimes, EndTimes: endTimes})
	if err != nil {
		return fmt.Errorf("count applications by bucket: %w", err)
	}
	for index, row := range rows {
		report.Buckets = append(report.Buckets, api.ReportBucket{
			StartDate:      startTimes[index].Format(time.DateOnly),
			ReceivedCount:  row.ReceivedCount,
			CompletedCount: row.CompletedCount,
		})
		report.ReceivedCount += row.ReceivedCount
		report.CompletedCount += row.CompletedCount
	}
	return nil
}

func (s *Service) addServiceTimes(ctx context.Context, period period, report *api.OfficeReport) error {
	row, err := s.DB.GetServiceTimes(ctx, database.GetServiceTimesParams{StartsAt: period.startsAt, EndsAt: period.endsAt})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("compute service times: %w", err)
	}
	report.MedianDaysToReady, report.OnTimeShare = &row.MedianDaysToReady, &row.OnTimeShare
	return nil
}

func (s *Service) addBacklog(ctx context.Context, report *api.OfficeReport) error {
	rows, err := s.DB.CountOpenApplicationsByState(ctx)
	if err != nil {
		return fmt.Errorf("count open applications: %w", err)
	}
	report.Backlog = make([]api.StateCount, len(rows))
	for index, row := range rows {
		report.Backlog[index] = api.StateCount{State: row.State, Count: row.ApplicationCount}
	}
	slices.SortFunc(report.Backlog, func(a, b api.StateCount) int {
		return slices.Index(backlogOrder, a.State) - slices.Index(backlogOrder, b.State)
	})
	return nil
}

func (s *Service) addReturnedItems(ctx context.Context, period period, report *api.OfficeReport) error {
	rows, err := s.DB.ListMostReturnedItems(ctx, database.ListMostReturnedItemsParams{
		StartsAt: period.startsAt, EndsAt: period.endsAt, RowLimit: maxReturnedItemCount,
	})
	if err != nil {
		return fmt.Errorf("count returned items: %w", err)
	}
	report.MostReturnedItems = make([]api.ReturnedItemCount, len(rows))
	for index, row := range rows {
		report.MostReturnedItems[index] = api.ReturnedItemCount{
			Item: row.Item, Label: application.FindItemLabel(row.Definition, row.Item), Count: row.ReturnCount,
		}
	}
	return nil
}

func (s *Service) addPaymentTotals(ctx context.Context, period period, report *api.OfficeReport) error {
	row, err := s.DB.GetPaymentTotals(ctx, database.GetPaymentTotalsParams{StartsAt: period.startsAt, EndsAt: period.endsAt})
	if err != nil {
		return fmt.Errorf("sum payments: %w", err)
	}
	report.PaidAmount, report.PaidCount, report.RefundDueCount = row.PaidAmount, row.PaidCount, row.RefundDueCount
	return nil
}
