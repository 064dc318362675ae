package remote

import (
	"context"
	"encoding/json"
	"net/http/httptrace"
	"net/netip"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"plughop/server/api"
	"plughop/server/internal/control"
	"plughop/server/internal/httpjson"
	"plughop/server/internal/schema"
	"plughop/server/internal/securesocket"
)

// requestTimeout lets a phone compute a CPace share, or a large catalog cross a busy link.
const requestTimeout = 10 * time.Second

var (
	getDocument = sync.OnceValue(func() *openapi3.T { return schema.MustLoadDocument(api.Document) })
	getDecoder  = sync.OnceValue(func() *control.Decoder { return control.NewHostMessageDecoder(getDocument()) })
)

// probeResult is the answer to GET /v1/device.
type probeResult struct {
	address   netip.AddrPort
	info      api.DeviceInfo
	roundTrip time.Duration
}

func newHostClient(address netip.AddrPort) *api.Client {
	return &api.Client{Server: "http://" + address.String() + "/", Client: securesocket.DirectClient}
}

func probeHost(ctx context.Context, address netip.AddrPort, timeout time.Duration) (probeResult, error) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	// Each probe has its own TCP connection, whose handshake is not part of the round trip.
	var startTime time.Time
	ctx = httptrace.WithClientTrace(ctx, &httptrace.ClientTrace{GotConn: func(httptrace.GotConnInfo) { startTime = time.Now() }})
	value, err := httpjson.ReadResponse[any](newHostClient(address).GetDeviceInfo(ctx))
	if err != nil {
		return probeResult{}, err
	}
	result := probeResult{address: address, roundTrip: time.Since(startTime)}
	result.info, err = convertValue[api.DeviceInfo]("DeviceInfo", value)
	return result, err
}

func downloadPluginList(ctx context.Context, address netip.AddrPort) (api.PluginList, error) {
	value, err := httpjson.ReadResponse[any](newHostClient(address).ListPlugins(ctx))
	if err != nil {
		return api.PluginList{}, err
	}
	return convertValue[api.PluginList]("PluginList", value)
}

// convertValue validates value, a result of json.Unmarshal, against a schema of api/openapi.yaml.
func convertValue[Body any](schemaName string, value any) (body Body, err error) {
	bodySchema := getDocument().Components.Schemas[schemaName].Value
	if err := schema.ValidateValue(bodySchema, value); err != nil {
		return body, api.Errorf(api.ErrorCodeInvalidMessage, "the %s is invalid: %s", schemaName, schema.DescribeError(err))
	}
	schema.RemoveUnknownProperties(bodySchema, value)
	data, err := json.Marshal(value)
	if err == nil {
		err = json.Unmarshal(data, &body)
	}
	return body, err
}
