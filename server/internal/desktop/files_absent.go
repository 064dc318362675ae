//go:build !desktopwindow

package desktop

import (
	"io/fs"

	"plughop/server/api"
)

// OpenWindowFiles fails, because the program was built without the tag desktopwindow.
func OpenWindowFiles() (fs.FS, error) {
	return nil, api.Errorf(api.ErrorCodeNotFound, "this plughop was built without the desktop window; `npm run build` makes one that has it, in dist/")
}
