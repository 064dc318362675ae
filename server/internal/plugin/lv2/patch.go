//go:build linux && cgo

package lv2

func (b *atomBuilder) buildPatchSet(parameter *parameter, value float64) atom {
	b.startObject(b.urids.patchSet)
	b.addProperty(b.urids.patchProperty, b.urids.atomURID, float64(parameter.property))
	b.addProperty(b.urids.patchValue, parameter.valueType, value)
	return b.getAtom()
}

// decodePatchMessage calls setValue for each parameter that a patch:Set or patch:Put message assigns.
// The value is NaN if the message holds no number for it. It does not allocate.
func (p *instance) decodePatchMessage(message atom, setValue func(index int, value float64)) {
	const uridBytes = 4
	assignProperty := func(key []byte, value atom) {
		if index, isParameter := p.indexByProperty[urid(byteOrder.Uint32(key))]; isParameter {
			setValue(index, p.urids.decodeNumber(value))
		}
	}
	switch p.urids.getObjectType(message) {
	case p.urids.patchSet:
		if property := findProperty(message, p.urids.patchProperty); len(property) == atomHeaderBytes+uridBytes {
			assignProperty(property.getBody(), findProperty(message, p.urids.patchValue))
		}
	case p.urids.patchPut:
		for key, value := range findProperty(message, p.urids.patchBody).iterateItems {
			assignProperty(key, value)
		}
	}
}
