paths:
  /admin/products/{id}/licence-imports:
    post:
      operationId: importLicenceCodes
      summary: Adds a CSV or xlsx file's codes to the pool and fills pending licences
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
        - { name: dryRun, in: query, schema: { type: boolean } }
        - { name: encoding, in: query, schema: { $ref: "#/components/schemas/TextEncoding" } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: "#/components/schemas/FileUpload" } } }
      responses:
        "200":
          description: What the import did, or would do with `dryRun`.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
  /admin/imports/families:
    post:
      operationId: importFamilies
      summary: Adds and updates pupils and their parents, without sending invitations
      x-roles: [admin]
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean } }
        - { name: encoding, in: query, schema: { $ref: "#/components/schemas/TextEncoding" } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: "#/components/schemas/FileUpload" } } }
      responses:
        "200":
          description: What the import did, or would do with `dryRun`.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
  /admin/imports/products:
    post:
      operationId: importProducts
      summary: Adds and updates products by SKU
      x-roles: [admin]
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean } }
        - { name: encoding, in: query, schema: { $ref: "#/components/schemas/TextEncoding" } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: "#/components/schemas/FileUpload" } } }
      responses:
        "200":
          description: What the import did, or would do with `dryRun`.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
  /admin/imports/book-lists:
    post:
      operationId: importBookLists
      summary: Adds books to a school year's lists
      x-roles: [admin]
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean } }
        - { name: encoding, in: query, schema: { $ref: "#/components/schemas/TextEncoding" } }
        - name: schoolYear
          in: query
          description: The current school year (the default) or the draft one.
          schema: { type: integer, format: int32, minimum: 2000, maximum: 3000 }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: "#/components/schemas/FileUpload" } } }
      responses:
        "200":
          description: What the import did, or would do with `dryRun`.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
  /admin/import-templates/{kind}:
    get:
      operationId: getImportTemplate
      x-roles: [admin]
      parameters:
        - {
            name: kind,
            in: path,
            required: true,
            schema: { $ref: "#/components/schemas/ImportKind" },
          }
      responses:
        "200":
          description: An empty workbook with the column titles in the request's language.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
components:
  schemas:
    ImportKind: { type: string, enum: [licence-codes, families, products, book-lists] }
    TextEncoding: { type: string, enum: [utf-8, windows-1252] }
    FileUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportResult:
      description: Each row is counted once, as created, updated, duplicate or problem.
      type: object
      required:
        - rowCount
        - createdCount
        - updatedCount
        - duplicateCount
        - problemCount
        - warningCount
        - assignedPupilCount
        - rowErrors
        - rowNotes
        - ignoredColumns
        - ignoredSheets
      properties:
        rowCount: { type: integer }
        createdCount: { type: integer }
        updatedCount: { type: integer }
        duplicateCount: { type: integer }
        problemCount: { type: integer }
        warningCount: { type: integer }
        assignedPupilCount:
          { type: integer, description: The waiting pupils who get a licence code. }
        rowErrors:
          description: The first 100 problem rows.
          type: array
          items: { $ref: "#/components/schemas/RowError" }
        rowNotes:
          description: The first 3 created rows, and the first 100 notes of each other kind.
          type: array
          items: { $ref: "#/components/schemas/RowNote" }
        ignoredColumns: { type: array, items: { type: string } }
        ignoredSheets: { type: array, items: { type: string } }
        unknownHeading:
          description: >
            In a licence code file without a known header, the text that stands above the values.
            They may not be codes, so the app asks before it imports them.
          type: string
    RowError:
      type: object
      required: [row, code, message]
      properties:
        row: { type: integer }
        column: { type: string }
        code: { type: string }
        message: { type: string }
    RowNoteKind: { type: string, enum: [created, updated, duplicate, warning] }
    RowNote:
      type: object
      required: [row, kind, message]
      properties:
        row: { type: integer }
        kind: { $ref: "#/components/schemas/RowNoteKind" }
        message: { type: string }
