package desktop

import (
	"encoding/binary"
	"fmt"
	"net/netip"
	"os"
	"strconv"
	"strings"

	"plughop/server/api"
)

// The columns of /proc/net/tcp.
const (
	localAddressColumn  = 1
	remoteAddressColumn = 2
	stateColumn         = 3
	userIDColumn        = 7
)

// establishedState excludes closed sockets, for which the kernel reports the user id 0.
const establishedState = "01"

// checkClientUser fails unless this process's user owns the client's end of a loopback connection.
func checkClientUser(clientAddress, serverAddress string) error {
	table, err := os.ReadFile("/proc/net/tcp")
	if err != nil {
		return err
	}
	client, server := formatTableAddress(clientAddress), formatTableAddress(serverAddress)
	for line := range strings.Lines(string(table)) {
		columns := strings.Fields(line)
		if len(columns) > userIDColumn && columns[localAddressColumn] == client && columns[remoteAddressColumn] == server &&
			columns[stateColumn] == establishedState && columns[userIDColumn] == strconv.Itoa(os.Getuid()) {
			return nil
		}
	}
	return api.Errorf(api.ErrorCodeForbidden, "the connection from %s does not belong to the user who runs plughop", clientAddress)
}

// formatTableAddress takes an address of the IPv4 listener's own connection.
func formatTableAddress(hostPort string) string {
	address := netip.MustParseAddrPort(hostPort)
	return fmt.Sprintf("%08X:%04X", binary.NativeEndian.Uint32(address.Addr().AsSlice()), address.Port())
}
