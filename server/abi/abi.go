// Package abi holds the C declarations of the VST3 and CLAP binary interfaces.
package abi

import "embed"

// Headers holds the declarations. Go's build cache ignores an included file outside the including package,
// so a package that includes these headers imports this one, which makes it rebuild when they change.
//
//go:embed *.h
var Headers embed.FS
