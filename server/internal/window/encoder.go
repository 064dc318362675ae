package window

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
)

const (
	// jpegQuality keeps small labels legible.
	jpegQuality = 82
	// A JPEG tile of a typical window has about jpegHeaderBytes plus one byte per pixelsPerJPEGByte.
	jpegHeaderBytes   = 600
	pixelsPerJPEGByte = 4
	maxPaletteSize    = 256
)

// tileEncoder reuses its buffers, because a new PNG compressor allocates about 1 MB.
type tileEncoder struct {
	output    bytes.Buffer
	pngBuffer *png.EncoderBuffer
}

// Get implements png.EncoderBufferPool.
func (e *tileEncoder) Get() *png.EncoderBuffer { return e.pngBuffer }

// Put implements png.EncoderBufferPool.
func (e *tileEncoder) Put(buffer *png.EncoderBuffer) { e.pngBuffer = buffer }

// encodeImage returns a data URI: a lossless PNG for flat colors and text, and otherwise a JPEG.
func (e *tileEncoder) encodeImage(source *image.RGBA) (string, error) {
	if paletted := convertToPaletted(source); paletted != nil {
		e.output.Reset()
		if err := (&png.Encoder{BufferPool: e}).Encode(&e.output, paletted); err != nil {
			return "", err
		}
		if e.output.Len() <= jpegHeaderBytes+len(paletted.Pix)/pixelsPerJPEGByte {
			return e.formatDataURI("png"), nil
		}
	}
	e.output.Reset()
	err := jpeg.Encode(&e.output, source, &jpeg.Options{Quality: jpegQuality})
	return e.formatDataURI("jpeg"), err
}

func (e *tileEncoder) formatDataURI(imageType string) string {
	return "data:image/" + imageType + ";base64," + base64.StdEncoding.EncodeToString(e.output.Bytes())
}

// convertToPaletted returns nil if source has more colors than a palette holds.
func convertToPaletted(source *image.RGBA) *image.Paletted {
	paletted := image.NewPaletted(source.Rect, nil)
	paletteIndexes := make(map[[bytesPerPixel]byte]uint8, maxPaletteSize)
	for pixelIndex := range paletted.Pix {
		pixel := [bytesPerPixel]byte(source.Pix[pixelIndex*bytesPerPixel:])
		paletteIndex, found := paletteIndexes[pixel]
		if !found {
			if len(paletted.Palette) == maxPaletteSize {
				return nil
			}
			paletteIndex = uint8(len(paletted.Palette))
			paletteIndexes[pixel] = paletteIndex
			paletted.Palette = append(paletted.Palette, color.RGBA{R: pixel[0], G: pixel[1], B: pixel[2], A: pixel[3]})
		}
		paletted.Pix[pixelIndex] = paletteIndex
	}
	return paletted
}
