package: desktopapi
output: desktopapi.gen.go
generate:
  models: true
  std-http-server: true
import-mapping:
  openapi.yaml: plughop/server/api
  local.yaml: plughop/server/api/local
output-options:
  # No route refers to the events, so pruning would drop them.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
