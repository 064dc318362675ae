// Package schema loads OpenAPI documents and validates JSON values against their schemas.
package schema

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"plughop/server/api"
)

// maxQuotedLength keeps an error message short when the rejected value is large.
const maxQuotedLength = 80

// skipBase64Check leaves base64 to encoding/json, because a regular expression takes seconds for a
// plugin state.
var skipBase64Check = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"byte": openapi3.NewCallbackValidator(func(string) error { return nil }),
})

// MustLoadDocument parses an OpenAPI document that is embedded in the program.
func MustLoadDocument(source []byte) *openapi3.T {
	loader := openapi3.NewLoader()
	loader.IsExternalRefsAllowed = true
	loader.ReadFromURIFunc = func(_ *openapi3.Loader, location *url.URL) ([]byte, error) {
		return api.ReferencedDocuments.ReadFile(location.Path)
	}
	document, err := loader.LoadFromData(source)
	if err != nil {
		panic(fmt.Errorf("parse the embedded OpenAPI document: %w", err))
	}
	return document
}

// ValidateValue checks value, a result of json.Unmarshal. DescribeError formats the error.
func ValidateValue(schema *openapi3.Schema, value any) error {
	return schema.VisitJSON(value, skipBase64Check)
}

// findViolation returns the innermost schema error in err, or nil, and the path of its property.
func findViolation(err error) (property string, violation *openapi3.SchemaError) {
	var path []string
	for cause := err; errors.As(cause, &violation); cause = violation.Origin {
		path = append(path, violation.JSONPointer()...)
	}
	if request, found := errors.AsType[*openapi3filter.RequestError](err); found && request.Parameter != nil {
		return request.Parameter.Name, violation
	}
	return cmp.Or(strings.Join(path, "."), "the JSON value"), violation
}

// DescribeError returns one line that names the offending property and its value.
func DescribeError(err error) string {
	property, violation := findViolation(err)
	switch {
	case violation == nil:
		return err.Error()
	case violation.SchemaField == "required":
		return property + " is missing"
	case violation.Value == nil && violation.Schema.Type.Is(openapi3.TypeNumber):
		// JSON.stringify writes NaN and infinity as null.
		return property + " is null: value must be a finite number"
	default:
		value, _ := json.Marshal(violation.Value) // It came from JSON.
		return fmt.Sprintf("%s is %.*s: %s", property, maxQuotedLength, value, violation.Reason)
	}
}

// RemoveUnknownProperties deletes each property of a valid value that schema does not declare.
func RemoveUnknownProperties(schema *openapi3.Schema, value any) {
	switch value := value.(type) {
	case []any:
		for _, item := range value {
			RemoveUnknownProperties(schema.Items.Value, item)
		}
	case map[string]any:
		for name, propertyValue := range value {
			if property := findProperty(schema, name); property != nil {
				RemoveUnknownProperties(property.Value, propertyValue)
			} else {
				delete(value, name)
			}
		}
	}
}

func findProperty(schema *openapi3.Schema, name string) *openapi3.SchemaRef {
	for _, part := range schema.AllOf {
		if property := findProperty(part.Value, name); property != nil {
			return property
		}
	}
	return cmp.Or(schema.Properties[name], schema.AdditionalProperties.Schema)
}
