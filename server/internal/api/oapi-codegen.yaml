package: api
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  # Keeps the WebSocket message schemas, which no operation refers to.
  skip-prune: true
  # Streaming handlers need the raw request and are written by hand.
  exclude-operation-ids: [uploadMedia, downloadMedia, headMedia, streamEvents]
