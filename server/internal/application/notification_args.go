package application

// NotificationArgs are the arguments of the job that tells a resident about a StageEvent. A
// transition enqueues it on entering Returned, AwaitingPayment, Paid, ReadyForPickup, Dispatched
// or Rejected.
type NotificationArgs struct {
	StageEventID int64 `json:"stageEventId"`
}

// Kind implements river.JobArgs.
func (NotificationArgs) Kind() string { return "notification" }
