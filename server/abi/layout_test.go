//go:build linux

package abi_test

import (
	"debug/dwarf"
	"debug/elf"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// readNamedTypes returns the structs and typedefs in an executable's debug information.
func readNamedTypes(t *testing.T, executablePath string) map[string]dwarf.Type {
	t.Helper()
	file, err := elf.Open(executablePath)
	require.NoError(t, err)
	defer file.Close()
	data, err := file.DWARF()
	require.NoError(t, err)

	types := map[string]dwarf.Type{}
	for reader := data.Reader(); ; {
		entry, err := reader.Next()
		require.NoError(t, err)
		if entry == nil {
			return types
		}
		name, hasName := entry.Val(dwarf.AttrName).(string)
		if hasName && (entry.Tag == dwarf.TagTypedef || entry.Tag == dwarf.TagStructType) {
			types[name], err = data.Type(entry.Offset)
			require.NoError(t, err)
		}
	}
}

// describeLayout lists the offset and machine type of each scalar in dataType, without names or nesting.
// A union is represented by its first member.
func describeLayout(dataType dwarf.Type, offset int64) []string {
	structure, isStruct := resolveType(dataType).(*dwarf.StructType)
	if !isStruct {
		return []string{fmt.Sprintf("%d: %s", offset, describeScalar(dataType))}
	}
	if structure.Kind == "union" {
		return describeLayout(structure.Field[0].Type, offset)
	}
	var lines []string
	for _, field := range structure.Field {
		lines = append(lines, describeLayout(field.Type, offset+field.ByteOffset)...)
	}
	return lines
}

// describeScalar treats a data pointer as an integer, and gives a function pointer's whole signature.
func describeScalar(dataType dwarf.Type) string {
	switch resolved := resolveType(dataType).(type) {
	case *dwarf.VoidType:
		return "void"
	case *dwarf.FloatType:
		return fmt.Sprintf("float%d", 8*resolved.Size())
	case *dwarf.ArrayType:
		return fmt.Sprintf("[%d]%s", resolved.Count, describeScalar(resolved.Type))
	case *dwarf.PtrType:
		if function, isFunction := resolveType(resolved.Type).(*dwarf.FuncType); isFunction {
			var parameters []string
			for _, parameter := range function.ParamType {
				parameters = append(parameters, describeScalar(parameter))
			}
			return fmt.Sprintf("func(%s) %s", strings.Join(parameters, ", "), describeScalar(function.ReturnType))
		}
	}
	return fmt.Sprintf("int%d", 8*dataType.Size())
}

func resolveType(dataType dwarf.Type) dwarf.Type {
	switch wrapper := dataType.(type) {
	case *dwarf.TypedefType:
		return resolveType(wrapper.Type)
	case *dwarf.QualType:
		return resolveType(wrapper.Type)
	default:
		return dataType
	}
}
