package windowdata

import "golang.org/x/sys/windows"

func getFreeByteCount(directory string) (int64, error) {
	path, err := windows.UTF16PtrFromString(directory)
	if err != nil {
		return 0, err
	}
	var byteCount uint64
	err = windows.GetDiskFreeSpaceEx(path, &byteCount, nil, nil)
	return int64(byteCount), err
}
