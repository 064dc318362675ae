package main

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"plughop/server/api/local"
	"plughop/server/internal/admin"
	"plughop/server/internal/cli"
)

const dateTimeLayout = "2006-01-02 15:04"

func newListDevicesCommand(options *cli.Options) *cobra.Command {
	return &cobra.Command{
		Use:   "list-devices",
		Short: "List the devices that may play this computer",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runOperations(command.Context(), options, func(operations admin.Operations) error {
				paired, err := operations.ListPairedDevices(command.Context())
				if err != nil {
					return err
				}
				return printDevices(command.OutOrStdout(), paired)
			})
		},
	}
}

func newUnpairDeviceCommand(options *cli.Options) *cobra.Command {
	return &cobra.Command{
		Use:   "unpair-device NAME_OR_ID",
		Short: "Stop a device from playing this computer until it pairs again",
		Args: func(_ *cobra.Command, arguments []string) error {
			if len(arguments) != 1 {
				return errors.New("expected one name or id from plughop list-devices; quote a name that has spaces")
			}
			return nil
		},
		RunE: func(command *cobra.Command, arguments []string) error {
			ctx := command.Context()
			return runOperations(ctx, options, func(operations admin.Operations) error {
				paired, err := operations.ListPairedDevices(ctx)
				if err != nil {
					return err
				}
				device, err := findDevice(paired, arguments[0])
				if err != nil {
					return err
				}
				if err := operations.UnpairDevice(ctx, device.ID); err != nil {
					return err
				}
				fmt.Fprintf(command.OutOrStdout(), "Unpaired %s.\n", device.Name)
				return nil
			})
		},
	}
}

func printDevices(output io.Writer, paired []local.PairedDevice) error {
	if len(paired) == 0 {
		fmt.Fprintln(output, "No paired devices. To pair one, open one of this computer's plugins in the app.")
		return nil
	}
	const columnGap = 2
	table := tabwriter.NewWriter(output, 0, 0, columnGap, ' ', 0)
	fmt.Fprintln(table, "NAME\tKIND\tPAIRED\tLAST SEEN\tID")
	for _, device := range paired {
		lastSeen := device.LastSeenAt.Local().Format(dateTimeLayout)
		if device.IsConnected {
			lastSeen = "connected"
		}
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\n", device.Name, device.Kind, device.PairedAt.Local().Format(dateTimeLayout), lastSeen, device.ID)
	}
	return table.Flush()
}

// findDevice prefers an id, because a device chooses its own name.
func findDevice(paired []local.PairedDevice, nameOrID string) (local.PairedDevice, error) {
	var matches []local.PairedDevice
	for _, device := range paired {
		if strings.EqualFold(device.ID, nameOrID) {
			return device, nil
		}
		if strings.EqualFold(device.Name, nameOrID) {
			matches = append(matches, device)
		}
	}
	switch len(matches) {
	case 0:
		return local.PairedDevice{}, fmt.Errorf("no paired device has the name or id %q; see plughop list-devices", nameOrID)
	case 1:
		return matches[0], nil
	default:
		return local.PairedDevice{}, fmt.Errorf("%d paired devices are named %q; use the id from plughop list-devices", len(matches), nameOrID)
	}
}
