# nomsgpack leaves out Gin's MessagePack codec, which is unused and slow to compile.
TAGS := -tags nomsgpack
GENERATED := internal/api/openapi.gen.go
GENERATOR := go tool oapi-codegen -config internal/api/oapi-codegen.yaml

.PHONY: check lint check-generated test generate bench

check: lint check-generated test

lint:
	gofmt -d .
	go vet $(TAGS) ./...
	go tool staticcheck $(TAGS) ./...

check-generated:
	$(GENERATOR) openapi.yaml | diff -u $(GENERATED) -

# The tests depend on external services, so their results must not be cached.
# Without inlining and DWARF, the race build of the dependencies compiles faster.
test:
	go test $(TAGS) -gcflags='all=-l -dwarf=false' -race -vet=off -count=1 -parallel=4 ./...

generate:
	$(GENERATOR) -o $(GENERATED) openapi.yaml

bench:
	go test $(TAGS) -run='^$$' -bench=. -benchtime=1x ./bench
