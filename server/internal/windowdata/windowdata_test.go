package windowdata

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"plughop/server/api"
	"plughop/server/internal/apitest"
	"plughop/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.RunTests(m)
}

func TestRecordsHoldTheLatestValuesOfOneHost(t *testing.T) {
	ctx, pool := t.Context(), databasetest.OpenPool(t, databasetest.GetSharedURL())
	records := Records{Pool: pool, HostID: uuid.NewString()}
	require.NoError(t, Records{Pool: pool, HostID: uuid.NewString()}.WriteRecord(ctx, "other host", "value"))

	require.NoError(t, records.WriteRecord(ctx, "sound/\x00音", "old"))
	require.NoError(t, records.WriteRecord(ctx, "sound/\x00音", "new"))
	require.NoError(t, records.WriteRecord(ctx, "deleted", "value"))
	require.NoError(t, records.DeleteRecord(ctx, "deleted"))

	valuesByKey, err := records.ListRecords(ctx)
	require.NoError(t, err)
	assert.Equal(t, map[string]string{"sound/\x00音": "new"}, valuesByKey)
}

func createRecording(t *testing.T) (recordings Recordings, readRecording func() string) {
	recordings = Recordings(filepath.Join(t.TempDir(), "recordings"))
	require.NoError(t, recordings.CreateFile("take.wav"))
	require.NoError(t, recordings.WriteFile("take.wav", 0, strings.NewReader("....samples")))
	return recordings, func() string {
		content, err := os.ReadFile(filepath.Join(string(recordings), "take.wav"))
		require.NoError(t, err)
		return string(content)
	}
}

func TestWritingTheHeaderKeepsTheSamples(t *testing.T) {
	recordings, readRecording := createRecording(t)

	require.NoError(t, recordings.WriteFile("take.wav", 0, strings.NewReader("RIFF")))

	assert.Equal(t, "RIFFsamples", readRecording())
}

func TestRefusedChangeLeavesTheFileAsItWas(t *testing.T) {
	recordings, readRecording := createRecording(t)

	apitest.RequireErrorCode(t, api.ErrorCodeInvalidMessage, recordings.CreateFile("take.wav"))
	apitest.RequireErrorCode(t, api.ErrorCodeInvalidMessage, recordings.WriteFile("take.wav", 100, strings.NewReader("gap")))

	assert.Equal(t, "....samples", readRecording())
}

func TestFileNameCannotLeaveTheDirectory(t *testing.T) {
	recordings, _ := createRecording(t)

	require.Error(t, recordings.CreateFile("../outside.wav"))

	assert.NoFileExists(t, filepath.Join(string(recordings), "..", "outside.wav"))
}
