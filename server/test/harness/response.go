package harness

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"bobbin/server"
	"bobbin/server/internal/api"
)

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi3.NewLoader().LoadFromData(server.OpenAPISpec)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.ErrorBody {
	r.t.Helper()
	body := r.RequireStatus(expectedStatus).DecodeError()
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// DecodeError returns the body of an error response.
func (r Response) DecodeError() (body api.ErrorBody) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// DecodeBody returns the JSON body of a response, which must have status 200.
func DecodeBody[T any](response Response) (body T) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(http.StatusOK).Body, &body))
	return body
}

func readResponse(t testing.TB, received *http.Response) (Response, error) {
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	return Response{Status: received.StatusCode, Header: received.Header, Body: body, t: t}, err
}

// validateResponse also requires every status below 500 to be listed, not just covered by `default`.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	if response.Status < http.StatusInternalServerError && route.Operation.Responses.Status(response.Status) == nil {
		return fmt.Errorf("operation %s does not list status %d", route.Operation.OperationID, response.Status)
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
