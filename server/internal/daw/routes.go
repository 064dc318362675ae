package daw

import (
	"net/http"

	"plughop/server/api"
	"plughop/server/api/dawapi"
	"plughop/server/internal/dawplayer"
	"plughop/server/internal/dawstate"
	"plughop/server/internal/desktop"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/schema"
)

// NewHandler returns the routes of api/daw.yaml. The caller must admit only the desktop window.
func (s *Service) NewHandler() http.Handler {
	operations := dawapi.HandlerWithOptions(routes{s}, dawapi.StdHTTPServerOptions{ErrorHandlerFunc: httpjson.RejectParameter})
	return httpjson.ValidateRequests(schema.MustLoadDocument(api.DawDocument), operations)
}

// routes implements dawapi.ServerInterface.
type routes struct {
	*Service
}

func (r routes) ListDawInstances(writer http.ResponseWriter, _ *http.Request) {
	descriptions := []dawapi.DawInstance{}
	for _, listed := range r.copyInstances() {
		descriptions = append(descriptions, listed.describe())
	}
	httpjson.WriteResult(writer, descriptions, nil)
}

func (r routes) ChoosePlugin(writer http.ResponseWriter, request *http.Request, id string) {
	httpjson.HandleBody(writer, request, func(choice dawapi.PluginChoice) (*dawapi.DawInstance, error) {
		return r.changePlayer(id, func(player *dawplayer.Player) error { return player.ChoosePlugin(choice.DeviceID, choice.PluginID) })
	})
}

func (r routes) SetLinkLatency(writer http.ResponseWriter, request *http.Request, id string) {
	httpjson.HandleBody(writer, request, func(latency dawapi.LinkLatency) (*dawapi.DawInstance, error) {
		return r.changePlayer(id, func(player *dawplayer.Player) error {
			player.SetLinkLatency(latency.LinkLatencyMs)
			return nil
		})
	})
}

func (r routes) AssignSlot(writer http.ResponseWriter, request *http.Request, id string) {
	httpjson.HandleBody(writer, request, func(assignment dawapi.SlotAssignment) (*dawapi.DawInstance, error) {
		return r.changePlayer(id, func(player *dawplayer.Player) error {
			return player.AssignSlot(assignment.SlotIndex, assignment.ParameterIndex)
		})
	})
}

func (r routes) ConfigureShare(writer http.ResponseWriter, request *http.Request, id string) {
	httpjson.HandleBody(writer, request, func(settings dawapi.ShareSettings) (*dawapi.DawInstance, error) {
		found, err := r.findInstance(id)
		if err != nil {
			return nil, err
		}
		if found.share == nil {
			return nil, api.Errorf(api.ErrorCodeInvalidMessage, "instance %s is not a Plughop Share", id)
		}
		found.share.Configure(dawstate.Share{ChannelID: settings.ChannelID, Name: settings.Name, IsAfterSynth: settings.Role == dawapi.ShareRoleAudio})
		return new(found.describe()), nil
	})
}

func (r routes) OpenEditorSocket(writer http.ResponseWriter, request *http.Request, id string) {
	found, err := r.findPlayerInstance(id)
	if err != nil {
		httpjson.WriteError(writer, err)
		return
	}
	if socket, err := desktop.AcceptSocket(writer, request); err == nil {
		found.player.ServeEditor(socket)
	}
}

func (r routes) findPlayerInstance(id string) (*instance, error) {
	found, err := r.findInstance(id)
	if err == nil && found.player == nil {
		return nil, api.Errorf(api.ErrorCodeInvalidMessage, "instance %s is not a Plughop Remote or Effect", id)
	}
	return found, err
}

func (r routes) changePlayer(id string, change func(*dawplayer.Player) error) (*dawapi.DawInstance, error) {
	found, err := r.findPlayerInstance(id)
	if err != nil {
		return nil, err
	}
	err = change(found.player)
	return new(found.describe()), err
}
