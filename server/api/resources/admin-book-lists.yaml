paths:
  /admin/book-lists:
    get:
      operationId: listBookLists
      x-roles: [admin]
      parameters:
        - name: schoolYear
          in: query
          required: true
          schema: { $ref: "#/components/schemas/SchoolStartYear" }
        - { name: schoolId, in: query, required: true, schema: { $ref: "#/components/schemas/Id" } }
      responses:
        "200":
          description: One school's list for each year group, youngest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/BookListOverview" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/book-list-entries:
    get:
      operationId: listBookListEntries
      x-roles: [admin]
      parameters:
        - name: schoolYear
          in: query
          required: true
          schema: { $ref: "#/components/schemas/SchoolStartYear" }
        - { name: schoolId, in: query, required: true, schema: { $ref: "#/components/schemas/Id" } }
        - name: yearGroup
          in: query
          required: true
          schema: { $ref: "#/components/schemas/Name" }
      responses:
        "200":
          description: One list's books by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: "#/components/schemas/BookListEntryDetail" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createBookListEntry
      x-roles: [admin]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/BookListEntryInput" } } }
      responses:
        "201":
          description: The new entry, by default in the current school year.
          content: { application/json: { schema: { $ref: "#/components/schemas/BookListEntry" } } }
  /admin/book-list-entries/{id}:
    patch:
      operationId: updateBookListEntry
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/BookListEntryChange" } } }
      responses: { "204": { description: "The entry is saved." } }
    delete:
      operationId: deleteBookListEntry
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The book is off the list." } }
  /admin/book-list-copies:
    post:
      operationId: copyBookList
      summary: Adds the source list's books to the target list, whose own entries stay as they are
      x-roles: [admin]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/BookListCopyInput" } } }
      responses:
        "200":
          description: What happened to the books of the source list.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/BookListCopyResult" } } }
components:
  schemas:
    BookListEntryInput:
      type: object
      required: [schoolId, yearGroup, productId, required]
      properties:
        schoolId: { $ref: "#/components/schemas/Id" }
        yearGroup: { $ref: "#/components/schemas/Name" }
        productId: { $ref: "#/components/schemas/Id" }
        required: { type: boolean }
        schoolYear: { $ref: "#/components/schemas/SchoolStartYear" }
    BookListEntry:
      allOf:
        - { $ref: "#/components/schemas/BookListEntryInput" }
        - { type: object, required: [id], properties: { id: { $ref: "#/components/schemas/Id" } } }
    BookListEntryChange:
      type: object
      required: [required]
      properties:
        required: { type: boolean }
    BookListKey:
      type: object
      required: [schoolYear, schoolId, yearGroup]
      properties:
        schoolYear: { $ref: "#/components/schemas/SchoolStartYear" }
        schoolId: { $ref: "#/components/schemas/Id" }
        yearGroup: { $ref: "#/components/schemas/Name" }
    BookListOverview:
      type: object
      required: [yearGroup, requiredCount, optionalCount, requiredCents]
      properties:
        yearGroup: { type: string }
        requiredCount: { type: integer }
        optionalCount: { type: integer }
        requiredCents: { type: integer }
    BookListEntryDetail:
      type: object
      required: [id, productId, name, priceCents, archived, required]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        productId: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        priceCents: { type: integer }
        imageId: { $ref: "#/components/schemas/Id" }
        archived: { type: boolean }
        required: { type: boolean }
    BookListCopyInput:
      type: object
      required: [source, target]
      properties:
        source: { $ref: "#/components/schemas/BookListKey" }
        target: { $ref: "#/components/schemas/BookListKey" }
    BookListCopyResult:
      type: object
      required: [copiedCount, unavailableCount]
      properties:
        copiedCount: { type: integer }
        unavailableCount:
          { type: integer, description: Books that are archived or not sold at the target school. }
