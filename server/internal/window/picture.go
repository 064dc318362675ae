package window

import (
	"bytes"
	"image"
	"slices"

	"plughop/server/api"
)

const (
	// A cell encodes to about 8 kB, which delays audio on a 1 MB/s link by less than its buffer.
	cellWidth  = 256
	cellHeight = 128
	// blockSize is the size of a JPEG macroblock, so a patch compresses like the cell below it and shows no seam.
	blockSize = 16
	// maxPatchCount bounds the player's image views to this many plus one per cell.
	maxPatchCount = 64
	// bytesPerPixel holds blue, green, red and one unused byte.
	bytesPerPixel = 4
)

// captureFunc returns the pixels of area, row by row.
type captureFunc func(area image.Rectangle) ([]byte, error)

// picture mirrors what the player shows, and produces the tiles that update it. Its rectangles are in
// screen coordinates.
type picture struct {
	capture captureFunc
	encoder tileEncoder
	bounds  image.Rectangle
	cells   []*cell
	// staleCells lists the cells with a damaged area, oldest first, so that an animation starves no other cell.
	staleCells []*cell
}

type cell struct {
	bounds image.Rectangle
	// pixels is what the player has, or nil before the cell's first tile.
	pixels []byte
	// damaged covers what may differ from pixels.
	damaged image.Rectangle
	// patches lists the tiles, which never overlap, that the player has on top of the cell's whole tile.
	patches []image.Rectangle
}

// setBounds keeps the cells that the player can keep: those with the same size and position in the frame.
func (p *picture) setBounds(bounds image.Rectangle) {
	if bounds == p.bounds {
		return
	}
	previousCells := p.cells
	if bounds.Min != p.bounds.Min {
		previousCells = nil
	}
	p.bounds, p.cells, p.staleCells = bounds, nil, nil
	for y := bounds.Min.Y; y < bounds.Max.Y; y += cellHeight {
		for x := bounds.Min.X; x < bounds.Max.X; x += cellWidth {
			cellBounds := image.Rect(x, y, x+cellWidth, y+cellHeight).Intersect(bounds)
			next := &cell{bounds: cellBounds, damaged: cellBounds}
			if index := slices.IndexFunc(previousCells, func(c *cell) bool { return c.bounds == cellBounds }); index >= 0 {
				next = previousCells[index]
			}
			p.cells = append(p.cells, next)
			if !next.damaged.Empty() {
				p.staleCells = append(p.staleCells, next)
			}
		}
	}
}

// invalidateTiles makes the next tiles a whole picture.
func (p *picture) invalidateTiles() {
	bounds := p.bounds
	p.setBounds(image.Rectangle{})
	p.setBounds(bounds)
}

func (p *picture) markDamaged(area image.Rectangle) {
	for _, c := range p.cells {
		if overlap := area.Intersect(c.bounds); !overlap.Empty() {
			if c.damaged.Empty() {
				p.staleCells = append(p.staleCells, c)
			}
			c.damaged = c.damaged.Union(overlap)
		}
	}
}

// collectTiles returns tiles for what changed, until they hold at least targetBytes, and their size.
func (p *picture) collectTiles(targetBytes int) (tiles []api.WindowTile, byteCount int, err error) {
	tiles = []api.WindowTile{}
	for len(p.staleCells) > 0 && byteCount < targetBytes {
		c := p.staleCells[0]
		p.staleCells = p.staleCells[1:]
		changed, err := c.refreshPixels(p.capture)
		if err != nil {
			return nil, 0, err
		}
		if changed.Empty() {
			continue
		}
		area := c.addTile(changed, maxPatchCount-p.countPatches())
		imageURI, err := p.encoder.encodeImage(c.copyImage(area))
		if err != nil {
			return nil, 0, err
		}
		position := area.Min.Sub(p.bounds.Min)
		tiles = append(tiles, api.WindowTile{X: position.X, Y: position.Y, Width: area.Dx(), Height: area.Dy(), ImageURI: imageURI})
		byteCount += len(imageURI)
	}
	return tiles, byteCount, nil
}

func (p *picture) countPatches() (count int) {
	for _, c := range p.cells {
		count += len(c.patches)
	}
	return count
}

// refreshPixels returns the area that really changed, because XDamage reports everything that was redrawn.
func (c *cell) refreshPixels(capture captureFunc) (changed image.Rectangle, err error) {
	damaged := c.damaged
	c.damaged = image.Rectangle{}
	captured, err := capture(damaged)
	if err != nil {
		return changed, err
	}
	if c.pixels == nil {
		c.pixels = captured
		return c.bounds, nil
	}
	y := damaged.Min.Y
	for newRow := range slices.Chunk(captured, damaged.Dx()*bytesPerPixel) {
		row := c.pixels[c.computeOffset(damaged.Min.X, y):][:len(newRow)]
		if !bytes.Equal(row, newRow) {
			first, end := findChangedColumns(row, newRow)
			changed = changed.Union(image.Rect(damaged.Min.X+first, y, damaged.Min.X+end, y+1))
			copy(row, newRow)
		}
		y++
	}
	return changed, nil
}

func findChangedColumns(row, newRow []byte) (first, end int) {
	isUnchanged := func(column int) bool { return isSameColor(row[column*bytesPerPixel:], newRow[column*bytesPerPixel:]) }
	end = len(row) / bytesPerPixel
	for first < end && isUnchanged(first) {
		first++
	}
	for first < end && isUnchanged(end-1) {
		end--
	}
	return first, end
}

// isSameColor compares the first pixel of each slice, without its unused byte.
func isSameColor(first, second []byte) bool {
	return [3]byte(first) == [3]byte(second)
}

// addTile returns the area to send for changed. It grows until it covers each patch that it overlaps, and
// becomes the whole cell if it would add more than sparePatchCount patches.
func (c *cell) addTile(changed image.Rectangle, sparePatchCount int) image.Rectangle {
	local := changed.Sub(c.bounds.Min)
	local.Min = local.Min.Div(blockSize).Mul(blockSize)
	local.Max = local.Max.Add(image.Pt(blockSize-1, blockSize-1)).Div(blockSize).Mul(blockSize)
	area := local.Add(c.bounds.Min).Intersect(c.bounds)

	for index := slices.IndexFunc(c.patches, area.Overlaps); index >= 0; index = slices.IndexFunc(c.patches, area.Overlaps) {
		area = area.Union(c.patches[index])
		c.patches = slices.Delete(c.patches, index, index+1)
		sparePatchCount++
	}
	// The whole cell costs little more than a patch of half its area, and lets the next patch be small again.
	if sparePatchCount < 1 || 2*computeArea(area) > computeArea(c.bounds) {
		c.patches = nil
		return c.bounds
	}
	c.patches = append(c.patches, area)
	return area
}

func (c *cell) copyImage(area image.Rectangle) *image.RGBA {
	result := image.NewRGBA(image.Rectangle{Max: area.Size()})
	destination := result.Pix
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for source := range slices.Chunk(c.pixels[c.computeOffset(area.Min.X, y):c.computeOffset(area.Max.X, y)], bytesPerPixel) {
			destination[0], destination[1], destination[2], destination[3] = source[2], source[1], source[0], 0xFF
			destination = destination[bytesPerPixel:]
		}
	}
	return result
}

func (c *cell) computeOffset(x, y int) int {
	return ((y-c.bounds.Min.Y)*c.bounds.Dx() + x - c.bounds.Min.X) * bytesPerPixel
}
