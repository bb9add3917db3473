openapi: 3.0.3
info:
  title: Cabás API
  version: 1.0.0
  description: |
    `x-roles` lists the roles that may call an operation: `parent`, `shop`, `admin` or `public`.
    A list is `{items, nextCursor}`; one without a `cursor` parameter is always returned whole.
    Invalid input is 422, a conflict with current state is 409, and another family's record is 404.
    Messages follow `Accept-Language` (`en` by default, or `es`).
security: [{ bearerAuth: [] }]
paths: {}
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, format: uuid } }
    Limit:
      { name: limit, in: query, schema: { type: integer, format: int32, minimum: 1, maximum: 200 } }
    Search:
      name: search
      in: query
      allowEmptyValue: true
      schema: { type: string, maxLength: 100 }
  responses:
    Error:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: "#/components/schemas/Error" } } }
  schemas:
    Id: { type: string, format: uuid }
    NextCursor: { type: string, format: uuid, nullable: true }
    Instant: { type: string, format: date-time }
    Name: { type: string, maxLength: 200, pattern: '\S' }
    Email: { type: string, format: email-address, maxLength: 254 }
    Phone: { type: string, pattern: '^\+?[0-9][0-9 ().-]{5,19}$' }
    PriceCents: { type: integer, format: int32, minimum: 0, maximum: 1000000 }
    Quantity: { type: integer, format: int32, minimum: 1, maximum: 99 }
    IdempotencyKey: { type: string, minLength: 1, maxLength: 100 }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields:
          description: A message for each invalid field, keyed by its dotted path.
          type: object
          additionalProperties: { type: string }
        details:
          description: Data specific to `code`, described by the operation that returns it.
