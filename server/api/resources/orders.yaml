paths:
  /orders:
    get:
      operationId: listOrders
      x-roles: [parent]
      parameters:
        - { name: status, in: query, schema: { $ref: "#/components/schemas/OrderStatus" } }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The caller's orders, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/OrderSummary" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /orders/{id}:
    get:
      operationId: getOrder
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: One of the caller's orders.
          content: { application/json: { schema: { $ref: "#/components/schemas/Order" } } }
components:
  schemas:
    OrderStatus:
      type: string
      enum: [pending_payment, paid, sent_to_supplier, shipped, delivered, cancelled]
    OrderSummary:
      type: object
      required: [id, number, status, totalCents, createdAt, lines]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        number: { type: string }
        status: { $ref: "#/components/schemas/OrderStatus" }
        totalCents: { type: integer }
        createdAt: { $ref: "#/components/schemas/Instant" }
        lines: { type: array, items: { $ref: "#/components/schemas/OrderSummaryLine" } }
    OrderSummaryLine:
      type: object
      required: [id, productId, pupilName, name, area, variant, qty, unitCents, lineStatus]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        productId: { $ref: "#/components/schemas/Id" }
        pupilName: { type: string }
        name: { type: string }
        area: { $ref: "#/components/schemas/Area" }
        imageId: { $ref: "#/components/schemas/Id" }
        variant: { type: string }
        qty: { type: integer }
        unitCents: { type: integer }
        lineStatus: { $ref: "#/components/schemas/OrderStatus" }
    Order:
      type: object
      required:
        [id, number, status, totalCents, paymentRef, addressSnapshot, createdAt, lines, events]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        number: { type: string }
        status: { $ref: "#/components/schemas/OrderStatus" }
        totalCents: { type: integer }
        paymentRef: { type: string }
        addressSnapshot:
          $ref: "#/components/schemas/Address"
          x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
        createdAt: { $ref: "#/components/schemas/Instant" }
        lines: { type: array, items: { $ref: "#/components/schemas/OrderLine" } }
        events: { type: array, items: { $ref: "#/components/schemas/OrderEvent" } }
    OrderLine:
      allOf:
        - { $ref: "#/components/schemas/OrderSummaryLine" }
        - type: object
          required: [pupilId, supplierId, supplierName]
          properties:
            pupilId: { $ref: "#/components/schemas/Id" }
            supplierId: { $ref: "#/components/schemas/Id" }
            supplierName: { type: string }
            tracking: { type: string }
    OrderEvent:
      description: Some of one supplier's lines reached a status.
      type: object
      required: [supplierId, status, createdAt]
      properties:
        supplierId: { $ref: "#/components/schemas/Id" }
        status: { $ref: "#/components/schemas/OrderStatus" }
        createdAt: { $ref: "#/components/schemas/Instant" }
