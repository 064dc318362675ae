//go:build desktopwindow

package desktop

import (
	"embed"
	"io/fs"
)

// `npm run build` exports desktop/ into this directory. Without `all:`, Expo's _expo/ would be left out.
//
//go:embed all:export
var exportedFiles embed.FS

// OpenWindowFiles returns the web build of the desktop window.
func OpenWindowFiles() (fs.FS, error) {
	return fs.Sub(exportedFiles, "export")
}
