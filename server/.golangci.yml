version: '2'
run:
  allow-parallel-runners: true
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - revive
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - pkg: lontar/server/dev
              desc: stand-ins are handed in by the dev entry point
            - pkg: lontar/server/testkit
              desc: testkit is for tests
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [lontar/server]
