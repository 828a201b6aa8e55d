package receipt

const (
	logoSize       = 32.0
	kawungCellSize = 19.0
	// quarterCircleControl is the control point distance of a Bézier curve that follows a unit circle.
	quarterCircleControl = 0.5523
)

// drawLogo draws the fan of palm leaves on a navy background.
func (c *canvas) drawLogo(x, y float64) {
	// The artwork is defined on a grid of 48 units.
	const unit = logoSize / 48
	pivotX, pivotY := x+9*unit, y+39.5*unit
	leafBounds := rectangle{x + 4*unit, y + 35*unit, 41 * unit, 9 * unit}
	for _, leaf := range []struct{ angle, opacity float64 }{{66, 0.45}, {44, 0.63}, {22, 0.82}, {0, 1}} {
		c.pdf.Rotate(leaf.angle, pivotX, pivotY)
		c.fillRectangle(leafBounds, leafBounds.height/2, colorGold.blendOver(colorNavy, leaf.opacity))
		c.pdf.RotateReset()
	}
	c.fillCircle(pivotX, pivotY, 2*unit, colorNavy)
}

// drawKawungPattern draws the batik pattern on a navy background, from bottom to the top of the
// page. It fades out from the right edge.
func (c *canvas) drawKawungPattern(bottom float64) {
	const patternColumnCount, maxOpacity = 13, 0.45
	c.pdf.SetLineWidth(0.6)
	for column := range patternColumnCount {
		opacity := maxOpacity * (1 - float64(column)/patternColumnCount)
		c.pdf.SetStrokeColor(colorGold.blendOver(colorNavy, opacity).getChannels())
		for row := 0; float64(row)*kawungCellSize < bottom; row++ {
			right, cellBottom := pageWidth-float64(column)*kawungCellSize, bottom-float64(row)*kawungCellSize
			startX, endX := right, right-kawungCellSize
			if (row+column)%2 == 0 {
				startX, endX = endX, startX
			}
			c.drawPetal(startX, cellBottom, endX, cellBottom-kawungCellSize)
		}
	}
}

// drawPetal joins opposite corners of a square with two quarter circles.
func (c *canvas) drawPetal(startX, startY, endX, endY float64) {
	controlX, controlY := quarterCircleControl*(endX-startX), quarterCircleControl*(endY-startY)
	c.pdf.Curve(startX, startY, startX+controlX, startY, endX, endY-controlY, endX, endY, "D")
	c.pdf.Curve(startX, startY, startX, startY+controlY, endX-controlX, endY, endX, endY, "D")
}
