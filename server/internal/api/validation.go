package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
)

const (
	maxRecordBodyBytes = 2 << 20
	maxOtherBodyBytes  = 4 << 10
)

// validateBody buffers a JSON body and checks it against openapi.yaml.
func (o operationIndex) validateBody(c *gin.Context) error {
	body, err := readBody(c)
	if err != nil {
		return err
	}
	if err := checkJSONText(body); err != nil {
		return err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	if requestBody := o.getRoute(c).Operation.RequestBody; requestBody != nil {
		if err := openapi3filter.ValidateRequestBody(c.Request.Context(), o.newValidationInput(c), requestBody.Value); err != nil {
			return &requestError{err.Error()}
		}
	}
	return nil
}

// validateParameters checks the path, the query and the headers without reading the body.
func (o operationIndex) validateParameters(c *gin.Context) error {
	input := o.newValidationInput(c)
	for _, parameter := range slices.Concat(input.Route.PathItem.Parameters, input.Route.Operation.Parameters) {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return &requestError{err.Error()}
		}
	}
	return nil
}

func (o operationIndex) newValidationInput(c *gin.Context) *openapi3filter.RequestValidationInput {
	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	options := &openapi3filter.Options{
		// Handlers get the validated value. A second decode would match keys case-insensitively.
		KeepValidatedValue: true,
	}
	options.WithCustomSchemaErrorFunc(describeSchemaError)
	return &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: pathParameters, Route: o.getRoute(c), Options: options}
}

// describeSchemaError names the field and the rule; the default text dumps the schema and the value.
func describeSchemaError(err *openapi3.SchemaError) string {
	if fieldPath := err.JSONPointer(); len(fieldPath) > 0 {
		return strings.Join(fieldPath, ".") + ": " + err.Reason
	}
	return err.Reason
}

func readBody(c *gin.Context) ([]byte, error) {
	limitBytes := int64(maxOtherBodyBytes)
	if c.Request.Method == http.MethodPut {
		limitBytes = maxRecordBodyBytes
	}
	if c.Request.ContentLength > limitBytes {
		return nil, &http.MaxBytesError{Limit: limitBytes}
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, limitBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err != nil && !isTooLarge {
		return nil, fmt.Errorf("%w: %w", errIncompleteBody, err)
	}
	return body, err
}

// checkJSONText rejects what the validator would accept: invalid UTF-8, which it replaces, a NUL
// character, which PostgreSQL cannot store, and data after the first JSON value, which it ignores.
func checkJSONText(body []byte) error {
	if !utf8.Valid(body) {
		return &requestError{"request body is not valid UTF-8"}
	}
	withoutEscapedBackslashes := bytes.ReplaceAll(body, []byte(`\\`), nil)
	if bytes.IndexByte(body, 0) >= 0 || bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`)) {
		return &requestError{"request body contains a NUL character"}
	}
	if len(body) > 0 && !json.Valid(body) {
		return &requestError{"request body is not valid JSON"}
	}
	return nil
}
