// Package windowtest assembles window frames as a player does, for tests.
package windowtest

import (
	"encoding/base64"
	"image"
	"image/draw"
	_ "image/jpeg"
	_ "image/png"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"plughop/server/api"
)

// Viewer holds the picture of the frames drawn so far. Pixels that no tile has covered are transparent.
type Viewer struct {
	Picture image.RGBA
	// LiveTiles lists the tiles that no single later tile covers.
	LiveTiles []image.Rectangle
}

// DrawFrame applies frame to the picture.
func (v *Viewer) DrawFrame(t testing.TB, frame api.WindowFrame) {
	t.Helper()
	if bounds := image.Rect(0, 0, frame.Width, frame.Height); bounds != v.Picture.Rect {
		resized := image.NewRGBA(bounds)
		draw.Draw(resized, bounds, &v.Picture, image.Point{}, draw.Src)
		v.Picture = *resized
	}
	for _, tile := range frame.Tiles {
		_, encoded, _ := strings.Cut(tile.ImageURI, ",")
		decoded, _, err := image.Decode(base64.NewDecoder(base64.StdEncoding, strings.NewReader(encoded)))
		require.NoError(t, err)
		area := image.Rect(tile.X, tile.Y, tile.X+tile.Width, tile.Y+tile.Height)
		require.Equal(t, area.Size(), decoded.Bounds().Size())
		draw.Draw(&v.Picture, area, decoded, image.Point{}, draw.Src)
		v.LiveTiles = append(slices.DeleteFunc(v.LiveTiles, func(live image.Rectangle) bool { return live.In(area) }), area)
	}
}

// IsComplete reports whether tiles cover the whole picture.
func (v *Viewer) IsComplete() bool {
	return !v.Picture.Rect.Empty() && v.Picture.Opaque()
}
