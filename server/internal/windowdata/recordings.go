package windowdata

import (
	"errors"
	"io"
	"io/fs"
	"os"

	"plughop/server/api"
)

// Recordings is the path of the directory that holds the WAV files. It is created on first use.
type Recordings string

// ListFiles returns the length of each file by its name, and the free space of the file system.
func (r Recordings) ListFiles() (byteCounts map[string]int64, freeByteCount int64, err error) {
	root, err := r.openRoot()
	if err != nil {
		return nil, 0, err
	}
	defer root.Close()
	entries, err := fs.ReadDir(root.FS(), ".")
	if err != nil {
		return nil, 0, err
	}
	byteCounts = map[string]int64{}
	for _, entry := range entries {
		if info, err := entry.Info(); err == nil && info.Mode().IsRegular() {
			byteCounts[entry.Name()] = info.Size()
		}
	}
	freeByteCount, err = getFreeByteCount(string(r))
	return byteCounts, freeByteCount, err
}

// CreateFile fails if fileName exists.
func (r Recordings) CreateFile(fileName string) error {
	file, err := r.OpenFile(fileName, os.O_WRONLY|os.O_CREATE|os.O_EXCL)
	if err != nil {
		return err
	}
	return file.Close()
}

// WriteFile copies content into the file from offset, which is at most the file's length.
func (r Recordings) WriteFile(fileName string, offset int64, content io.Reader) error {
	file, err := r.OpenFile(fileName, os.O_WRONLY)
	if err != nil {
		return err
	}
	info, err := file.Stat()
	if err == nil && offset > info.Size() {
		err = api.Errorf(api.ErrorCodeInvalidMessage, "offset %d exceeds the file's length of %d bytes", offset, info.Size())
	}
	if err == nil {
		_, err = io.Copy(io.NewOffsetWriter(file, offset), content)
	}
	return errors.Join(err, file.Close())
}

// DeleteFile does nothing if fileName does not exist.
func (r Recordings) DeleteFile(fileName string) error {
	root, err := r.openRoot()
	if err != nil {
		return err
	}
	defer root.Close()
	if err := root.Remove(fileName); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// OpenFile takes the flags of os.OpenFile. The caller closes the result.
func (r Recordings) OpenFile(fileName string, flags int) (*os.File, error) {
	root, err := r.openRoot()
	if err != nil {
		return nil, err
	}
	defer root.Close()
	file, err := root.OpenFile(fileName, flags, 0o600)
	switch {
	case errors.Is(err, fs.ErrNotExist):
		return nil, api.Errorf(api.ErrorCodeNotFound, "file %s does not exist", fileName)
	case errors.Is(err, fs.ErrExist):
		return nil, api.Errorf(api.ErrorCodeInvalidMessage, "file %s already exists", fileName)
	default:
		return file, err
	}
}

// openRoot confines every file name to the directory.
func (r Recordings) openRoot() (*os.Root, error) {
	if err := os.MkdirAll(string(r), 0o700); err != nil {
		return nil, err
	}
	return os.OpenRoot(string(r))
}
