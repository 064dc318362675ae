package api

// The types of the control messages that have a meaning outside a session.
const (
	MessageTypeHello = "hello"
	MessageTypePing  = "ping"
	MessageTypeList  = "list"
	MessageTypeError = "error"
)

// The types of a session's control messages.
const (
	MessageTypeOpen           = "open"
	MessageTypeClose          = "close"
	MessageTypeMIDI           = "midi"
	MessageTypeParam          = "param"
	MessageTypeParamDisplay   = "param-display"
	MessageTypeParamParse     = "param-parse"
	MessageTypeParamCurve     = "param-curve"
	MessageTypeInstance       = "instance"
	MessageTypePreset         = "preset"
	MessageTypeSnapshot       = "snapshot"
	MessageTypeKnobs          = "knobs"
	MessageTypeTempo          = "tempo"
	MessageTypeEffects        = "effects"
	MessageTypeOutput         = "output"
	MessageTypeVolume         = "volume"
	MessageTypeWindow         = "window"
	MessageTypeWindowFrame    = "window-frame"
	MessageTypeWindowPointer  = "window-pointer"
	MessageTypeWindowKeyboard = "window-keyboard"
)
