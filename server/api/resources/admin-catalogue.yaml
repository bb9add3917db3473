paths:
  /admin/products:
    get:
      operationId: listAdminProducts
      x-roles: [admin]
      parameters:
        - { name: area, in: query, schema: { $ref: "#/components/schemas/Area" } }
        - { name: schoolId, in: query, schema: { $ref: "#/components/schemas/Id" } }
        - name: archived
          in: query
          description: "Lists the archived products in place of those on sale."
          x-go-type-skip-optional-pointer: true
          schema: { type: boolean }
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The products by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/AdminProduct" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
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
  /admin/products/{id}:
    get:
      operationId: getAdminProduct
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The product.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminProduct" } } }
    put:
      operationId: updateProduct
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ProductInput" } } }
      responses:
        "200":
          description: The product. Existing order lines keep their values.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminProduct" } } }
  /admin/products/{id}/archival:
    put:
      operationId: archiveProduct
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The product is off sale." } }
    delete:
      operationId: restoreProduct
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The product is on sale." } }
  /admin/products/{id}/image:
    post:
      operationId: uploadProductImage
      summary: Takes a JPEG, PNG or WebP file of up to 5 MB and 25 megapixels
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties: { file: { type: string, format: binary } }
      responses: { "204": { description: "The product has the image." } }
    delete:
      operationId: removeProductImage
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The product has no image." } }
  /admin/licence-pools:
    get:
      operationId: listLicencePools
      x-roles: [admin]
      parameters:
        - name: isEmpty
          in: query
          description: "Keeps only the pools without a free code."
          x-go-type-skip-optional-pointer: true
          schema: { type: boolean }
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: By name, the books with a licence that are on sale or have pending units.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/LicencePoolSummary" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
components:
  schemas:
    Area: { type: string, enum: [book, supply, uniform] }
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
        - supplierName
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
        supplierName: { type: string }
        schoolIds: { type: array, items: { $ref: "#/components/schemas/Id" } }
        yearGroups: { type: array, items: { type: string } }
        variants: { type: array, items: { type: string } }
        hasLicence: { type: boolean }
        classroomUrl: { type: string }
        minQty: { type: integer, description: Present for packs only. }
        imageId: { $ref: "#/components/schemas/Id" }
        archived: { type: boolean }
    LicencePoolSummary:
      type: object
      required: [productId, name, freeCount, assignedCount, pendingCount]
      properties:
        productId: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        imageId: { $ref: "#/components/schemas/Id" }
        freeCount: { type: integer }
        assignedCount: { type: integer }
        pendingCount: { type: integer }
