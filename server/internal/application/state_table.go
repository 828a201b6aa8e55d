package application

import (
	"slices"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/database"
	"lontar/server/internal/problem"
)

// stateRule allows an action in some states. An action without a target keeps the state.
type stateRule struct {
	action     api.Action
	isForStaff bool
	sources    []api.State
	target     api.State
	// checkGuard, when set, can refuse the action in a source state.
	checkGuard func(database.Application) error
}

var reviewStates = []api.State{api.StateSubmitted, api.StateResubmitted}

var stateTable = []stateRule{
	{action: api.ActionEdit, sources: []api.State{api.StateDraft, api.StateReturned}},
	{action: api.ActionDelete, sources: []api.State{api.StateDraft}},
	{action: api.ActionSubmit, sources: []api.State{api.StateDraft}, target: api.StateSubmitted},
	{action: api.ActionResubmit, sources: []api.State{api.StateReturned}, target: api.StateResubmitted},
	{
		action:  api.ActionCancel,
		sources: []api.State{api.StateSubmitted, api.StateReturned, api.StateResubmitted, api.StateAwaitingPayment},
		target:  api.StateCancelled,
	},
	{action: api.ActionPay, sources: []api.State{api.StateAwaitingPayment}, target: api.StatePaid},
	{action: api.ActionFulfilment, sources: []api.State{api.StatePaid}},

	{action: api.ActionApprove, isForStaff: true, sources: reviewStates, target: api.StateApproved},
	{action: api.ActionReturn, isForStaff: true, sources: reviewStates, target: api.StateReturned},
	{action: api.ActionReject, isForStaff: true, sources: reviewStates, target: api.StateRejected},
	{
		action: api.ActionPrinted, isForStaff: true, sources: []api.State{api.StatePaid}, target: api.StatePrinted,
		checkGuard: requireFulfilment,
	},
	{action: api.ActionDispatch, isForStaff: true, sources: []api.State{api.StatePrinted}, target: api.StateDispatched},
	{action: api.ActionTracking, isForStaff: true, sources: []api.State{api.StateDispatched}},
	{action: api.ActionDeliver, isForStaff: true, sources: []api.State{api.StateDispatched}, target: api.StateDelivered},
	{action: api.ActionCollect, isForStaff: true, sources: []api.State{api.StateReadyForPickup}, target: api.StateCollected},
}

// getAutomaticTarget returns the state that follows row's state without a further action, or "".
func getAutomaticTarget(row database.Application) api.State {
	switch {
	case row.State == api.StateApproved && row.Fee == 0:
		return api.StatePaid
	case row.State == api.StateApproved:
		return api.StateAwaitingPayment
	case row.State == api.StatePrinted && *row.Fulfilment == api.FulfilmentPickup:
		return api.StateReadyForPickup
	default:
		return ""
	}
}

// CheckAction returns the refusal for an action that row's state does not allow, or nil.
func CheckAction(row database.Application, action api.Action) error {
	rule := getStateRule(action)
	if !slices.Contains(rule.sources, row.State) {
		return problem.New(api.ErrorCodeIllegalTransition, "action %s is not allowed in state %s", action, row.State).
			WithParam("state", row.State)
	}
	if rule.checkGuard != nil {
		return rule.checkGuard(row)
	}
	return nil
}

func getStateRule(action api.Action) stateRule {
	index := slices.IndexFunc(stateTable, func(rule stateRule) bool { return rule.action == action })
	return stateTable[index]
}

func listAllowedActions(row database.Application, actor auth.Actor) []api.Action {
	actions := []api.Action{}
	for _, rule := range stateTable {
		isCandidate := rule.isForStaff == actor.IsStaff() && slices.Contains(rule.sources, row.State)
		if isCandidate && CheckAction(row, rule.action) == nil {
			actions = append(actions, rule.action)
		}
	}
	return actions
}

func requireFulfilment(row database.Application) error {
	if row.Fulfilment == nil {
		return problem.New(api.ErrorCodeFulfilmentRequired, "fulfilment must be chosen before state %s", api.StatePrinted)
	}
	return nil
}
