//go:build !(linux && cgo)

package main

import (
	"fmt"
	"os"
)

func main() {
	fmt.Fprintln(os.Stderr, "plughop-worker hosts plugins only when it is built for Linux with cgo")
	os.Exit(1)
}
