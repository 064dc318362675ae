package window

import (
	"image"
	"slices"
)

// firstWindowPosition leaves room to drag a knob at the window's top or left edge through its whole range.
var firstWindowPosition = image.Pt(320, 320)

// choosePlacement centers a dialog on the other windows. It puts a normal window beside them, where the
// frame grows least, because without title bars the user cannot move it off the window that it would hide.
func choosePlacement(window topLevel, others []topLevel, screen image.Rectangle) image.Rectangle {
	others = slices.DeleteFunc(slices.Clone(others), func(other topLevel) bool { return other.kind == popupWindow })
	extent, frame := image.Rectangle{Max: window.bounds.Size()}, uniteBounds(others)
	if len(others) == 0 {
		return moveInside(extent.Add(firstWindowPosition), screen)
	}
	centered := extent.Add(frame.Min).Add(frame.Size().Sub(extent.Max).Div(2))
	// While the frame's top left corner stays, so do the tiles that the player has.
	placement := moveInside(moveInside(centered, frame), screen)
	if window.kind == dialogWindow {
		return placement
	}

	smallestArea := computeArea(screen) + 1
	for _, other := range others {
		for _, corner := range []image.Point{{other.bounds.Max.X, other.bounds.Min.Y}, {other.bounds.Min.X, other.bounds.Max.Y}} {
			candidate := extent.Add(corner)
			isFree := candidate.In(screen) && !slices.ContainsFunc(others, func(w topLevel) bool { return w.bounds.Overlaps(candidate) })
			if area := computeArea(frame.Union(candidate)); isFree && area < smallestArea {
				placement, smallestArea = candidate, area
			}
		}
	}
	return placement
}

// moveInside moves bounds by the least distance into outer. If it is too large, its top left corner wins.
func moveInside(bounds, outer image.Rectangle) image.Rectangle {
	x := max(min(bounds.Min.X, outer.Max.X-bounds.Dx()), outer.Min.X)
	y := max(min(bounds.Min.Y, outer.Max.Y-bounds.Dy()), outer.Min.Y)
	return bounds.Add(image.Pt(x, y).Sub(bounds.Min))
}

func uniteBounds(windows []topLevel) image.Rectangle {
	var bounds image.Rectangle
	for _, window := range windows {
		bounds = bounds.Union(window.bounds)
	}
	return bounds
}

func computeArea(bounds image.Rectangle) int {
	return bounds.Dx() * bounds.Dy()
}
