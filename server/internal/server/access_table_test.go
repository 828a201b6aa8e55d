package server_test

import "lontar/server/api"

var callerNames = [...]string{"anonymous", "owner", "other resident", "officer", "administrator"}

// statuses holds the expected HTTP status for each of callerNames.
type statuses [len(callerNames)]int

// accessTable is independent of x-roles in openapi.yaml, so a mistake there fails here.
var accessTable = map[string]struct {
	expected statuses
	arrange  arrangeFunc
}{
	"GET /health":         {statuses{200, 200, 200, 200, 200}, withoutInput},
	"GET /ready":          {statuses{200, 200, 200, 200, 200}, withoutInput},
	"GET /office":         {statuses{200, 200, 200, 200, 200}, withoutInput},
	"GET /payment-return": {statuses{200, 200, 200, 200, 200}, withoutInput},

	"POST /auth/request-code": {statuses{200, 200, 200, 200, 200}, withIdentifier},
	"POST /auth/verify":       {statuses{200, 200, 200, 200, 200}, withSignInCode},
	"POST /auth/refresh":      {statuses{200, 200, 200, 200, 200}, withRefreshToken},
	"POST /auth/sign-out":     {statuses{204, 204, 204, 204, 204}, withRefreshToken},

	// A bearer token replaces neither a signature nor the WebSocket handshake.
	"GET /attachments/{id}/content": {statuses{403, 403, 403, 403, 403}, withWrongSignature},
	"PUT /attachments/{id}/content": {statuses{403, 403, 403, 403, 403}, withWrongSignature},
	snapNotificationRoute:           {statuses{401, 401, 401, 401, 401}, withBody(object{})},
	"GET /application-updates":      {statuses{400, 400, 400, 400, 400}, withoutInput},

	"GET /startup":        {statuses{401, 200, 200, 200, 200}, withoutInput},
	"GET /me":             {statuses{401, 200, 200, 200, 200}, withoutInput},
	"PUT /me/language":    {statuses{401, 204, 204, 204, 204}, withBody(object{"language": "en"})},
	"GET /regions":        {statuses{401, 200, 200, 200, 200}, withoutInput},
	"GET /document-types": {statuses{401, 200, 200, 200, 200}, withoutInput},

	"PUT /me":                   {statuses{401, 200, 200, 403, 403}, withBody(profileInput)},
	"DELETE /me":                {statuses{401, 204, 204, 403, 403}, withoutInput},
	"GET /me/access-log":        {statuses{401, 200, 200, 403, 403}, withoutInput},
	"GET /me/export":            {statuses{401, 200, 200, 403, 403}, withoutInput},
	"GET /me/deletion-blockers": {statuses{401, 200, 200, 403, 403}, withoutInput},
	"GET /me/addresses":         {statuses{401, 200, 200, 403, 403}, withoutInput},
	"POST /me/addresses":        {statuses{401, 201, 201, 403, 403}, withBody(addressInput)},
	"GET /applications":         {statuses{401, 200, 200, 403, 403}, withoutInput},
	"POST /applications":        {statuses{401, 201, 201, 403, 403}, withDraftInput},
	"GET /notifications":        {statuses{401, 200, 200, 403, 403}, withoutInput},
	"POST /notifications/read":  {statuses{401, 204, 204, 403, 403}, withBody(object{"lastId": "1"})},

	"PUT /me/addresses/{id}":              {statuses{401, 200, 404, 403, 403}, withAddress},
	"DELETE /me/addresses/{id}":           {statuses{401, 204, 404, 403, 403}, withAddress},
	"PATCH /applications/{id}":            {statuses{401, 200, 404, 403, 403}, withApplication(api.StateDraft)},
	"DELETE /applications/{id}":           {statuses{401, 204, 404, 403, 403}, withApplication(api.StateDraft)},
	"POST /applications/{id}/attachments": {statuses{401, 201, 404, 403, 403}, withApplication(api.StateDraft)},
	"POST /applications/{id}/submit":      {statuses{401, 200, 404, 403, 403}, withCompleteDraft},
	"POST /applications/{id}/resubmit":    {statuses{401, 200, 404, 403, 403}, withCorrectedApplication},
	"POST /applications/{id}/cancel":      {statuses{401, 200, 404, 403, 403}, withApplication(api.StateSubmitted)},
	"GET /applications/{id}/receipt":      {statuses{401, 200, 404, 403, 403}, withApplication(api.StateSubmitted)},
	"POST /applications/{id}/payments":    {statuses{401, 200, 404, 403, 403}, withApplication(api.StateAwaitingPayment)},
	"POST /applications/{id}/fulfilment":  {statuses{401, 200, 404, 403, 403}, withApplication(api.StatePaid)},
	"DELETE /attachments/{id}":            {statuses{401, 204, 404, 403, 403}, withDraftAttachment},
	"POST /payments/{id}/sync":            {statuses{401, 200, 404, 403, 403}, withPendingPayment},

	"GET /applications/{id}":    {statuses{401, 200, 404, 200, 200}, withApplication(api.StateSubmitted)},
	"GET /attachments/{id}/url": {statuses{401, 200, 404, 200, 200}, withSubmittedAttachment},

	"GET /queue":                       {statuses{401, 403, 403, 200, 200}, withoutInput},
	"POST /queue/search":               {statuses{401, 403, 403, 200, 200}, withBody(object{"term": "Siti"})},
	"POST /queue/next":                 {statuses{401, 403, 403, 200, 200}, withApplication(api.StateSubmitted)},
	"POST /applications/{id}/review":   {statuses{401, 403, 403, 200, 200}, withApplication(api.StateSubmitted)},
	"PUT /applications/{id}/lease":     {statuses{401, 403, 403, 200, 200}, withApplication(api.StateSubmitted)},
	"DELETE /applications/{id}/lease":  {statuses{401, 403, 403, 204, 204}, withApplication(api.StateSubmitted)},
	"POST /applications/{id}/approve":  {statuses{401, 403, 403, 200, 200}, withApplication(api.StateSubmitted)},
	"POST /applications/{id}/return":   {statuses{401, 403, 403, 200, 200}, withApplication(api.StateSubmitted)},
	"POST /applications/{id}/reject":   {statuses{401, 403, 403, 200, 200}, withApplication(api.StateSubmitted)},
	"POST /applications/{id}/printed":  {statuses{401, 403, 403, 200, 200}, withApplication(api.StatePaid)},
	"POST /applications/{id}/dispatch": {statuses{401, 403, 403, 200, 200}, withApplication(api.StatePrinted)},
	"POST /applications/{id}/tracking": {statuses{401, 403, 403, 200, 200}, withApplication(api.StateDispatched)},
	"POST /applications/{id}/deliver":  {statuses{401, 403, 403, 200, 200}, withApplication(api.StateDispatched)},
	"POST /applications/{id}/collect":  {statuses{401, 403, 403, 200, 200}, withApplication(api.StateReadyForPickup)},
	"POST /pickup-codes/lookup":        {statuses{401, 403, 403, 200, 200}, withApplication(api.StateReadyForPickup)},

	"PUT /office":                {statuses{401, 403, 403, 403, 200}, withOfficeInput},
	"POST /document-types":       {statuses{401, 403, 403, 403, 201}, withDocumentType},
	"PUT /document-types/{id}":   {statuses{401, 403, 403, 403, 200}, withDocumentType},
	"GET /staff":                 {statuses{401, 403, 403, 403, 200}, withoutInput},
	"POST /staff":                {statuses{401, 403, 403, 403, 201}, withBody(staffInput)},
	"PATCH /staff/{uid}":         {statuses{401, 403, 403, 403, 200}, withStaffMember},
	"GET /office/status":         {statuses{401, 403, 403, 403, 200}, withoutInput},
	"GET /reports/office":        {statuses{401, 403, 403, 403, 200}, withReportPeriod},
	"GET /reports/office/export": {statuses{401, 403, 403, 403, 200}, withReportPeriod},
	"GET /refunds":               {statuses{401, 403, 403, 403, 200}, withoutInput},
	"POST /payments/{id}/refund": {statuses{401, 403, 403, 403, 200}, withRefundDue},
}
