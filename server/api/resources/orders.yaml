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
  /orders/{id}/delivery:
    post:
      operationId: confirmOrderDelivery
      summary: The buyer confirms that several shipped lines have arrived
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [lineIds]
              properties:
                lineIds:
                  type: array
                  minItems: 1
                  maxItems: 200
                  items: { $ref: "#/components/schemas/Id" }
      responses: { "204": { description: The lines are delivered. } }
  /order-lines/{id}/delivery:
    post:
      operationId: confirmLineDelivery
      summary: The buyer confirms that a shipped line has arrived
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: The line is delivered. } }
  /order-lines/{id}/problems:
    post:
      operationId: reportOrderProblem
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/OrderProblemInput" } } }
      responses:
        "201":
          description: The problem, which waits for an administrator.
          content: { application/json: { schema: { $ref: "#/components/schemas/OrderProblem" } } }
  /order-problems/{id}/withdrawal:
    post:
      operationId: withdrawOrderProblem
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: The problem is closed. } }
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
        tracking: { type: string }
    Order:
      type: object
      required:
        - id
        - number
        - status
        - totalCents
        - paymentRef
        - addressSnapshot
        - createdAt
        - lines
        - events
        - returns
        - problems
        - refunds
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
        returns: { type: array, items: { $ref: "#/components/schemas/ReturnRequest" } }
        problems: { type: array, items: { $ref: "#/components/schemas/OrderProblem" } }
        refunds: { type: array, items: { $ref: "#/components/schemas/OrderRefund" } }
    OrderLine:
      allOf:
        - { $ref: "#/components/schemas/OrderSummaryLine" }
        - type: object
          required:
            - pupilId
            - supplierId
            - supplierName
            - refundedQty
            - unclaimedQty
            - isDeliveryAssumed
            - returnOptions
            - problemKinds
          properties:
            pupilId: { $ref: "#/components/schemas/Id" }
            supplierId: { $ref: "#/components/schemas/Id" }
            supplierName: { type: string }
            originalLineId:
              { type: string, format: uuid, description: Set on a zero-price replacement line. }
            refundedQty: { type: integer, description: Counted on the original line. }
            unclaimedQty:
              type: integer
              description: Units that are not refunded, replaced or in an open return.
            isDeliveryAssumed: { type: boolean }
            returnOptions: { $ref: "#/components/schemas/ReturnOptions" }
            problemKinds:
              description: The problems that the buyer can report now.
              type: array
              items: { $ref: "#/components/schemas/OrderProblemKind" }
    OrderEvent:
      description: Some of one supplier's lines reached a status.
      type: object
      required: [supplierId, lineIds, status, createdAt]
      properties:
        lineIds: { type: array, items: { $ref: "#/components/schemas/Id" } }
        supplierId: { $ref: "#/components/schemas/Id" }
        status: { $ref: "#/components/schemas/OrderStatus" }
        createdAt: { $ref: "#/components/schemas/Instant" }
    OrderRefund:
      type: object
      required: [id, qty, amountCents, isConfirmed, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        orderLineId: { $ref: "#/components/schemas/Id" }
        qty: { type: integer }
        amountCents: { type: integer }
        isConfirmed: { type: boolean, description: True once the gateway has confirmed the refund. }
        createdAt: { $ref: "#/components/schemas/Instant" }
    OrderProblemKind: { type: string, enum: [cancel, not_arrived, faulty] }
    OrderProblemStatus: { type: string, enum: [open, refunded, resent, declined, withdrawn] }
    OrderProblemInput:
      type: object
      required: [kind]
      properties:
        kind: { $ref: "#/components/schemas/OrderProblemKind" }
        qty:
          description: The units affected, by default all. Before delivery it is always all.
          type: integer
          format: int32
          minimum: 1
          maximum: 99
        description: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    OrderProblem:
      type: object
      required: [id, orderLineId, kind, qty, description, status, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        orderLineId: { $ref: "#/components/schemas/Id" }
        kind: { $ref: "#/components/schemas/OrderProblemKind" }
        qty: { type: integer }
        description: { type: string }
        status: { $ref: "#/components/schemas/OrderProblemStatus" }
        reply: { type: string }
        createdAt: { $ref: "#/components/schemas/Instant" }
    OrderActionKind:
      type: string
      enum:
        - shipped
        - delivered
        - cancelled
        - problem_reported
        - problem_refunded
        - problem_resent
        - problem_declined
        - problem_withdrawn
        - return_requested
        - return_approved
        - return_received
        - return_refunded
        - return_exchanged
        - return_rejected
        - return_withdrawn
        - licence_replaced
        - notice_resent
    OrderAction:
      description: One entry of the record of who did what to an order.
      type: object
      required: [kind, lineIds, createdAt]
      properties:
        kind: { $ref: "#/components/schemas/OrderActionKind" }
        lineIds: { type: array, items: { $ref: "#/components/schemas/Id" } }
        actorName: { type: string, description: An account or a supplier; absent for the server. }
        createdAt: { $ref: "#/components/schemas/Instant" }
