package window

import (
	"image"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestLargeFrameDelaysTheNextOneToKeepTheByteRate(t *testing.T) {
	var p pacer
	now := time.Now()
	p.recordFrame(now, maxBytesPerSecond/10, image.Point{})
	assert.Equal(t, 100*time.Millisecond, p.nextFrameTime.Sub(now))
}
