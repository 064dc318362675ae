package desktop

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func canChangeData(lease *windowLease, windowID string) bool {
	return lease.changeData(windowID, func() error { return nil }) == nil
}

func TestSecondWindowWritesOnlyAfterTheFirstHasFinished(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		lease := newWindowLease()
		replaced, err := lease.acquire(t.Context(), "first")
		require.NoError(t, err)

		go func() {
			_, err := lease.acquire(t.Context(), "second")
			assert.NoError(t, err)
		}()
		<-replaced
		synctest.Wait()
		assert.True(t, canChangeData(lease, "first"))
		assert.False(t, canChangeData(lease, "second"))

		lease.release()
		synctest.Wait()
		assert.False(t, canChangeData(lease, "first"))
		assert.True(t, canChangeData(lease, "second"))
	})
}

func TestLastWriteOfAClosedWindowIsAccepted(t *testing.T) {
	lease := newWindowLease()
	_, err := lease.acquire(t.Context(), "closed")
	require.NoError(t, err)

	lease.release()

	assert.True(t, canChangeData(lease, "closed"))
}
