package window

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

// placeSecondWindow places window on a screen that shows one other.
func placeSecondWindow(window topLevel) image.Rectangle {
	return choosePlacement(window, []topLevel{{bounds: image.Rect(300, 300, 700, 900)}}, image.Rect(0, 0, 2560, 1600))
}

func TestDialogIsCenteredOnTheOtherWindows(t *testing.T) {
	assert.Equal(t, image.Rect(400, 400, 600, 800), placeSecondWindow(topLevel{kind: dialogWindow, bounds: image.Rect(0, 0, 200, 400)}))
}

func TestNormalWindowIsPlacedBesideTheOthers(t *testing.T) {
	assert.Equal(t, image.Rect(700, 300, 900, 700), placeSecondWindow(topLevel{bounds: image.Rect(0, 0, 200, 400)}))
}
