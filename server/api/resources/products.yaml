paths:
  /products:
    get:
      operationId: listProducts
      description: |
        Lists what is on sale at the schools of the caller's children. `pupilId` narrows it to that
        pupil's school and, unless there is a `search`, to their year group and book list.
      x-roles: [parent]
      parameters:
        - { name: area, in: query, schema: { $ref: "#/components/schemas/Area" } }
        - { name: pupilId, in: query, schema: { $ref: "#/components/schemas/Id" } }
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: Packs first, then by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/ShopProductSummary" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /products/{id}:
    get:
      operationId: getProduct
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: A product that is on sale for at least one of the caller's children.
          content: { application/json: { schema: { $ref: "#/components/schemas/ShopProduct" } } }
  /cart/products:
    post:
      operationId: listCartProducts
      summary: Reads the current state of a cart's products
      description: It changes nothing, and is a POST because 200 ids do not fit in a URL.
      x-roles: [parent]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [productIds]
              properties:
                productIds:
                  { type: array, maxItems: 200, items: { $ref: "#/components/schemas/Id" } }
      responses:
        "200":
          description: Those of the products that are on sale for one of the caller's children.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/ShopProduct" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
components:
  schemas:
    ShopProductSummary:
      type: object
      required: [id, area, name, priceCents, hasLicence, variants]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        area: { $ref: "#/components/schemas/Area" }
        name: { type: string }
        priceCents: { type: integer }
        imageId: { $ref: "#/components/schemas/Id" }
        hasLicence: { type: boolean }
        minQty: { type: integer, description: Present for packs only. }
        variants: { type: array, items: { type: string } }
    ShopProduct:
      allOf:
        - { $ref: "#/components/schemas/ShopProductSummary" }
        - type: object
          required: [description, pupils]
          properties:
            description: { type: string }
            sku: { type: string }
            pupils: { type: array, items: { $ref: "#/components/schemas/ShopProductPupil" } }
    ShopProductPupil:
      description: One of the caller's children for whom the product can be bought.
      type: object
      required: [pupilId, isAlreadyHeld]
      properties:
        pupilId: { $ref: "#/components/schemas/Id" }
        isAlreadyHeld:
          description: True for a book that is ordered or marked as owned this school year.
          type: boolean
        lastVariant:
          description: The variant that either parent last bought for the pupil, in any school year.
          type: string
        lastOrderedAt:
          description: When `lastVariant` was ordered; present only if the caller was the buyer.
          type: string
          format: date-time
