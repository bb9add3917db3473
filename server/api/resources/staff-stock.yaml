paths:
  /staff/shop:
    get:
      operationId: getStaffShop
      x-roles: [shop]
      responses:
        "200":
          description: The caller's school. Without `shopEnabled`, sales and stock changes answer 409.
          content: { application/json: { schema: { $ref: "#/components/schemas/StaffShop" } } }
  /staff/stock:
    get:
      operationId: listStockItems
      x-roles: [shop]
      parameters:
        - { $ref: "#/components/parameters/Search" }
        - { name: barcode, in: query, schema: { type: string, maxLength: 200 } }
        - { name: productId, in: query, schema: { type: string, format: uuid } }
        - { name: level, in: query, schema: { $ref: "#/components/schemas/StockLevel" } }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: >-
            One item for each size. `search` matches name, SKU and size, or a whole barcode. `limit`
            and the cursor count products, and `level` keeps the products that have a size at that level.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/StockItem" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /staff/stock-moves:
    get:
      operationId: listStockMoves
      x-roles: [shop]
      parameters:
        - { name: productId, in: query, schema: { type: string, format: uuid } }
        - { name: reason, in: query, schema: { $ref: "#/components/schemas/StockMoveReason" } }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The school's stock moves, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/StockMove" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createStockMove
      summary: Changes one size's stock; repeating the request with its key replays the result
      x-roles: [shop]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/StockMoveInput" } } }
      responses:
        "201":
          description: The move. One that would take `onHand` below 0 is `insufficient_stock` (409).
          content: { application/json: { schema: { $ref: "#/components/schemas/StockMove" } } }
components:
  schemas:
    StaffShop:
      type: object
      required: [schoolName, shopEnabled]
      properties:
        schoolName: { type: string }
        shopEnabled: { type: boolean }
    StockItem:
      type: object
      required: [productId, name, priceCents, variant, onHand, level]
      properties:
        productId: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        imageId: { $ref: "#/components/schemas/Id" }
        priceCents: { type: integer }
        variant: { type: string }
        onHand: { type: integer }
        level: { $ref: "#/components/schemas/StockLevel" }
    StockLevel: { type: string, enum: [normal, low, empty] }
    StockMoveReason: { type: string, enum: [sale, return, adjust, delivery] }
    StockMoveInput:
      type: object
      required: [idempotencyKey, productId, delta, reason]
      properties:
        idempotencyKey: { $ref: "#/components/schemas/IdempotencyKey" }
        productId: { $ref: "#/components/schemas/Id" }
        variant: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
        delta:
          description: Positive for a delivery or a return, negative for a sale, and never 0.
          type: integer
          format: int32
          minimum: -9999
          maximum: 9999
        reason: { $ref: "#/components/schemas/StockMoveReason" }
        note: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
    StockMove:
      type: object
      required:
        [id, productId, name, variant, delta, onHandAfter, reason, note, staffId, staffName, at]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        productId: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        variant: { type: string }
        delta: { type: integer }
        onHandAfter: { type: integer }
        reason: { $ref: "#/components/schemas/StockMoveReason" }
        note: { type: string }
        saleId: { $ref: "#/components/schemas/Id" }
        staffId: { $ref: "#/components/schemas/Id" }
        staffName: { type: string }
        at: { $ref: "#/components/schemas/Instant" }
