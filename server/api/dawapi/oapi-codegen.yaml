package: dawapi
output: dawapi.gen.go
generate:
  models: true
  std-http-server: true
import-mapping:
  openapi.yaml: plughop/server/api
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
