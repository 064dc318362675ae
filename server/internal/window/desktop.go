package window

import (
	"image"
	"slices"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
)

// minWindowSize excludes the tiny windows that toolkits map for grabs and selections.
const minWindowSize = 11

type windowKind int

const (
	normalWindow windowKind = iota
	dialogWindow
	// A popupWindow, such as a menu, chooses its own position and takes no focus.
	popupWindow
)

type topLevel struct {
	id     xproto.Window
	kind   windowKind
	bounds image.Rectangle
}

// desktop does a window manager's jobs of placement and keyboard focus. It only reacts to windows that
// are already mapped, so a plugin never waits for it.
type desktop struct {
	connection   *xgb.Conn
	root         xproto.Window
	screenBounds image.Rectangle
	atoms        map[string]xproto.Atom
	// windows lists the visible windows, except tooltips, from the bottom up.
	windows []topLevel
}

const (
	windowTypeAtom   = "_NET_WM_WINDOW_TYPE"
	tooltipTypeAtom  = "_NET_WM_WINDOW_TYPE_TOOLTIP"
	dialogTypeAtom   = "_NET_WM_WINDOW_TYPE_DIALOG"
	protocolsAtom    = "WM_PROTOCOLS"
	deleteWindowAtom = "WM_DELETE_WINDOW"
)

func newDesktop(connection *xgb.Conn, screen *xproto.ScreenInfo) (*desktop, error) {
	d := &desktop{
		connection:   connection,
		root:         screen.Root,
		screenBounds: image.Rect(0, 0, int(screen.WidthInPixels), int(screen.HeightInPixels)),
		atoms:        map[string]xproto.Atom{},
	}
	for _, name := range []string{windowTypeAtom, tooltipTypeAtom, dialogTypeAtom, protocolsAtom, deleteWindowAtom} {
		reply, err := xproto.InternAtom(connection, false, uint16(len(name)), name).Reply()
		if err != nil {
			return nil, err
		}
		d.atoms[name] = reply.Atom
	}
	return d, nil
}

// refreshWindows reads the visible windows, and places and focuses the new ones.
func (d *desktop) refreshWindows() error {
	tree, err := xproto.QueryTree(d.connection, d.root).Reply()
	if err != nil {
		return err
	}
	var windows, newWindows []topLevel
	for _, id := range tree.Children {
		window, isVisible := d.inspectWindow(id)
		switch {
		case !isVisible:
		case window.kind == popupWindow:
			windows = append(windows, window)
		case slices.ContainsFunc(d.windows, func(known topLevel) bool { return known.id == id }):
			windows = append(windows, d.moveWindow(window, moveInside(window.bounds, d.screenBounds)))
		default:
			newWindows = append(newWindows, window)
		}
	}
	slices.SortStableFunc(newWindows, func(a, b topLevel) int { return int(a.kind - b.kind) })
	for _, window := range newWindows {
		windows = append(windows, d.moveWindow(window, choosePlacement(window, windows, d.screenBounds)))
		xproto.ConfigureWindow(d.connection, window.id, xproto.ConfigWindowStackMode, []uint32{xproto.StackModeAbove})
	}

	previousTop := findTopFocusable(d.windows)
	d.windows = windows
	if top := findTopFocusable(windows); top != previousTop && top != xproto.WindowNone {
		d.focusWindow(top)
	}
	return nil
}

// inspectWindow treats a failed request as a window that was destroyed meanwhile.
func (d *desktop) inspectWindow(id xproto.Window) (window topLevel, isVisible bool) {
	attributes, err := xproto.GetWindowAttributes(d.connection, id).Reply()
	if err != nil || attributes.MapState != xproto.MapStateViewable || attributes.Class != xproto.WindowClassInputOutput {
		return topLevel{}, false
	}
	geometry, err := xproto.GetGeometry(d.connection, xproto.Drawable(id)).Reply()
	windowType := xproto.Atom(d.readProperty(id, d.atoms[windowTypeAtom]))
	if err != nil || max(geometry.Width, geometry.Height) < minWindowSize || windowType == d.atoms[tooltipTypeAtom] {
		return topLevel{}, false
	}
	size := image.Pt(int(geometry.Width)+2*int(geometry.BorderWidth), int(geometry.Height)+2*int(geometry.BorderWidth))
	window = topLevel{id: id, bounds: image.Rectangle{Max: size}.Add(image.Pt(int(geometry.X), int(geometry.Y)))}
	if attributes.OverrideRedirect {
		window.kind = popupWindow
	} else if windowType == d.atoms[dialogTypeAtom] || d.readProperty(id, xproto.AtomWmTransientFor) != 0 {
		window.kind = dialogWindow
	}
	return window, window.kind != popupWindow || window.bounds.Overlaps(d.screenBounds)
}

// readProperty returns the first 32-bit value of a property, or 0.
func (d *desktop) readProperty(id xproto.Window, property xproto.Atom) uint32 {
	reply, err := xproto.GetProperty(d.connection, false, id, property, xproto.GetPropertyTypeAny, 0, 1).Reply()
	if err != nil || len(reply.Value) < 4 {
		return 0
	}
	return xgb.Get32(reply.Value)
}

func (d *desktop) moveWindow(window topLevel, bounds image.Rectangle) topLevel {
	if bounds != window.bounds {
		position := []uint32{uint32(bounds.Min.X), uint32(bounds.Min.Y)}
		xproto.ConfigureWindow(d.connection, window.id, xproto.ConfigWindowX|xproto.ConfigWindowY, position)
	}
	window.bounds = bounds
	return window
}

func (d *desktop) focusWindow(id xproto.Window) {
	xproto.SetInputFocus(d.connection, xproto.InputFocusPointerRoot, id, xproto.TimeCurrentTime)
}

// focusWindowAt does nothing while a popup is open, because a change of focus would close it.
func (d *desktop) focusWindowAt(position image.Point) {
	if len(d.windows) < 2 || d.countWindows(popupWindow) > 0 {
		return
	}
	for _, window := range slices.Backward(d.windows) {
		if position.In(window.bounds) {
			d.focusWindow(window.id)
			return
		}
	}
}

// closeDialogs sends each dialog the message of a title bar's close button. The bottom window is the
// plugin's own, whatever its kind.
func (d *desktop) closeDialogs() {
	for index, window := range slices.Backward(d.windows) {
		if window.kind == dialogWindow && index > 0 {
			data := xproto.ClientMessageDataUnionData32New([]uint32{uint32(d.atoms[deleteWindowAtom]), xproto.TimeCurrentTime, 0, 0, 0})
			event := xproto.ClientMessageEvent{Format: 32, Window: window.id, Type: d.atoms[protocolsAtom], Data: data}
			xproto.SendEvent(d.connection, false, window.id, xproto.EventMaskNoEvent, string(event.Bytes()))
		}
	}
}

func (d *desktop) countWindows(kind windowKind) (count int) {
	for _, window := range d.windows {
		if window.kind == kind {
			count++
		}
	}
	return count
}

// computeBounds returns the part of the screen that covers every window.
func (d *desktop) computeBounds() image.Rectangle {
	return uniteBounds(d.windows).Intersect(d.screenBounds)
}

func findTopFocusable(windows []topLevel) xproto.Window {
	for _, window := range slices.Backward(windows) {
		if window.kind != popupWindow {
			return window.id
		}
	}
	return xproto.WindowNone
}
