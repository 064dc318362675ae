package window

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/window/windowtest"
)

// memoryScreen feeds a picture from an image instead of a display.
type memoryScreen struct {
	windowtest.Viewer
	pixels  *image.RGBA
	picture picture
}

func newMemoryScreen(t *testing.T, bounds image.Rectangle) *memoryScreen {
	screen := &memoryScreen{pixels: image.NewRGBA(image.Rect(0, 0, 1000, 600))}
	screen.picture.capture = func(area image.Rectangle) (captured []byte, _ error) {
		for y := area.Min.Y; y < area.Max.Y; y++ {
			for x := area.Min.X; x < area.Max.X; x++ {
				pixel := screen.pixels.RGBAAt(x, y)
				captured = append(captured, pixel.B, pixel.G, pixel.R, 0)
			}
		}
		return captured, nil
	}
	screen.fillArea(screen.pixels.Rect, color.RGBA{R: 10, G: 20, B: 30, A: 255})
	screen.picture.setBounds(bounds)
	screen.sendTiles(t)
	return screen
}

func (s *memoryScreen) fillArea(area image.Rectangle, fill color.Color) {
	draw.Draw(s.pixels, area, image.NewUniform(fill), image.Point{}, draw.Src)
	s.picture.markDamaged(area)
}

func (s *memoryScreen) sendTiles(t *testing.T) []api.WindowTile {
	tiles, _, err := s.picture.collectTiles(math.MaxInt)
	require.NoError(t, err)
	s.DrawFrame(t, api.WindowFrame{Width: s.picture.bounds.Dx(), Height: s.picture.bounds.Dy(), Tiles: tiles})
	return tiles
}

func TestRedrawOfTheWholeWindowSendsOnlyWhatChanged(t *testing.T) {
	screen := newMemoryScreen(t, image.Rect(100, 100, 700, 400))
	screen.fillArea(image.Rect(120, 140, 121, 141), color.White)
	screen.picture.markDamaged(screen.pixels.Rect)

	tiles := screen.sendTiles(t)
	require.Len(t, tiles, 1)
	assert.Equal(t, []int{16, 32, blockSize, blockSize}, []int{tiles[0].X, tiles[0].Y, tiles[0].Width, tiles[0].Height})
}

func TestGrowingFrameKeepsItsUnchangedCells(t *testing.T) {
	screen := newMemoryScreen(t, image.Rect(0, 0, 2*cellWidth, cellHeight))
	screen.picture.setBounds(image.Rect(0, 0, 2*cellWidth+10, cellHeight))
	assert.Len(t, screen.sendTiles(t), 1)
	assert.True(t, screen.IsComplete())
}

func TestPlayerMatchesTheScreenWithABoundedNumberOfTiles(t *testing.T) {
	screen := newMemoryScreen(t, image.Rect(0, 0, 1000, 600))
	random := rand.New(rand.NewPCG(1, 2))
	for range 500 {
		area := image.Rect(0, 0, 1+random.IntN(12), 1+random.IntN(12)).Add(image.Pt(random.IntN(1000), random.IntN(600)))
		screen.fillArea(area, color.RGBA{R: uint8(random.IntN(256)), B: 99, A: 255})
		screen.sendTiles(t)
		require.LessOrEqual(t, len(screen.LiveTiles), len(screen.picture.cells)+maxPatchCount)
	}
	assert.True(t, assert.ObjectsAreEqual(screen.pixels.Pix, screen.Picture.Pix))
}
