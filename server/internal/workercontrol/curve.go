package workercontrol

import (
	"math"
	"time"

	"plughop/server/api"
	"plughop/server/internal/workerprotocol"
)

const (
	curveValueCount = 101
	// coarseIntervalCount samples decide whether a span needs a curve. fineIntervalCount samples keep the
	// interpolation error of 20 Hz..20 kHz below 0.001%.
	coarseIntervalCount = 8
	fineIntervalCount   = 1024
	// linearityTolerance is the deviation, as a fraction of the span, below which a span counts as linear.
	linearityTolerance = 0.001
	// curveTimeout bounds one request. The remaining spans are omitted, so they morph linearly.
	curveTimeout = 3 * time.Second
)

// curvePoint pairs a position in a span with the displayed number there. Both run from 0 to 1.
type curvePoint struct {
	position, progress float64
}

// formatFunc returns the plugin's text at a position, from 0 to 1, in a span.
type formatFunc func(position float64) (string, bool)

func (c *controller) computeCurves(request api.ParamCurveRequest, _ workerprotocol.Command) (any, error) {
	curves, deadline := []api.ParameterCurve{}, time.Now().Add(curveTimeout)
	for _, span := range request.Spans {
		loaded, parameter, err := c.findParameter(span.InstanceID, span.Index)
		if err != nil {
			return nil, err
		}
		if parameter.Display == nil || parameter.Kind != api.ParameterKindContinuous || time.Now().After(deadline) {
			continue
		}
		toValue := func(position float64) float64 {
			return clampNumber(span.StartValue*(1-position)+span.EndValue*position, parameter.Min, parameter.Max)
		}
		positions := computeCurve(func(position float64) (string, bool) { return loaded.plugin.FormatValue(span.Index, toValue(position)) })
		if positions == nil {
			continue
		}
		curve := api.ParameterCurve{InstanceID: span.InstanceID, Index: span.Index}
		for _, position := range positions {
			curve.Values = append(curve.Values, toValue(position))
		}
		curves = append(curves, curve)
	}
	return api.ParamCurveResponse{Curves: curves}, nil
}

// computeCurve returns the positions whose displayed numbers are evenly spaced, or nil if the text is not
// numeric, not monotonic or already linear. It inverts the plugin's formatter, because many plugins
// cannot parse their own text.
func computeCurve(format formatFunc) []float64 {
	if isLinear(samplePoints(format, coarseIntervalCount)) {
		return nil
	}
	points := samplePoints(format, fineIntervalCount)
	if isLinear(points) {
		return nil
	}
	positions := make([]float64, curveValueCount)
	for index := range curveValueCount - 1 {
		progress := float64(index) / (curveValueCount - 1)
		for points[1].progress < progress {
			points = points[1:]
		}
		fraction := (progress - points[0].progress) / (points[1].progress - points[0].progress)
		positions[index] = points[0].position + fraction*(points[1].position-points[0].position)
	}
	positions[curveValueCount-1] = 1
	return positions
}

// samplePoints returns points of strictly rising progress from (0, 0) to (1, 1), or nil if the text does
// not allow that. Rounded text repeats a number, so each run of equal numbers gives one point at its center.
func samplePoints(format formatFunc, intervalCount int) []curvePoint {
	quantities := make([]quantity, intervalCount+1)
	for index := range quantities {
		text, hasText := format(float64(index) / float64(intervalCount))
		parsed, isNumeric := parseQuantity(text)
		quantities[index] = parsed
		if !hasText || !isNumeric || parsed.unit != quantities[0].unit {
			return nil
		}
	}
	startNumber, endNumber := quantities[0].number, quantities[intervalCount].number
	if startNumber == endNumber {
		return nil
	}

	var points []curvePoint
	runStartIndex := 0
	for index, current := range quantities {
		if index < intervalCount && quantities[index+1].number == current.number {
			continue
		}
		progress := (current.number - startNumber) / (endNumber - startNumber)
		if len(points) > 0 && progress <= points[len(points)-1].progress {
			return nil
		}
		points = append(points, curvePoint{position: float64(runStartIndex+index) / float64(2*intervalCount), progress: progress})
		runStartIndex = index + 1
	}
	points[0].position, points[len(points)-1].position = 0, 1
	return points
}

// isLinear is true for nil points, which need no curve either.
func isLinear(points []curvePoint) bool {
	for _, point := range points {
		if math.Abs(point.progress-point.position) > linearityTolerance {
			return false
		}
	}
	return true
}
