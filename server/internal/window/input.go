package window

import (
	"image"
	"maps"
	"slices"
	"unicode"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
	"github.com/jezek/xgb/xtest"

	"plughop/server/api"
)

const (
	leftButton       = 1
	rightButton      = 3
	scrollUpButton   = 4
	scrollDownButton = 5

	shiftKeysym = 0xFFE1
	// unicodeKeysymOffset plus a code point is the keysym of a character outside of Latin-1.
	unicodeKeysymOffset = 0x01000000
)

// buttonsByMaskBit maps the bits of api.WindowPointerBody.ButtonMask to X buttons.
var buttonsByMaskBit = [...]byte{leftButton, rightButton}

var keysyms = map[api.WindowKey]xproto.Keysym{
	api.WindowKeyBackspace: 0xFF08,
	api.WindowKeyTab:       0xFF09,
	api.WindowKeyEnter:     0xFF0D,
	api.WindowKeyEscape:    0xFF1B,
	api.WindowKeyLeft:      0xFF51,
	api.WindowKeyUp:        0xFF52,
	api.WindowKeyRight:     0xFF53,
	api.WindowKeyDown:      0xFF54,
	api.WindowKeyDelete:    0xFFFF,
}

type keystroke struct {
	keycode    xproto.Keycode
	needsShift bool
}

// inputDevices is the display's pointer and keyboard, driven through XTEST.
type inputDevices struct {
	connection *xgb.Conn
	root       xproto.Window
	buttonMask int
	keystrokes map[xproto.Keysym]keystroke
	// spareKeycodes are assigned in rotation to the characters that the keyboard layout lacks.
	spareKeycodes []xproto.Keycode
}

func newInputDevices(connection *xgb.Conn, root xproto.Window) (*inputDevices, error) {
	setup := xproto.Setup(connection)
	mapping, err := xproto.GetKeyboardMapping(connection, setup.MinKeycode, byte(setup.MaxKeycode-setup.MinKeycode+1)).Reply()
	if err != nil {
		return nil, err
	}
	devices := &inputDevices{connection: connection, root: root, keystrokes: map[xproto.Keysym]keystroke{}}
	keycode := setup.MinKeycode
	for row := range slices.Chunk(mapping.Keysyms, int(mapping.KeysymsPerKeycode)) {
		// The layout is ASCII, so a key with another character was assigned by an earlier stream.
		if isSpare := slices.Max(row) == 0 || isNonASCIICharacter(row[0]); isSpare && keycode > setup.MinKeycode {
			devices.spareKeycodes = append(devices.spareKeycodes, keycode)
		}
		for column, keysym := range row[:2] {
			if _, found := devices.keystrokes[keysym]; !found {
				devices.keystrokes[keysym] = keystroke{keycode: keycode, needsShift: column == 1}
			}
		}
		keycode++
	}
	return devices, nil
}

func isNonASCIICharacter(keysym xproto.Keysym) bool {
	return (keysym > unicode.MaxASCII && keysym <= unicode.MaxLatin1) || (keysym > unicodeKeysymOffset && keysym <= unicodeKeysymOffset+unicode.MaxRune)
}

func (d *inputDevices) movePointer(position image.Point) {
	xtest.FakeInput(d.connection, xproto.MotionNotify, 0, 0, d.root, int16(position.X), int16(position.Y), 0)
}

func (d *inputDevices) setButtons(buttonMask int) {
	for bit, button := range buttonsByMaskBit {
		isPressed, wasPressed := buttonMask>>bit&1 != 0, d.buttonMask>>bit&1 != 0
		if isPressed && !wasPressed {
			d.sendEvent(xproto.ButtonPress, button)
		} else if wasPressed && !isPressed {
			d.sendEvent(xproto.ButtonRelease, button)
		}
	}
	d.buttonMask = buttonMask
}

func (d *inputDevices) scrollWheel(stepCount int) {
	button := byte(scrollDownButton)
	if stepCount < 0 {
		button, stepCount = scrollUpButton, -stepCount
	}
	for range stepCount {
		d.sendEvent(xproto.ButtonPress, button)
		d.sendEvent(xproto.ButtonRelease, button)
	}
}

func (d *inputDevices) typeText(text string) {
	for _, character := range text {
		switch {
		case unicode.IsControl(character):
		case character <= unicode.MaxLatin1:
			d.typeKeysym(xproto.Keysym(character))
		default:
			d.typeKeysym(xproto.Keysym(unicodeKeysymOffset + character))
		}
	}
}

func (d *inputDevices) typeKeysym(keysym xproto.Keysym) {
	stroke, found := d.keystrokes[keysym]
	if !found && len(d.spareKeycodes) == 0 {
		return
	}
	if !found {
		stroke = d.assignSpareKeycode(keysym)
	}
	if stroke.needsShift {
		d.sendEvent(xproto.KeyPress, byte(d.keystrokes[shiftKeysym].keycode))
		defer d.sendEvent(xproto.KeyRelease, byte(d.keystrokes[shiftKeysym].keycode))
	}
	d.sendEvent(xproto.KeyPress, byte(stroke.keycode))
	d.sendEvent(xproto.KeyRelease, byte(stroke.keycode))
}

// assignSpareKeycode takes the least recently assigned key, because a plugin reads the new layout late.
func (d *inputDevices) assignSpareKeycode(keysym xproto.Keysym) keystroke {
	keycode := d.spareKeycodes[0]
	d.spareKeycodes = append(d.spareKeycodes[1:], keycode)
	maps.DeleteFunc(d.keystrokes, func(_ xproto.Keysym, stroke keystroke) bool { return stroke.keycode == keycode })
	xproto.ChangeKeyboardMapping(d.connection, 1, keycode, 2, []xproto.Keysym{keysym, keysym})
	d.keystrokes[keysym] = keystroke{keycode: keycode}
	return d.keystrokes[keysym]
}

func (d *inputDevices) sendEvent(eventType, detail byte) {
	xtest.FakeInput(d.connection, eventType, detail, 0, xproto.WindowNone, 0, 0, 0)
}
