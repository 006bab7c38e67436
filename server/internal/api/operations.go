package api

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"bobbin/server"
)

// operationIndex maps a Gin route, such as "PUT /projects/:id", to its entry in openapi.yaml.
type operationIndex map[string]*routers.Route

func loadOperations() (operationIndex, error) {
	loader := openapi3.NewLoader()
	spec, err := loader.LoadFromData(server.OpenAPISpec)
	if err != nil {
		return nil, err
	}
	if err := spec.Validate(loader.Context); err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			operations[method+" "+toGinPath.Replace(path)] = route
		}
	}
	return operations, nil
}

func (o operationIndex) getRoute(c *gin.Context) *routers.Route {
	return o[c.Request.Method+" "+c.FullPath()]
}
