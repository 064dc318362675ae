package dawplayer

import (
	"slices"
	"time"

	"plughop/server/api"
	"plughop/server/internal/dawprotocol"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/engine"
	"plughop/server/internal/workerprotocol"
)

// echoTimeout is how long a DAW may take to return a position that it was given.
const echoTimeout = time.Second

// slotState tracks what the DAW has of one slot.
type slotState struct {
	position float64
	// isStale is set while the DAW needs an update, which carries valueChange.
	isStale     bool
	valueChange dawprotocol.ValueChange
	// sentPositions holds the positions that the DAW has not yet returned, oldest first.
	sentPositions []sentPosition
}

type sentPosition struct {
	position float64
	sentAt   time.Time
}

func (s *slotState) removeExpiredPositions() {
	s.sentPositions = slices.DeleteFunc(s.sentPositions, func(sent sentPosition) bool { return time.Since(sent.sentAt) > echoTimeout })
}

// acceptPosition reports whether position is a change by the DAW. A DAW returns each edit that it is told
// of a few blocks later, and that echo must not undo a newer edit.
func (s *slotState) acceptPosition(position float64) bool {
	s.removeExpiredPositions()
	echoIndex := slices.IndexFunc(s.sentPositions, func(sent sentPosition) bool { return dawstate.IsSamePosition(sent.position, position) })
	s.sentPositions = s.sentPositions[echoIndex+1:]
	if echoIndex >= 0 || dawstate.IsSamePosition(position, s.position) {
		return false
	}
	s.position, s.sentPositions = position, nil
	return true
}

// AssignSlot needs an open session. parameterIndex may be dawstate.NoParameter.
func (p *Player) AssignSlot(slotIndex, parameterIndex int) error {
	defer p.reportChange()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.attachment == nil {
		return errNotOpen
	}
	state, instance := p.pluginState, p.attachment.instance
	var slot *dawstate.Slot
	if parameterIndex != dawstate.NoParameter {
		if err := workerprotocol.ValidateParameterIndex(instance.InstanceID, parameterIndex, len(instance.Parameters)); err != nil {
			return err
		}
		slot = dawstate.NewSlot(instance.Parameters[parameterIndex])
		if previousSlotIndex := slices.Index(state.ParamMap, parameterIndex); previousSlotIndex >= 0 {
			state.Slots[previousSlotIndex] = nil
		}
	}
	state.Slots[slotIndex], p.isDocumentStale = slot, true
	p.adoptInstanceLocked(instance)
	return nil
}

// adoptInstanceLocked maps the slots to the parameters of instance.
func (p *Player) adoptInstanceLocked(instance api.Instance) {
	p.isDocumentStale = p.pluginState.AdoptInstance(instance) || p.isDocumentStale
	for slotIndex := range p.slots {
		p.refreshSlotLocked(slotIndex, dawprotocol.ValueLoaded)
	}
}

// restoreSlotsLocked applies the DAW's saved positions, which are newer than the document after automation.
func (p *Player) restoreSlotsLocked(positions [dawprotocol.SlotCount]float64) {
	for slotIndex, position := range positions {
		p.slots[slotIndex] = slotState{position: position, isStale: true}
		if slot := p.findSlotLocked(slotIndex); slot != nil && !slot.IsPositionOf(position, p.pluginState.Values[slot.ParameterID]) {
			p.pluginState.Values[slot.ParameterID] = slot.ConvertToValue(position)
		}
	}
}

// findSlotLocked returns nil for an unassigned slot.
func (p *Player) findSlotLocked(slotIndex int) *dawstate.Slot {
	if p.pluginState == nil {
		return nil
	}
	return p.pluginState.Slots[slotIndex]
}

