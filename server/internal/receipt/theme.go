package receipt

// Lengths are in points, from the top left corner of an A4 page.
const (
	pageWidth     = 595.0
	pageHeight    = 842.0
	margin        = 44.0
	contentWidth  = pageWidth - 2*margin
	contentRight  = pageWidth - margin
	contentBottom = pageHeight - 66
	sectionGap    = 12.0
	cardPadding   = 16.0
	cardRadius    = 12.0
	borderWidth   = 0.75
)

type color struct{ red, green, blue uint8 }

// The colours are those of the app's light theme.
var (
	colorNavy          = color{0x0B, 0x1B, 0x32}
	colorGold          = color{0xD4, 0xAF, 0x37}
	colorWhite         = color{0xFF, 0xFF, 0xFF}
	colorHeroSecondary = color{0xB6, 0xC2, 0xD4}
	colorSecondary     = color{0x5B, 0x61, 0x6B}
	colorAccent        = color{0x0F, 0x6B, 0x8C}
	colorCard          = color{0xF5, 0xF3, 0xEE}
	colorBorder        = color{0xE6, 0xE2, 0xD8}
)

// tone is the colour pair of a chip.
type tone struct{ text, fill color }

var (
	toneNeutral = tone{colorSecondary, colorBorder}
	toneInfo    = tone{colorAccent, color{0xE1, 0xEF, 0xF3}}
	toneSuccess = tone{color{0x04, 0x78, 0x57}, color{0xE3, 0xF5, 0xEC}}
	toneWarning = tone{color{0x8A, 0x4B, 0x00}, color{0xFC, 0xF0, 0xCF}}
	toneDanger  = tone{color{0xB9, 0x1C, 0x1C}, color{0xFD, 0xE8, 0xE6}}
)

// A font is named by its path in fontFiles.
const (
	fontRegular  = "fonts/Inter_400Regular.ttf"
	fontItalic   = "fonts/Inter_400Regular_Italic.ttf"
	fontSemiBold = "fonts/Inter_600SemiBold.ttf"
)

type textStyle struct {
	font          string
	size          float64
	lineHeight    float64
	letterSpacing float64
	color         color
}

var (
	styleTitle       = textStyle{font: fontSemiBold, size: 27, lineHeight: 34, letterSpacing: -0.5, color: colorWhite}
	styleTitleAccent = textStyle{font: fontItalic, size: 27, lineHeight: 34, letterSpacing: -0.5, color: colorGold}
	stylePickupCode  = textStyle{font: fontSemiBold, size: 28, lineHeight: 36, letterSpacing: 3, color: colorNavy}
	styleAmount      = textStyle{font: fontSemiBold, size: 22, lineHeight: 28, letterSpacing: -0.3, color: colorAccent}
	styleReference   = textStyle{font: fontSemiBold, size: 14, lineHeight: 20, letterSpacing: 0.8, color: colorWhite}
	styleValue       = textStyle{font: fontSemiBold, size: 10, lineHeight: 15, color: colorNavy}
	styleBody        = textStyle{font: fontRegular, size: 9.5, lineHeight: 14, color: colorNavy}
	styleCaption     = textStyle{font: fontRegular, size: 8.5, lineHeight: 13, color: colorSecondary}
	styleOverline    = textStyle{font: fontSemiBold, size: 8.5, lineHeight: 13, letterSpacing: 1.1, color: colorSecondary}
	styleChip        = textStyle{font: fontSemiBold, size: 8.5, lineHeight: 20}
)

func (s textStyle) withColor(textColor color) textStyle {
	s.color = textColor
	return s
}

func (c color) getChannels() (red, green, blue uint8) {
	return c.red, c.green, c.blue
}

// blendOver returns the opaque colour of c drawn with opacity over background.
func (c color) blendOver(background color, opacity float64) color {
	blendChannel := func(front, back uint8) uint8 { return uint8(float64(front)*opacity + float64(back)*(1-opacity)) }
	return color{blendChannel(c.red, background.red), blendChannel(c.green, background.green), blendChannel(c.blue, background.blue)}
}
