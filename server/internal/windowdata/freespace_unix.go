//go:build unix

package windowdata

import "golang.org/x/sys/unix"

func getFreeByteCount(directory string) (int64, error) {
	var status unix.Statfs_t
	err := unix.Statfs(directory, &status)
	return int64(status.Bavail * uint64(status.Bsize)), err
}
