package display

import (
	"bufio"
	"crypto/rand"
	"encoding/binary"
	"errors"
	"fmt"
	mathrand "math/rand/v2"
	"os"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"syscall"
	"time"
)

const (
	// screenGeometry holds the largest plugin windows with room for their menus.
	screenGeometry = "2560x1600x24"
	// startTimeout is far above the usual 60 ms, and below the player's timeout for an open.
	startTimeout = 10 * time.Second
	// Numbers are random and far above those of real displays, so neither lock files nor retries are needed.
	minDisplayNumber   = 1 << 20
	displayNumberCount = 1 << 29
	cookieBytes        = 16
)

// Server is a running Xvfb.
type Server struct {
	Address       Address
	authorityPath string
	command       *exec.Cmd
}

// StartServer starts Xvfb and waits until it accepts clients. Xvfb is killed if the calling thread exits.
func StartServer() (*Server, error) {
	executablePath, err := exec.LookPath("Xvfb")
	if err != nil {
		return nil, errors.New("the program Xvfb is not installed (Debian package xvfb)")
	}
	address := Address{Number: minDisplayNumber + mathrand.IntN(displayNumberCount), Cookie: make([]byte, cookieBytes)}
	rand.Read(address.Cookie)
	server := &Server{Address: address}
	if err = server.writeAuthorityFile(); err == nil {
		err = server.startProcess(executablePath)
	}
	if err != nil {
		server.Close()
		return nil, fmt.Errorf("start Xvfb: %w", err)
	}
	return server, nil
}

// Close kills Xvfb and removes its authority file.
func (s *Server) Close() {
	if s.command != nil {
		// Both calls fail only if Xvfb has already ended.
		_ = s.command.Process.Kill()
		_ = s.command.Wait()
	}
	os.Remove(s.authorityPath)
}

// BuildEnvironment returns environment with the user's display replaced by server. With a nil server
// there is no display, and Qt plugins, which would abort without one, draw offscreen.
func BuildEnvironment(environment []string, server *Server) []string {
	environment = slices.DeleteFunc(slices.Clone(environment), func(variable string) bool {
		name, _, _ := strings.Cut(variable, "=")
		return slices.Contains([]string{"DISPLAY", "XAUTHORITY", "WAYLAND_DISPLAY", "GDK_BACKEND", "QT_QPA_PLATFORM"}, name)
	})
	if server == nil {
		return append(environment, "GDK_BACKEND=x11", "QT_QPA_PLATFORM=offscreen")
	}
	return append(environment, "GDK_BACKEND=x11", "QT_QPA_PLATFORM=xcb", "DISPLAY="+server.name(), "XAUTHORITY="+server.authorityPath)
}

func (s *Server) name() string {
	return ":" + strconv.Itoa(s.Address.Number)
}

// writeAuthorityFile writes one Xauthority record to a file that only this user can read.
func (s *Server) writeAuthorityFile() error {
	const familyWild = 0xFFFF
	record := binary.BigEndian.AppendUint16(nil, familyWild)
	for _, field := range []string{"", strconv.Itoa(s.Address.Number), "MIT-MAGIC-COOKIE-1", string(s.Address.Cookie)} {
		record = append(binary.BigEndian.AppendUint16(record, uint16(len(field))), field...)
	}
	file, err := os.CreateTemp("", "plughop-xauthority-")
	if err != nil {
		return err
	}
	s.authorityPath = file.Name()
	_, err = file.Write(record)
	return errors.Join(err, file.Close())
}

func (s *Server) startProcess(executablePath string) error {
	readyReader, readyWriter, err := os.Pipe()
	if err != nil {
		return err
	}
	defer readyReader.Close()

	// Xvfb writes a line to -displayfd when it is ready. -s 0 disables the screen saver.
	command := exec.Command(executablePath, s.name(), "-auth", s.authorityPath, "-displayfd", "3",
		"-nolisten", "tcp", "-nolisten", "unix", "-noreset", "-nocursor", "-s", "0", "-dpi", "96", "-screen", "0", screenGeometry)
	command.ExtraFiles = []*os.File{readyWriter}
	command.Stderr = os.Stderr
	command.SysProcAttr = &syscall.SysProcAttr{Pdeathsig: syscall.SIGKILL}
	err = command.Start()
	readyWriter.Close()
	if err != nil {
		return err
	}
	s.command = command

	if err := readyReader.SetReadDeadline(time.Now().Add(startTimeout)); err != nil {
		return err
	}
	if _, err := bufio.NewReader(readyReader).ReadString('\n'); err != nil {
		return fmt.Errorf("it did not become ready: %w", err)
	}
	return nil
}
