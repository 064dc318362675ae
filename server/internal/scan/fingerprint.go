package scan

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"hash"
	"io/fs"
	"os"
	"path/filepath"
)

const (
	// resultVersion is part of every fingerprint. Increase it when a scan starts to give other results.
	resultVersion = 1
	// maxFileDepth reaches Contents/x86_64-linux/*.so, and leaves out the bulk of a sample library.
	maxFileDepth = 3
)

// bundleFiles summarizes a bundle's files without reading their content.
type bundleFiles struct {
	metadataHash hash.Hash
	directories  []string
	// deniedPath is the first file that this process may not read.
	deniedPath string
}

func inspectFiles(bundlePath string) *bundleFiles {
	files := &bundleFiles{metadataHash: sha256.New()}
	files.addPath(bundlePath, 0)
	fmt.Fprintln(files.metadataHash, resultVersion, files.deniedPath)
	return files
}

func (f *bundleFiles) getFingerprint() string {
	return hex.EncodeToString(f.metadataHash.Sum(nil))
}

func (f *bundleFiles) addPath(path string, depth int) {
	info, err := os.Stat(path)
	switch {
	case err != nil:
	case info.Mode().IsRegular():
		fmt.Fprintln(f.metadataHash, path, info.Size(), info.ModTime().UnixNano())
		err = checkReadable(path)
	case info.IsDir() && depth < maxFileDepth:
		err = f.addDirectory(path, depth)
	}
	// The scan reports any other error, if it matters.
	if errors.Is(err, fs.ErrPermission) && f.deniedPath == "" {
		f.deniedPath = path
	}
}

func (f *bundleFiles) addDirectory(directory string, depth int) error {
	entries, err := os.ReadDir(directory)
	f.directories = append(f.directories, directory)
	for _, entry := range entries {
		f.addPath(filepath.Join(directory, entry.Name()), depth+1)
	}
	return err
}

// checkReadable opens path, because mode bits do not show what an ACL or a sandbox denies.
func checkReadable(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return file.Close()
}
