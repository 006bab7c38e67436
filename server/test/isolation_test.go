package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"bobbin/server/test/harness"
)

type route struct {
	method string
	path   string
	body   any
}

// listResourceRoutes returns every request that refers to recordID or to the media with content.
func listResourceRoutes(recordID uuid.UUID, content []byte) []route {
	mediaKey := harness.ComputeMediaKey(content)
	var routes []route
	for _, collection := range []string{"/projects", "/films"} {
		recordPath := collection + "/" + recordID.String()
		routes = append(routes,
			route{http.MethodGet, collection, nil},
			route{http.MethodDelete, recordPath + "?remoteVersion=1", nil},
			route{http.MethodDelete, recordPath + "?remoteVersion=2", nil},
			route{http.MethodPut, recordPath, harness.NewEdit(1)},
			route{http.MethodPut, recordPath, harness.NewEdit(2)},
			route{http.MethodPut, recordPath, harness.NewEdit(0, mediaKey)},
			route{http.MethodPut, recordPath, harness.NewEdit(0)},
		)
	}
	return append(routes,
		route{http.MethodHead, "/media/" + mediaKey, nil},
		route{http.MethodGet, "/media/" + mediaKey, nil},
		route{http.MethodPut, "/media/" + mediaKey, []byte("other bytes")},
		route{http.MethodPut, "/media/" + mediaKey, content},
	)
}

func sendAll(client *harness.Client, routes []route) (transcript []string) {
	for _, route := range routes {
		response := client.Send(route.method, route.path, route.body)
		transcript = append(transcript, fmt.Sprintf("%s %s: %d %q", route.method, route.path, response.Status, response.Body))
	}
	return transcript
}

// createResources stores content, and a project and a film with recordID at versions 1 and 2.
func createResources(owner *harness.Client, recordID uuid.UUID, content []byte) {
	edit := harness.NewEdit(0, owner.CreateMedia(content))
	owner.PutProject(recordID, edit).RequireStatus(http.StatusOK)
	owner.Send(http.MethodPut, "/films/"+recordID.String(), edit).RequireStatus(http.StatusOK)
}

func TestResponsesDoNotDependOnOtherAccounts(t *testing.T) {
	server := startServer(t)
	recordID, content := uuid.New(), generateBytes(100)
	routes := listResourceRoutes(recordID, content)
	expected := sendAll(server.CreateAccount(), routes)

	createResources(server.CreateAccount(), recordID, content)

	assert.Equal(t, expected, sendAll(server.CreateAccount(), routes))
}

func TestOtherAccountCannotChangeResources(t *testing.T) {
	server := startServer(t)
	owner, other := server.CreateAccount(), server.CreateAccount()
	recordID, content := uuid.New(), generateBytes(100)
	createResources(owner, recordID, content)
	readRoutes := []route{
		{http.MethodGet, "/account", nil},
		{http.MethodGet, "/projects", nil},
		{http.MethodGet, "/films", nil},
		{http.MethodGet, "/media/" + harness.ComputeMediaKey(content), nil},
	}
	expected := sendAll(owner, readRoutes)

	// The second pass deletes and replaces the records that the first has created.
	sendAll(other, listResourceRoutes(recordID, content))
	sendAll(other, listResourceRoutes(recordID, content))

	assert.Equal(t, expected, sendAll(owner, readRoutes))
}

func TestEveryAccountRouteRequiresToken(t *testing.T) {
	server := startServer(t)
	routes := append(listResourceRoutes(uuid.New(), generateBytes(10)),
		route{http.MethodGet, "/account", nil},
		route{http.MethodDelete, "/account", nil},
	)
	for _, route := range routes {
		server.Guest.Send(route.method, route.path, route.body).RequireStatus(http.StatusUnauthorized)
	}
}

func TestEveryAccountRouteRejectsRevokedSession(t *testing.T) {
	client := startServer(t).CreateAccount()

	client.SignOut().RequireStatus(http.StatusNoContent)

	for _, route := range listResourceRoutes(uuid.New(), generateBytes(10)) {
		client.Send(route.method, route.path, route.body).RequireStatus(http.StatusUnauthorized)
	}
}
