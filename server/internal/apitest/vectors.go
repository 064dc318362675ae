package apitest

import (
	"encoding/hex"
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// LoadVectors decodes a file of api/vectors into destination. The test's package must be a child of internal/.
func LoadVectors(t testing.TB, fileName string, destination any) {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "api", "vectors", fileName))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, destination))
}

// DecodeHex fails the test unless text is hexadecimal.
func DecodeHex(t testing.TB, text string) []byte {
	t.Helper()
	decoded, err := hex.DecodeString(text)
	require.NoError(t, err)
	return decoded
}
