paths:
  /admin/products/{id}/licence-imports:
    post:
      operationId: importLicenceCodes
      summary: Adds a CSV or xlsx file's codes to the pool and fills pending licences
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
        - {
            name: dryRun,
            in: query,
            schema: { type: boolean },
            x-go-type-skip-optional-pointer: true,
          }
        - name: encoding
          in: query
          schema: { $ref: "#/components/schemas/TextEncoding" }
          x-go-type-skip-optional-pointer: true
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: "#/components/schemas/FileUpload" } } }
      responses:
        "200":
          description: What the import did, or would do with `dryRun`.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
components:
  schemas:
    TextEncoding: { type: string, enum: [utf-8, windows-1252] }
    FileUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportResult:
      type: object
      required: [createdCount, duplicateCount, rowErrors]
      properties:
        createdCount: { type: integer }
        duplicateCount: { type: integer }
        rowErrors: { type: array, items: { $ref: "#/components/schemas/RowError" } }
    RowError:
      type: object
      required: [row, code, message]
      properties:
        row: { type: integer }
        code: { type: string }
        message: { type: string }
