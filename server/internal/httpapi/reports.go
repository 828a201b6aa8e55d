package httpapi

import (
	"context"

	"lontar/server/api"
)

// GetOfficeStatus handles GET /office/status.
func (h *Handlers) GetOfficeStatus(ctx context.Context, _ api.GetOfficeStatusRequestObject) (api.GetOfficeStatusResponseObject, error) {
	status, err := h.Reports.GetOfficeStatus(ctx)
	return api.GetOfficeStatus200JSONResponse(status), err
}

// GetOfficeReport handles GET /reports/office.
func (h *Handlers) GetOfficeReport(ctx context.Context, request api.GetOfficeReportRequestObject) (api.GetOfficeReportResponseObject, error) {
	report, err := h.Reports.GetOfficeReport(ctx, request.Params.Period)
	return api.GetOfficeReport200JSONResponse(report), err
}

// ExportOfficeReport handles GET /reports/office/export.
func (h *Handlers) ExportOfficeReport(ctx context.Context, request api.ExportOfficeReportRequestObject) (api.ExportOfficeReportResponseObject, error) {
	file, err := h.Reports.ExportOfficeReport(ctx, getActor(ctx), request.Params.Period)
	if err != nil {
		return nil, err
	}
	return api.ExportOfficeReport200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: file, ContentLength: int64(file.Len()),
	}, nil
}
