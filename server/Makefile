# nomsgpack leaves out Gin's MessagePack codec, which is unused and slow to compile.
TAGS := -tags=nomsgpack
# The linters, the tests and the servers that tests start share these flags, so the dependencies
# compile once. They compile faster without inlining and DWARF.
CHECK_ENV := GOFLAGS="$(shell go env GOFLAGS) $(TAGS) -race '-gcflags=all=-l -dwarf=false'"
GENERATED := internal/api/openapi.gen.go
GENERATOR := go tool oapi-codegen -config internal/api/oapi-codegen.yaml

.PHONY: check lint check-generated test build-test-server generate bench

check: lint check-generated test

# `go tool -n` prints the path of staticcheck, which is itself built without CHECK_ENV.
lint:
	gofmt -d .
	$(CHECK_ENV) go vet ./...
	$(CHECK_ENV) "$$(go tool -n staticcheck)" ./...

check-generated:
	$(GENERATOR) openapi.yaml | diff -u $(GENERATED) -

# The tests depend on external services, so their results must not be cached.
test:
	$(CHECK_ENV) go test -vet=off -count=1 -parallel=4 ./...

# Builds the development entry at OUTPUT, for the app's acceptance tests.
build-test-server:
	$(CHECK_ENV) go build -ldflags=-s -o "$(OUTPUT)" ./dev

generate:
	$(GENERATOR) -o $(GENERATED) openapi.yaml

bench:
	go test $(TAGS) -run='^$$' -bench=. -benchtime=1x ./bench
