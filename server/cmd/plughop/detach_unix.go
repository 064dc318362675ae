//go:build unix

package main

import "syscall"

var detachedProcessAttributes = syscall.SysProcAttr{Setsid: true}
