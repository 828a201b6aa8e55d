package receipt

import (
	"slices"

	"lontar/server/api"
	"lontar/server/internal/locale"
)

const (
	segmentHeight = 5.0
	segmentGap    = 5.0
	stepLabelGap  = 7.0
)

// stepCompletionStates holds, for each segment of the progress bar, the states that complete it.
var stepCompletionStates = [...][]api.State{
	{api.StateSubmitted},
	{api.StateApproved},
	{api.StatePaid},
	{api.StatePrinted},
	{api.StateCollected, api.StateDelivered},
}

func (d document) drawProgressSection() {
	const stepWidth = (contentWidth + segmentGap) / float64(len(stepCompletionStates))
	height := segmentHeight + stepLabelGap + styleValue.lineHeight + styleCaption.lineHeight
	d.drawSectionHeading(d.labels.progressHeading, height)

	labelTop := d.y + segmentHeight + stepLabelGap
	for step, states := range stepCompletionStates {
		x := margin + float64(step)*stepWidth
		segmentColor, labelColor := colorBorder, colorSecondary
		eventIndex := slices.IndexFunc(d.application.Events, func(event api.StageEvent) bool {
			return slices.Contains(states, event.ToState)
		})
		if eventIndex >= 0 {
			segmentColor, labelColor = colorGold, colorNavy
			d.drawText(d.describeCompletion(d.application.Events[eventIndex]), styleCaption, x, labelTop+styleValue.lineHeight)
		}
		d.fillRectangle(rectangle{x, d.y, stepWidth - segmentGap, segmentHeight}, segmentHeight/2, segmentColor)
		d.drawText(d.labels.steps[step], styleValue.withColor(labelColor), x, labelTop)
	}
	d.y += height + rowGap
}

func (d document) describeCompletion(event api.StageEvent) string {
	if event.ToState == api.StatePaid && d.application.Fee == 0 {
		return d.labels.feeZero.status
	}
	return locale.FormatDate(event.At.In(d.office.Location), d.language)
}
