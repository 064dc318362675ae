package window

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPlacementCentersDialogsAndPutsOtherWindowsAlongside(t *testing.T) {
	screen := image.Rect(0, 0, 2560, 1600)
	others := []topLevel{{bounds: image.Rect(300, 300, 700, 900)}}
	extent := image.Rect(0, 0, 200, 400)
	assert.Equal(t, image.Rect(400, 400, 600, 800), choosePlacement(topLevel{kind: dialogWindow, bounds: extent}, others, screen))
	assert.Equal(t, image.Rect(700, 300, 900, 700), choosePlacement(topLevel{bounds: extent}, others, screen))
}
