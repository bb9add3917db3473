package receipt

import (
	"cmp"
	"errors"
	"strings"
	"unicode"

	"github.com/signintech/gopdf"
	"golang.org/x/text/unicode/norm"

	"cabas/internal/brand"
)

// Lengths are in points, on an A4 page.
const (
	marginLeft    = 48.0
	marginRight   = 547.0
	marginTop     = 48.0
	contentBottom = 776.0
	footerTop     = 798.0
	lineSpacing   = 1.45

	regularFont = "Figtree_400Regular"
	boldFont    = "Figtree_700Bold"
)

type color struct{ red, green, blue uint8 }

var (
	foregroundColor  = color{0x18, 0x21, 0x1e}
	mutedColor       = color{0x5c, 0x66, 0x62}
	borderColor      = color{0xe2, 0xe0, 0xd9}
	brandColor       = color{0x0f, 0x6b, 0x57}
	brandSubtleColor = color{0xe1, 0xf1, 0xeb}
)

type textStyle struct {
	font  string
	size  float64
	color color
}

func (s textStyle) getLineHeight() float64 { return s.size * lineSpacing }

// document draws on gopdf. It keeps the first error, which finish returns.
type document struct {
	pdf gopdf.GoPdf
	// y is the top of the free space on the current page.
	y   float64
	err error
}

func newDocument(title string) (*document, error) {
	d := &document{}
	d.pdf.Start(gopdf.Config{PageSize: *gopdf.PageSizeA4})
	d.pdf.SetInfo(gopdf.PdfInfo{Title: title, Creator: "Cabás"})
	options := gopdf.TtfOption{OnGlyphNotFoundSubstitute: func(rune) rune { return '?' }}
	for _, font := range []string{regularFont, boldFont} {
		content, err := brand.Assets.ReadFile("assets/" + font + ".ttf")
		d.recordError(errors.Join(err, d.pdf.AddTTFFontDataWithOption(font, content, options)))
	}
	d.addPage()
	return d, d.err
}

func (d *document) recordError(err error) { d.err = cmp.Or(d.err, err) }

func (d *document) encodePDF() ([]byte, error) {
	if d.err != nil {
		return nil, d.err
	}
	return d.pdf.GetBytesPdfReturnErr()
}

func (d *document) addPage() {
	d.pdf.AddPage()
	d.y = marginTop
}

// reserveHeight starts a new page unless height fits on this one, and reports whether it did.
func (d *document) reserveHeight(height float64) bool {
	isOverflowing := d.y+height > contentBottom
	if isOverflowing {
		d.addPage()
	}
	return isOverflowing
}

func (d *document) applyStyle(style textStyle) {
	d.recordError(d.pdf.SetFont(style.font, "", style.size))
	d.pdf.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

// wrapText makes any text printable and splits it into lines of at most width.
func (d *document) wrapText(text string, style textStyle, width float64) []string {
	if text = sanitizeText(text); text == "" {
		return nil
	}
	d.applyStyle(style)
	lines, err := d.pdf.SplitTextWithWordWrap(text, width)
	d.recordError(err)
	return lines
}

// drawText draws one line whose top left corner is at left, top.
func (d *document) drawText(text string, style textStyle, left, top float64) {
	d.applyStyle(style)
	d.pdf.SetXY(left, top+style.size)
	d.recordError(d.pdf.Text(text))
}

func (d *document) drawRightAligned(text string, style textStyle, right, top float64) {
	d.applyStyle(style)
	width, err := d.pdf.MeasureTextWidth(text)
	d.recordError(err)
	d.drawText(text, style, right-width, top)
}

// drawLines returns the y below the last line.
func (d *document) drawLines(lines []string, style textStyle, left, top float64) float64 {
	for _, text := range lines {
		d.drawText(text, style, left, top)
		top += style.getLineHeight()
	}
	return top
}

func (d *document) fillBand(fill color, top, height float64) {
	d.pdf.SetFillColor(fill.red, fill.green, fill.blue)
	d.pdf.RectFromUpperLeftWithStyle(marginLeft, top, marginRight-marginLeft, height, "F")
}

func (d *document) drawLogo(size float64) {
	content, readErr := brand.Assets.ReadFile("assets/logo.png")
	logo, err := gopdf.ImageHolderByBytes(content)
	if err = errors.Join(readErr, err); err == nil {
		err = d.pdf.ImageByHolder(logo, marginLeft, d.y, &gopdf.Rect{W: size, H: size})
	}
	d.recordError(err)
}

// firstPictograph excludes the symbols that the font has, such as °, © and ™.
const firstPictograph = '\u2190'

// sanitizeText composes accents, collapses white space and drops emoji with their joiners and modifiers.
// Any other character that the font lacks is drawn as "?".
func sanitizeText(text string) string {
	printable := strings.Map(func(character rune) rune {
		isPictograph := character >= firstPictograph && unicode.In(character, unicode.So, unicode.Sk)
		switch {
		case unicode.IsControl(character):
			return ' '
		case isPictograph, unicode.In(character, unicode.Cf, unicode.Me, unicode.Variation_Selector):
			return -1
		}
		return character
	}, norm.NFC.String(text))
	return strings.Join(strings.Fields(printable), " ")
}
