version: "2"
run:
  build-tags: [faults]
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, nilerr, rowserrcheck, sqlclosecheck, unconvert, unparam]
  settings:
    depguard:
      rules:
        production:
          files: ["!**/dev/**", "!**/bench/**", "!$test"]
          deny: [{ pkg: cabas/dev, desc: "only dev/, bench/ and tests may import dev/" }]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gci, gofmt]
  settings:
    gci:
      sections: [standard, default, localmodule]
