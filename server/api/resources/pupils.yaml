paths:
  /pupils:
    get:
      operationId: listPupils
      x-roles: [parent]
      responses:
        "200":
          description: The caller's children, with their progress on this year's book list.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/PupilSummary" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /pupils/{id}/book-list:
    get:
      operationId: getBookList
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The list for the pupil's school and year group, required books first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/BookListItem" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /pupils/{id}/ordered-items:
    get:
      operationId: listOrderedItems
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: What either parent has ordered this school year outside the book list, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/PupilOrderedItem" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /pupils/{id}/owned-marks/{productId}:
    put:
      operationId: addOwnedMark
      x-roles: [parent]
      parameters: &ownedMarkParameters
        - { $ref: "#/components/parameters/PathId" }
        - { name: productId, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
      responses: { "204": { description: The book is marked as owned elsewhere. } }
    delete:
      operationId: removeOwnedMark
      x-roles: [parent]
      parameters: *ownedMarkParameters
      responses: { "204": { description: The book has no mark. } }
components:
  schemas:
    PupilSummary:
      type: object
      required:
        [id, fullName, schoolId, schoolName, yearGroup, schoolYear, requiredCount, outstandingCount]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        fullName: { type: string }
        schoolId: { $ref: "#/components/schemas/Id" }
        schoolName: { type: string }
        yearGroup: { type: string }
        schoolYear: { type: integer, description: The calendar year in which it starts. }
        requiredCount: { type: integer }
        outstandingCount: { type: integer }
    BookStatus: { type: string, enum: [pending, ordered, owned] }
    BookListItem:
      type: object
      required: [productId, name, priceCents, hasLicence, required, status, isLicencePending]
      properties:
        productId: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        priceCents: { type: integer }
        imageId: { $ref: "#/components/schemas/Id" }
        hasLicence: { type: boolean }
        required: { type: boolean }
        status: { $ref: "#/components/schemas/BookStatus" }
        isLicencePending: { type: boolean }
    PupilOrderedItem:
      description: Both parents read it, so it has nothing of the order, its price or its buyer.
      type: object
      required: [productId, area, name, variant, qty, lineStatus]
      properties:
        productId: { $ref: "#/components/schemas/Id" }
        area: { $ref: "#/components/schemas/Area" }
        name: { type: string }
        imageId: { $ref: "#/components/schemas/Id" }
        variant: { type: string }
        qty: { type: integer }
        lineStatus: { $ref: "#/components/schemas/OrderStatus" }
