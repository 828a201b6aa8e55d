package: api
output: api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [NIK, KK]
  # A WebSocket upgrade needs the raw connection, which strict handlers hide.
  exclude-operation-ids: [streamApplicationUpdates]
