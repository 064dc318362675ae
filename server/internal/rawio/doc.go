// Package rawio reads and writes the sockets that carry audio without notifying Go's scheduler.
//
// An ordinary system call in an idle process wakes the runtime's monitor thread, in case the call blocks.
// The server is idle between blocks, so the monitor would take a third of the server's CPU time. The
// sockets of package net are non-blocking, and waiting for them is still left to the runtime's poller.
//
// Use it only where a read is followed by little work, because a sleeping monitor preempts nothing.
package rawio
