package dawprotocol

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"net"

	"plughop/server/internal/audiomessage"
)

var byteOrder = binary.LittleEndian

// Connection is the control socket and the audio socket of one instance. Each socket has one reading
// goroutine, and the control socket has one writing goroutine.
type Connection struct {
	Hello Hello

	control       *net.UnixConn
	audio         net.Conn
	requestBuffer [audiomessage.MaxRequestBytes]byte
}

// State is what the DAW's project holds for an instance.
type State struct {
	StateHeader
	Document []byte
}

// Accept reads the plugin's Hello. After success, the caller must call Close.
func Accept(control *net.UnixConn) (*Connection, error) {
	connection := &Connection{control: control}
	encodedHello := make([]byte, binary.Size(connection.Hello))
	var err error
	if connection.audio, err = readWithSocket(control, encodedHello); err != nil {
		return nil, fmt.Errorf("read hello: %w", err)
	}
	_, err = binary.Decode(encodedHello, byteOrder, &connection.Hello)
	if hello := connection.Hello; err != nil || hello.ProtocolVersion != protocolVersion || hello.Kind > KindShare || hello.SampleRate == 0 {
		connection.Close()
		return nil, fmt.Errorf("hello %+v is not valid in protocol version %d", hello, protocolVersion)
	}
	return connection, nil
}

// ReadState reads the message that follows Hello.
func (c *Connection) ReadState() (State, error) {
	var state State
	if err := binary.Read(c.control, byteOrder, &state.StateHeader); err != nil {
		return State{}, err
	}
	// An unreadable state arrives as the document, with its header.
	if limit := MaxDocumentBytes + binary.Size(state.StateHeader); int(state.DocumentByteCount) > limit {
		return State{}, fmt.Errorf("documentByteCount %d exceeds the limit of %d", state.DocumentByteCount, limit)
	}
	state.Document = make([]byte, state.DocumentByteCount)
	_, err := io.ReadFull(c.control, state.Document)
	return state, err
}

// ReadReport waits for the next Report. The first follows the state at once.
func (c *Connection) ReadReport() (report Report, err error) {
	err = binary.Read(c.control, byteOrder, &report)
	return report, err
}

// WriteUpdate blocks while the plugin does not read.
func (c *Connection) WriteUpdate(update Update) error {
	encoded, headerError := binary.Append(nil, byteOrder, updateHeader{
		Latency:           update.Latency,
		HasPlayers:        update.HasPlayers,
		SlotUpdateCount:   uint32(len(update.Slots)),
		DocumentByteCount: uint32(len(update.Document)),
		Status:            EncodeText(update.Status.formatText()),
	})
	encoded, slotsError := binary.Append(encoded, byteOrder, update.Slots)
	if err := errors.Join(headerError, slotsError); err != nil {
		return err
	}
	_, err := (&net.Buffers{encoded, update.Document}).WriteTo(c.control)
	return err
}

// ReadRequest returns the DAW's next block, which is valid until the next call.
func (c *Connection) ReadRequest() (audiomessage.Request, error) {
	byteCount, err := c.audio.Read(c.requestBuffer[:])
	if err != nil {
		return audiomessage.Request{}, err
	}
	return audiomessage.DecodeRequest(c.requestBuffer[:byteCount])
}

// WriteAudio sends one message to the DAW's audio thread. It blocks while the socket is full, and does
// nothing once the plugin has disconnected.
func (c *Connection) WriteAudio(message []byte) {
	_, _ = c.audio.Write(message)
}

// Close interrupts every other method.
func (c *Connection) Close() {
	c.control.Close()
	c.audio.Close()
}
