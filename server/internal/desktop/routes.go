package desktop

import (
	"context"
	"net/http"
	"os"
	"sync"
	"time"

	"plughop/server/api"
	"plughop/server/api/desktopapi"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/remote"
)

// routes implements desktopapi.ServerInterface. Its requests have passed the guards and validation.
type routes struct {
	Config
	access    *accessControl
	lease     *windowLease
	directory *remote.Directory

	// mutex guards the maps below.
	mutex              sync.Mutex
	pairingsByDeviceID map[api.UUID]*remote.Pairing
	relaysByID         map[api.UUID]controlRelay
}

func newRoutes(config Config, access *accessControl) *routes {
	return &routes{
		Config:             config,
		access:             access,
		lease:              newWindowLease(),
		directory:          config.Admin.Directory,
		pairingsByDeviceID: map[api.UUID]*remote.Pairing{},
		relaysByID:         map[api.UUID]controlRelay{},
	}
}

func (r *routes) RedeemTicket(writer http.ResponseWriter, request *http.Request) {
	httpjson.HandleBody(writer, request, func(body desktopapi.Ticket) (result desktopapi.Secret, err error) {
		// This comes first, so that another user who has read the ticket cannot use it up.
		if err = checkClientUser(request.RemoteAddr, request.Host); err == nil {
			result.Secret, err = r.access.redeemTicket(body.Ticket)
		}
		return result, err
	})
}

func (r *routes) ListRecords(writer http.ResponseWriter, request *http.Request) {
	valuesByKey, err := r.Records.ListRecords(request.Context())
	httpjson.WriteResult(writer, valuesByKey, err)
}

func (r *routes) WriteRecord(writer http.ResponseWriter, request *http.Request, parameters desktopapi.WriteRecordParams) {
	// The last write of a page that is closing must not be cancelled with its connection.
	ctx := context.WithoutCancel(request.Context())
	httpjson.HandleBody(writer, request, func(change desktopapi.RecordChange) (any, error) {
		return nil, r.lease.changeData(parameters.WindowID, func() error {
			if change.Value == nil {
				return r.Records.DeleteRecord(ctx, change.Key)
			}
			return r.Records.WriteRecord(ctx, change.Key, *change.Value)
		})
	})
}

func (r *routes) ListRecordingFiles(writer http.ResponseWriter, _ *http.Request) {
	byteCounts, freeByteCount, err := r.Recordings.ListFiles()
	httpjson.WriteResult(writer, desktopapi.RecordingDirectory{ByteCounts: byteCounts, FreeByteCount: freeByteCount}, err)
}

func (r *routes) CreateRecordingFile(writer http.ResponseWriter, _ *http.Request, fileName string, parameters desktopapi.CreateRecordingFileParams) {
	httpjson.WriteResult(writer, nil, r.lease.changeData(parameters.WindowID, func() error { return r.Recordings.CreateFile(fileName) }))
}

func (r *routes) ReadRecordingFile(writer http.ResponseWriter, request *http.Request, fileName string) {
	file, err := r.Recordings.OpenFile(fileName, os.O_RDONLY)
	if err != nil {
		httpjson.WriteError(writer, err)
		return
	}
	defer file.Close()
	writer.Header().Set("Content-Type", "audio/wav")
	http.ServeContent(writer, request, fileName, time.Time{}, file)
}

func (r *routes) WriteRecordingFile(writer http.ResponseWriter, request *http.Request, fileName string, parameters desktopapi.WriteRecordingFileParams) {
	httpjson.WriteResult(writer, nil, r.lease.changeData(parameters.WindowID, func() error {
		return r.Recordings.WriteFile(fileName, parameters.Offset, request.Body)
	}))
}

func (r *routes) DeleteRecordingFile(writer http.ResponseWriter, _ *http.Request, fileName string, parameters desktopapi.DeleteRecordingFileParams) {
	httpjson.WriteResult(writer, nil, r.lease.changeData(parameters.WindowID, func() error { return r.Recordings.DeleteFile(fileName) }))
}
