paths:
  /admin/suppliers:
    post:
      operationId: createSupplier
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SupplierInput" } } }
      responses:
        "201":
          description: The new supplier.
          content: { application/json: { schema: { $ref: "#/components/schemas/Supplier" } } }
  /admin/products:
    post:
      operationId: createProduct
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ProductInput" } } }
      responses:
        "201":
          description: The new product.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminProduct" } } }
  /admin/book-list-entries:
    post:
      operationId: createBookListEntry
      x-roles: [admin]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/BookListEntryInput" } } }
      responses:
        "201":
          description: The new entry, in the current school year.
          content: { application/json: { schema: { $ref: "#/components/schemas/BookListEntry" } } }
components:
  schemas:
    Area: { type: string, enum: [book, supply, uniform] }
    SupplierInput:
      type: object
      required: [name, noticeEmail, handlesReturns]
      properties:
        name: { $ref: "#/components/schemas/Name" }
        noticeEmail: { $ref: "#/components/schemas/Email" }
        handlesReturns: { type: boolean }
        returnAddress: { type: string, maxLength: 500 }
        language:
          description: The language of the supplier's notices; by default the request's.
          type: string
          pattern: "^(en|es)$"
    Supplier:
      allOf:
        - { $ref: "#/components/schemas/SupplierInput" }
        - { type: object, required: [id], properties: { id: { $ref: "#/components/schemas/Id" } } }
    ProductInput:
      type: object
      required: [area, name, priceCents, supplierId, schoolIds]
      properties:
        area: { $ref: "#/components/schemas/Area" }
        name: { $ref: "#/components/schemas/Name" }
        description: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
        sku: { type: string, maxLength: 50, pattern: '\S' }
        priceCents: { $ref: "#/components/schemas/PriceCents" }
        vatRate:
          description: Percent; by default 4 for books and 21 otherwise.
          type: integer
          format: int32
          minimum: 0
          maximum: 100
        supplierId: { $ref: "#/components/schemas/Id" }
        schoolIds:
          {
            type: array,
            minItems: 1,
            maxItems: 100,
            uniqueItems: true,
            items: { $ref: "#/components/schemas/Id" },
          }
        yearGroups:
          description: Empty means every year group.
          type: array
          maxItems: 50
          uniqueItems: true
          items: { type: string, maxLength: 200 }
        variants:
          type: array
          maxItems: 50
          uniqueItems: true
          items: { type: string, maxLength: 50, pattern: '^\S(.*\S)?$' }
        hasLicence: { type: boolean, x-go-type-skip-optional-pointer: true }
        classroomUrl: { type: string, maxLength: 2000, pattern: '^https://[^\s/]+\S*$' }
        minQty: { $ref: "#/components/schemas/Quantity" }
        archived: { type: boolean, x-go-type-skip-optional-pointer: true }
    AdminProduct:
      type: object
      required:
        - id
        - area
        - name
        - description
        - priceCents
        - vatRate
        - supplierId
        - schoolIds
        - yearGroups
        - variants
        - hasLicence
        - archived
      properties:
        id: { $ref: "#/components/schemas/Id" }
        area: { $ref: "#/components/schemas/Area" }
        name: { type: string }
        description: { type: string }
        sku: { type: string }
        priceCents: { type: integer }
        vatRate: { type: integer }
        supplierId: { $ref: "#/components/schemas/Id" }
        schoolIds: { type: array, items: { $ref: "#/components/schemas/Id" } }
        yearGroups: { type: array, items: { type: string } }
        variants: { type: array, items: { type: string } }
        hasLicence: { type: boolean }
        classroomUrl: { type: string }
        minQty: { type: integer, description: Present for packs only. }
        imageId: { $ref: "#/components/schemas/Id" }
        archived: { type: boolean }
    BookListEntryInput:
      type: object
      required: [schoolId, yearGroup, productId, required]
      properties:
        schoolId: { $ref: "#/components/schemas/Id" }
        yearGroup: { $ref: "#/components/schemas/Name" }
        productId: { $ref: "#/components/schemas/Id" }
        required: { type: boolean }
    BookListEntry:
      allOf:
        - { $ref: "#/components/schemas/BookListEntryInput" }
        - { type: object, required: [id], properties: { id: { $ref: "#/components/schemas/Id" } } }
