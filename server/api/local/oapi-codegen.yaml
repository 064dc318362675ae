package: local
output: local.gen.go
generate:
  models: true
  std-http-server: true
  client: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  response-type-suffix: HTTPResponse
compatibility:
  always-prefix-enum-values: true
