package window

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPhotographicTileIsAJPEG(t *testing.T) {
	source := image.NewRGBA(image.Rect(0, 0, 64, 64))
	for index := range 64 * 64 {
		source.SetRGBA(index%64, index/64, color.RGBA{R: uint8(index % 64), G: uint8(index / 64), A: 255})
	}
	imageURI, err := new(tileEncoder).encodeImage(source)
	require.NoError(t, err)
	assert.Contains(t, imageURI, "data:image/jpeg;base64,")
}