// refreshSlotLocked schedules an update of the slot, with valueChange if the DAW's position is outdated.
func (p *Player) refreshSlotLocked(slotIndex int, valueChange dawprotocol.ValueChange) {
	state := &p.slots[slotIndex]
	state.isStale = true
	if slot := p.findSlotLocked(slotIndex); slot != nil {
		if value := p.pluginState.Values[slot.ParameterID]; !slot.IsPositionOf(state.position, value) {
			state.position, state.valueChange = slot.ConvertToPosition(value), valueChange
		}
	}
}

func (p *Player) takeSlotUpdatesLocked() []dawprotocol.SlotUpdate {
	var updates []dawprotocol.SlotUpdate
	for slotIndex := range p.slots {
		state := &p.slots[slotIndex]
		if !state.isStale {
			continue
		}
		update := dawprotocol.SlotUpdate{SlotIndex: uint32(slotIndex), ValueChange: state.valueChange, Value: state.position}
		if slot := p.findSlotLocked(slotIndex); slot != nil {
			update.Description = slot.Describe()
			if parameter := p.findParameterLocked(p.pluginState.ParamMap[slotIndex]); parameter != nil && parameter.Display != nil {
				update.Display = dawprotocol.EncodeText(*parameter.Display)
			}
		}
		if state.valueChange != dawprotocol.ValueUnchanged {
			state.removeExpiredPositions()
			state.sentPositions = append(state.sentPositions, sentPosition{state.position, time.Now()})
		}
		state.isStale, state.valueChange = false, dawprotocol.ValueUnchanged
		updates = append(updates, update)
	}
	return updates
}

// findParameterLocked returns nil unless the session is open and has that parameter.
func (p *Player) findParameterLocked(index int) *api.Parameter {
	if p.attachment == nil || index < 0 || index >= len(p.attachment.instance.Parameters) {
		return nil
	}
	return &p.attachment.instance.Parameters[index]
}

// recordDawPosition returns the change for the host, if there is one. The plugin saves the position itself,
// so the document needs no update.
func (p *Player) recordDawPosition(slotIndex int, position float64) (parameterIndex int, value float64, isChange bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if slotIndex >= len(p.slots) || !p.slots[slotIndex].acceptPosition(position) {
		return 0, 0, false
	}
	slot := p.findSlotLocked(slotIndex)
	if slot == nil {
		return 0, 0, false
	}
	parameterIndex, value = p.pluginState.ParamMap[slotIndex], slot.ConvertToValue(position)
	p.pluginState.Values[slot.ParameterID] = value
	parameter := p.findParameterLocked(parameterIndex)
	// Without a stream, sendSavedValuesLocked sends the value later.
	if parameter == nil || p.stream.Load() == nil {
		return 0, 0, false
	}
	parameter.Value = value
	if editor := p.attachment.editor; editor != nil {
		editor.automatedIndexes[parameterIndex] = struct{}{}
	}
	return parameterIndex, value, true
}

// recordChangesLocked takes the values that the plugin or the window has set.
func (p *Player) recordChangesLocked(changes []api.ParameterChange, valueChange dawprotocol.ValueChange) {
	for _, change := range changes {
		if parameter := p.findParameterLocked(change.Index); parameter != nil {
			parameter.Value = engine.ConstrainValue(parameter, change.Value)
			p.pluginState.Values[parameter.ID], p.isDocumentStale = parameter.Value, true
		}
	}
	p.recordDisplaysLocked(changes, valueChange)
	p.requestExport()
}

// recordDisplaysLocked takes the plugin's own texts, and updates the slots of the changed parameters.
func (p *Player) recordDisplaysLocked(changes []api.ParameterChange, valueChange dawprotocol.ValueChange) {
	for _, change := range changes {
		if parameter := p.findParameterLocked(change.Index); parameter != nil && change.Display != nil {
			parameter.Display = change.Display
		}
		if slotIndex := slices.Index(p.pluginState.ParamMap, change.Index); slotIndex >= 0 {
			p.refreshSlotLocked(slotIndex, valueChange)
		}
	}
}
