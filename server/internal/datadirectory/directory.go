// Package datadirectory owns the files that make a server one device: its id, key file and sockets.
package datadirectory

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/adrg/xdg"
	"github.com/google/uuid"
	"golang.org/x/crypto/chacha20poly1305"
)

// Directory is the path of a data directory.
type Directory string

// Identity is a server's persistent identity.
type Identity struct {
	DeviceID string
	// SealingKey encrypts the pairing keys in the database.
	SealingKey []byte
}

// GetDefault returns the current user's data directory.
func GetDefault() Directory {
	return Directory(filepath.Join(xdg.DataHome, "plughop"))
}

// AdminSocketPath returns the path of the administration socket.
func (d Directory) AdminSocketPath() string {
	// The subdirectory is private even if the user chose a data directory that is not.
	return filepath.Join(string(d), "sockets", "admin.sock")
}

// DawSocketPath returns the path of the socket to which the DAW plugins connect.
func (d Directory) DawSocketPath() string {
	return filepath.Join(string(d), "sockets", "daw.sock")
}

// HelperSocketPath returns the default path of plughop-helper's socket.
func (d Directory) HelperSocketPath() string {
	return filepath.Join(string(d), "helper.sock")
}

// RecordingsPath returns the directory of the desktop window's WAV files.
func (d Directory) RecordingsPath() string {
	return filepath.Join(string(d), "recordings")
}

// LogPath returns the log file of a server that `plughop open-ui` started.
func (d Directory) LogPath() string {
	return filepath.Join(string(d), "server.log")
}

// LoadIdentity reads the identity, and creates it on first use.
func (d Directory) LoadIdentity() (Identity, error) {
	if err := os.MkdirAll(string(d), 0o700); err != nil {
		return Identity{}, fmt.Errorf("create the data directory: %w", err)
	}

	idPath := filepath.Join(string(d), "device-id")
	idText, err := readOrCreateFile(idPath, []byte(uuid.NewString()+"\n"))
	if err != nil {
		return Identity{}, err
	}
	deviceID, err := uuid.Parse(strings.TrimSpace(string(idText)))
	if err != nil {
		return Identity{}, newDamagedFileError(idPath)
	}

	keyPath := filepath.Join(string(d), "sealing.key")
	newKey := make([]byte, chacha20poly1305.KeySize)
	rand.Read(newKey)
	key, err := readOrCreateFile(keyPath, newKey)
	if err != nil {
		return Identity{}, err
	}
	if len(key) != len(newKey) {
		return Identity{}, newDamagedFileError(keyPath)
	}
	return Identity{DeviceID: deviceID.String(), SealingKey: key}, nil
}

func newDamagedFileError(path string) error {
	return fmt.Errorf("%s is damaged: restore it from a backup, or delete it and pair your devices again", path)
}

// readOrCreateFile creates path atomically, readable only by the user.
func readOrCreateFile(path string, initialContent []byte) ([]byte, error) {
	content, err := os.ReadFile(path)
	if !errors.Is(err, fs.ErrNotExist) {
		return content, err
	}
	file, err := os.CreateTemp(filepath.Dir(path), filepath.Base(path)+".*")
	if err != nil {
		return nil, err
	}
	defer os.Remove(file.Name())
	_, writeError := file.Write(initialContent)
	if err := errors.Join(writeError, file.Sync(), file.Close()); err != nil {
		return nil, err
	}
	return initialContent, os.Rename(file.Name(), path)
}
