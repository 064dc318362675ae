//go:build linux && cgo

package lv2

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"plughop/server/api"
	"plughop/server/internal/plugin"
	"plughop/server/internal/plugin/paramsync"
)

// parameter is a control input port or, if property is not 0, a patch:writable property.
type parameter struct {
	api.Parameter
	portIndex int
	property  urid
	valueType urid
}

// unitSymbols holds the symbols of the units extension, whose own bundle need not be installed.
var unitSymbols = map[string]string{
	"bar": "bars", "beat": "beats", "bpm": "BPM", "cent": "ct", "cm": "cm", "db": "dB", "degree": "°",
	"frame": "frames", "hz": "Hz", "inch": "in", "khz": "kHz", "km": "km", "m": "m", "mhz": "MHz", "mile": "mi",
	"min": "min", "mm": "mm", "ms": "ms", "oct": "oct", "pc": "%", "s": "s", "semitone12TET": "st",
}

func (p *instance) readParameters() error {
	p.parameters = slices.Concat(p.readPortParameters(), p.readPropertyParameters())
	p.values = paramsync.NewTable(len(p.parameters))
	p.indexBySymbol = map[string]int{}
	p.indexByProperty = map[urid]int{}
	for index := range p.parameters {
		parameter := &p.parameters[index]
		parameter.Index = index
		if parameter.property == 0 {
			p.indexBySymbol[parameter.ID] = index
		} else {
			p.indexByProperty[parameter.property] = index
		}
		p.values.SetFromProcessor(index, parameter.DefaultValue)
	}
	return plugin.CheckParameterCount(len(p.parameters))
}

func (p *instance) readPortParameters() []parameter {
	var parameters []parameter
	for _, port := range p.ports {
		isHidden := port.properties[nsPortProps+"notOnGUI"] || hostControlledDesignations[port.designation] != nil
		if port.kind == controlPort && port.isInput && !isHidden {
			description := p.describeParameter(port.node, port.symbol, port.properties)
			parameters = append(parameters, parameter{Parameter: description, portIndex: port.index})
		}
	}
	return parameters
}

// readPropertyParameters leaves out properties that are not numbers, such as file paths.
func (p *instance) readPropertyParameters() []parameter {
	var parameters []parameter
	for _, property := range p.world.findNodes(p.uri, nsPatch+"writable", nil) {
		valueType := p.uridMap.mapURI(p.world.findString(property, nsRDFS+"range"))
		properties := p.world.findURISet(property, nsCore+"portProperty")
		if p.urids.getNumberSize(valueType) == 0 || properties[nsPortProps+"notOnGUI"] {
			continue
		}
		switch valueType {
		case p.urids.atomBool:
			properties[nsCore+"toggled"] = true
		case p.urids.atomInt, p.urids.atomLong:
			properties[nsCore+"integer"] = true
		}
		description := p.describeParameter(property, formatNode(property), properties)
		parameters = append(parameters, parameter{Parameter: description, property: p.uridMap.mapURI(description.ID), valueType: valueType})
	}
	slices.SortFunc(parameters, func(a, b parameter) int { return cmp.Compare(a.ID, b.ID) })
	return parameters
}

func (p *instance) describeParameter(subject node, id string, properties map[string]bool) api.Parameter {
	description := api.Parameter{
		ID:   id,
		Name: cmp.Or(p.world.findString(subject, nsCore+"name"), p.world.findString(subject, nsRDFS+"label"), id),
		Unit: p.readUnit(subject),
		Kind: api.ParameterKindContinuous,
	}
	description.Min, description.Max, description.DefaultValue = p.readRange(subject, properties)
	description.IsLogarithmic = properties[nsPortProps+"logarithmic"] && description.Min > 0

	choices := p.readScalePoints(subject, description.Min, description.Max)
	isInteger := properties[nsCore+"integer"]
	isEveryStepLabeled := isInteger && float64(len(choices)) == description.Max-description.Min+1
	switch {
	case properties[nsCore+"toggled"]:
		description.Kind = api.ParameterKindToggle
	case len(choices) > 1 && (properties[nsCore+"enumeration"] || isEveryStepLabeled):
		description.Kind, description.Choices = api.ParameterKindChoice, choices
	case isInteger:
		description.Kind = api.ParameterKindInteger
	}
	return description
}

// readRange widens the declared range to include the default value, which some plugins declare outside it.
func (p *instance) readRange(subject node, properties map[string]bool) (minimum, maximum, defaultValue float64) {
	minimum = p.world.findNumber(subject, nsCore+"minimum", 0)
	maximum = p.world.findNumber(subject, nsCore+"maximum", max(minimum+1, 1))
	defaultValue = p.world.findNumber(subject, nsCore+"default", min(max(0, minimum), maximum))
	if properties[nsCore+"sampleRate"] {
		sampleRate := float64(p.config.SampleRate)
		// Plugins disagree on whether the default is a multiple of the sample rate, as the bounds are.
		if defaultValue <= maximum {
			defaultValue *= sampleRate
		}
		minimum, maximum = minimum*sampleRate, maximum*sampleRate
	}
	return min(minimum, maximum, defaultValue), max(minimum, maximum, defaultValue), defaultValue
}

func (p *instance) readUnit(subject node) string {
	unit := p.world.findObject(subject, nsUnits+"unit")
	if name, isStandard := strings.CutPrefix(formatNode(unit), nsUnits); isStandard {
		return unitSymbols[name]
	}
	return p.world.findString(unit, nsUnits+"symbol")
}

func (p *instance) readScalePoints(subject node, minimum, maximum float64) []api.ParameterChoice {
	var choices []api.ParameterChoice
	for _, point := range p.world.findNodes(subject, nsCore+"scalePoint", nil) {
		if value := p.world.findNumber(point, nsRDF+"value", math.NaN()); value >= minimum && value <= maximum {
			choices = append(choices, api.ParameterChoice{Label: p.world.findString(point, nsRDFS+"label"), Value: value})
		}
	}
	slices.SortFunc(choices, func(a, b api.ParameterChoice) int {
		return cmp.Or(cmp.Compare(a.Value, b.Value), cmp.Compare(a.Label, b.Label))
	})
	return slices.CompactFunc(choices, func(a, b api.ParameterChoice) bool { return a.Value == b.Value })
}

func (p *parameter) toReportedValue(value float64) float64 {
	return min(max(plugin.RoundToDecimal(value), p.Min), p.Max)
}

// ListParameters implements plugin.Controller.
func (p *instance) ListParameters() []api.Parameter {
	descriptions := make([]api.Parameter, len(p.parameters))
	for index, parameter := range p.parameters {
		descriptions[index] = parameter.Parameter
		descriptions[index].Value = parameter.toReportedValue(p.values.Value(index))
	}
	return descriptions
}

// FormatValue implements plugin.Controller. LV2 has no text conversion.
func (p *instance) FormatValue(int, float64) (string, bool) {
	return "", false
}

// ParseValue implements plugin.Controller. LV2 has no text conversion.
func (p *instance) ParseValue(int, string) (float64, bool) {
	return 0, false
}
