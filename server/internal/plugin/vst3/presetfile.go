//go:build linux && cgo

package vst3

import (
	"encoding/binary"
	"errors"
	"slices"
)

// presetFile is the content of a .vstpreset file, which is also the format of a saved state.
type presetFile struct {
	classID         string
	componentState  []byte
	controllerState []byte
}

// The file is a fileHeader, the chunks' data, a listHeader, and a listEntry for each chunk.
type (
	chunkID    [4]byte
	fileHeader struct {
		ID         chunkID
		Version    int32
		ClassID    [32]byte
		ListOffset int64
	}
	listHeader struct {
		ID         chunkID
		EntryCount int32
	}
	listEntry struct {
		ID           chunkID
		Offset, Size int64
	}
)

var (
	fileChunkID       = chunkID([]byte("VST3"))
	listChunkID       = chunkID([]byte("List"))
	componentChunkID  = chunkID([]byte("Comp"))
	controllerChunkID = chunkID([]byte("Cont"))

	errInvalidPresetFile = errors.New("the data is not a valid VST3 state or preset")
)

func (f presetFile) encode() ([]byte, error) {
	component := listEntry{ID: componentChunkID, Offset: int64(binary.Size(fileHeader{})), Size: int64(len(f.componentState))}
	controller := listEntry{ID: controllerChunkID, Offset: component.Offset + component.Size, Size: int64(len(f.controllerState))}
	header := fileHeader{ID: fileChunkID, Version: 1, ListOffset: controller.Offset + controller.Size}
	copy(header.ClassID[:], f.classID)
	entries := []listEntry{component, controller}

	var data []byte
	var err error
	for _, part := range []any{header, f.componentState, f.controllerState, listHeader{listChunkID, int32(len(entries))}, entries} {
		if data, err = binary.Append(data, binary.LittleEndian, part); err != nil {
			return nil, err
		}
	}
	return data, nil
}

// decodePresetFile returns states that share memory with data.
func decodePresetFile(data []byte) (presetFile, error) {
	decodeAt := func(offset int64, value any) bool {
		if offset < 0 || offset > int64(len(data)) {
			return false
		}
		_, err := binary.Decode(data[offset:], binary.LittleEndian, value)
		return err == nil
	}
	var header fileHeader
	var list listHeader
	if !decodeAt(0, &header) || header.ID != fileChunkID || !decodeAt(header.ListOffset, &list) || list.ID != listChunkID {
		return presetFile{}, errInvalidPresetFile
	}

	file := presetFile{classID: string(header.ClassID[:])}
	for index := range int(list.EntryCount) {
		var entry listEntry
		if !decodeAt(header.ListOffset+int64(binary.Size(list)+index*binary.Size(entry)), &entry) ||
			entry.Offset < 0 || entry.Size < 0 || entry.Size > int64(len(data))-entry.Offset {
			return presetFile{}, errInvalidPresetFile
		}
		switch chunk := slices.Clip(data[entry.Offset:][:entry.Size]); entry.ID {
		case componentChunkID:
			file.componentState = chunk
		case controllerChunkID:
			file.controllerState = chunk
		}
	}
	return file, nil
}
