paths:
  /staff/sales:
    get:
      operationId: listCounterSales
      x-roles: [shop]
      parameters:
        - name: date
          in: query
          description: By default today, or any day when there is a `search`.
          schema: { type: string, format: date }
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The school's sales, newest first. `search` matches number, item and size.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/CounterSale" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createCounterSale
      summary: Sells every line or none; repeating the request with its key replays the result
      x-roles: [shop]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CounterSaleInput" } } }
      responses:
        "201":
          description: The sale. Refusals are `insufficient_stock` and `sale_price_changed` (409).
          content: { application/json: { schema: { $ref: "#/components/schemas/CounterSale" } } }
  /staff/sales/totals:
    get:
      operationId: getCounterTotals
      x-roles: [shop]
      parameters:
        - name: date
          in: query
          description: By default today.
          schema: { type: string, format: date }
      responses:
        "200":
          description: One day's sales and refunds for each payment method.
          content: { application/json: { schema: { $ref: "#/components/schemas/CounterTotals" } } }
  /staff/sales/{id}:
    get:
      operationId: getCounterSale
      x-roles: [shop]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: One of the school's sales.
          content: { application/json: { schema: { $ref: "#/components/schemas/CounterSale" } } }
  /staff/sales/{id}/returns:
    post:
      operationId: createCounterReturn
      summary: Refunds units of one line, or swaps their size; repeating the request changes nothing
      x-roles: [shop]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/CounterReturnInput" } } }
      responses:
        "201":
          description: The updated sale. Refusals are `sale_qty_exceeded` and `insufficient_stock` (409).
          content: { application/json: { schema: { $ref: "#/components/schemas/CounterSale" } } }
components:
  schemas:
    CounterPaymentMethod: { type: string, enum: [cash, card] }
    CounterSaleInput:
      type: object
      required: [idempotencyKey, paymentMethod, lines]
      properties:
        idempotencyKey: { $ref: "#/components/schemas/IdempotencyKey" }
        paymentMethod: { $ref: "#/components/schemas/CounterPaymentMethod" }
        expectedTotalCents: { type: integer, format: int32, minimum: 0 }
        lines:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: "#/components/schemas/CounterSaleLineInput" }
    CounterSaleLineInput:
      type: object
      required: [productId, qty]
      properties:
        productId: { $ref: "#/components/schemas/Id" }
        variant: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
        qty: { $ref: "#/components/schemas/Quantity" }
    CounterSale:
      type: object
      required: [id, number, paymentMethod, totalCents, staffName, createdAt, lines, returns]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        number: { type: integer }
        paymentMethod: { $ref: "#/components/schemas/CounterPaymentMethod" }
        totalCents: { type: integer }
        staffName: { type: string }
        createdAt: { $ref: "#/components/schemas/Instant" }
        lines: { type: array, items: { $ref: "#/components/schemas/CounterSaleLine" } }
        returns: { type: array, items: { $ref: "#/components/schemas/CounterReturn" } }
    CounterSaleLine:
      type: object
      required: [id, productId, name, variant, qty, unitCents, returnedQty, isReplacement]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        productId: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        imageId: { $ref: "#/components/schemas/Id" }
        variant: { type: string }
        qty: { type: integer }
        unitCents: { type: integer }
        returnedQty: { type: integer, description: Units refunded or swapped. }
        isReplacement:
          { type: boolean, description: Handed out by a swap and not part of the total. }
    CounterReturnInput:
      type: object
      required: [idempotencyKey, lineId, qty]
      properties:
        idempotencyKey: { $ref: "#/components/schemas/IdempotencyKey" }
        lineId: { $ref: "#/components/schemas/Id" }
        qty: { $ref: "#/components/schemas/Quantity" }
        newVariant: { type: string, maxLength: 50, description: Present for a swap. }
        isDamaged:
          description: Damaged units do not go back into stock.
          type: boolean
          x-go-type-skip-optional-pointer: true
    CounterReturn:
      type: object
      required: [id, name, variant, qty, refundCents, isDamaged, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        variant: { type: string }
        qty: { type: integer }
        refundCents: { type: integer }
        newVariant: { type: string }
        isDamaged: { type: boolean }
        createdAt: { $ref: "#/components/schemas/Instant" }
    CounterTotals:
      type: object
      required: [date, methods]
      properties:
        date: { type: string, format: date }
        methods: { type: array, items: { $ref: "#/components/schemas/CounterMethodTotal" } }
    CounterMethodTotal:
      type: object
      required: [paymentMethod, saleCount, salesCents, refundsCents]
      properties:
        paymentMethod: { $ref: "#/components/schemas/CounterPaymentMethod" }
        saleCount: { type: integer }
        salesCents: { type: integer }
        refundsCents: { type: integer, description: Refunds paid on that day. }
