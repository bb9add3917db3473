package: api
output: api.gen.go
generate: { gin-server: true, strict-server: true, models: true }
compatibility: { always-prefix-enum-values: true }
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [SKU, VAT, IDs]
  # Schemas that appear only in an error's `details` have no $ref to keep them.
  skip-prune: true
  prefer-skip-optional-pointer-on-container-types: true
  overlay: { path: go-overlay.yaml }
  type-mapping:
    integer: { formats: { int32: { type: int } } }
    string: { formats: { date: { type: calendar.Date, import: cabas/internal/calendar } } }
additional-imports: [{ package: cabas/internal/calendar }]
