package main

import (
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/spf13/cobra"
	"github.com/spf13/pflag"

	"plughop/server/api"
	"plughop/server/internal/cli"
	"plughop/server/internal/host"
	"plughop/server/internal/interfaces"
	"plughop/server/internal/printable"
)

const (
	// maxNameLength is the maxLength of DeviceIdentity.name.
	maxNameLength = 100
	// garbageCollectionPercent makes collections rare, because each one can delay the audio relay.
	garbageCollectionPercent = 400
)

type serveFlags struct {
	port                uint16
	name                string
	interfaceNames      string
	cableInterfaceNames string
	helperSocketPath    string
}

func newServeCommand(options *cli.Options) *cobra.Command {
	var values serveFlags
	command := &cobra.Command{
		Use:   "serve",
		Short: "Offer this computer's plugins to your other devices",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			config, err := newHostConfig(options, values, command.Flags().Changed("name"))
			if err != nil {
				return err
			}
			debug.SetGCPercent(garbageCollectionPercent)
			return host.Serve(command.Context(), config)
		},
	}
	values.addFlags(command.Flags())
	return command
}

func (values *serveFlags) addFlags(flags *pflag.FlagSet) {
	flags.Uint16Var(&values.port, "port", api.DefaultPort, "TCP port; 0 picks a free one")
	flags.StringVar(&values.name, "name", "", "name that other devices show for this computer from now on (default: its previous name, or the host name)")
	flags.StringVar(&values.interfaceNames, "interfaces", os.Getenv("PLUGHOP_INTERFACES"),
		"comma-separated network interfaces to use besides loopback; empty for all but VPN tunnels (PLUGHOP_INTERFACES)")
	flags.StringVar(&values.cableInterfaceNames, "cable-interfaces", "",
		"comma-separated network interfaces that count as a cable, besides USB tethering")
	flags.StringVar(&values.helperSocketPath, "helper-socket", "", "socket of plughop-helper (default helper.sock in the data directory)")
}

func newHostConfig(options *cli.Options, values serveFlags, hasName bool) (host.Config, error) {
	name := strings.TrimSpace(values.name)
	if length := utf8.RuneCountInString(name); hasName && length == 0 || length > maxNameLength {
		return host.Config{}, fmt.Errorf("--name has %d characters; expected 1 to %d", length, maxNameLength)
	}
	if hasName && !printable.HasVisibleCharacter(name) {
		return host.Config{}, fmt.Errorf("--name %+q has no visible character", name)
	}
	logger := options.NewLogger(slog.LevelInfo)
	config := host.Config{
		StorageConfig:   newStorageConfig(options, logger),
		Name:            name,
		Port:            int(values.port),
		Interfaces:      interfaces.Selection{Names: splitNames(values.interfaceNames), CableNames: splitNames(values.cableInterfaceNames)},
		ShowPairingCode: newPairingCodeDisplay(options.LogFormat, logger).showCode,
	}
	config.HelperSocketPath = values.helperSocketPath

	for _, interfaceName := range slices.Concat(config.Interfaces.Names, config.Interfaces.CableNames) {
		if _, err := net.InterfaceByName(interfaceName); err != nil {
			logger.Warn("interface does not exist yet", "name", interfaceName)
		}
	}
	return config, nil
}

func splitNames(list string) []string {
	var names []string
	for name := range strings.SplitSeq(list, ",") {
		if name = strings.TrimSpace(name); name != "" {
			names = append(names, name)
		}
	}
	return names
}
