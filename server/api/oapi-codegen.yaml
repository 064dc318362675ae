package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  client: true
output-options:
  # No route refers to the control messages, so pruning would drop them.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  response-type-suffix: HTTPResponse
compatibility:
  always-prefix-enum-values: true
