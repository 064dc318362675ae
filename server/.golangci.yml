version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - misspell
    - unconvert
  exclusions:
    presets:
      - std-error-handling
    rules:
      # Both functions close the response body themselves.
      - linters: [bodyclose]
        source: 'httpjson\.ReadResponse|websocket\.Dial'
formatters:
  enable:
    - gofmt
