paths:
  /returns:
    post:
      operationId: createReturn
      x-roles: [parent]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ReturnInput" } } }
      responses:
        "201":
          description: The new request.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReturnRequest" } } }
  /returns/{id}:
    get:
      operationId: getReturn
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: One of the caller's return requests.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReturnRequest" } } }
  /returns/{id}/withdrawal:
    post:
      operationId: withdrawReturn
      summary: The buyer withdraws a request whose item has not been received
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: The request is withdrawn. } }
components:
  schemas:
    ReturnKind: { type: string, enum: [return, exchange] }
    ReturnMethod: { type: string, enum: [shop, parcel, pickup] }
    ReturnHandler:
      description: Who decides and receives. `admin` takes the returns of a supplier that handles none.
      type: string
      enum: [shop, supplier, admin]
    ReturnStatus:
      description: A return is `refunded` once the gateway has confirmed its refund, and `received` until then.
      type: string
      enum: [requested, approved, received, refunded, exchanged, rejected, withdrawn]
    ReturnInput:
      type: object
      required: [orderLineId, qty, reason, kind, method]
      properties:
        orderLineId: { $ref: "#/components/schemas/Id" }
        qty: { $ref: "#/components/schemas/Quantity" }
        reason: { type: string, maxLength: 500, pattern: '\S' }
        kind: { $ref: "#/components/schemas/ReturnKind" }
        newVariant:
          description: For an exchange; by default the same size.
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
        method: { $ref: "#/components/schemas/ReturnMethod" }
        pickupAddress: { $ref: "#/components/schemas/Address" }
    ReturnOptions:
      description: Whether and how the buyer can return an order line now.
      type: object
      required:
        [canReturn, returnableQty, canExchange, variants, methods, handlesReturns, unitRefundCents]
      properties:
        canReturn: { type: boolean }
        returnDisabledReason: { type: string }
        returnableQty: { type: integer }
        lastReturnDate: { type: string, format: date, description: Absent until delivery. }
        canExchange: { type: boolean, description: False once the product is archived. }
        variants: { type: array, items: { type: string } }
        methods: { type: array, items: { $ref: "#/components/schemas/ReturnMethod" } }
        handlesReturns: { type: boolean, description: If false a parcel goes to the school. }
        unitRefundCents: { type: integer }
    ReturnRequest:
      type: object
      required:
        - id
        - number
        - orderId
        - orderNumber
        - orderLineId
        - name
        - area
        - variant
        - pupilName
        - qty
        - reason
        - kind
        - method
        - handler
        - status
        - isHeld
        - canWithdraw
        - refundCents
        - supplierName
        - schoolName
        - createdAt
      properties:
        id: { $ref: "#/components/schemas/Id" }
        number: { type: string, example: R-1024 }
        orderId: { $ref: "#/components/schemas/Id" }
        orderNumber: { type: string }
        orderLineId: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        area: { $ref: "#/components/schemas/Area" }
        imageId: { $ref: "#/components/schemas/Id" }
        variant: { type: string }
        pupilName: { type: string }
        qty: { type: integer }
        reason: { type: string }
        kind: { $ref: "#/components/schemas/ReturnKind" }
        newVariant: { type: string }
        method: { $ref: "#/components/schemas/ReturnMethod" }
        pickupAddress:
          $ref: "#/components/schemas/Address"
          x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
        handler: { $ref: "#/components/schemas/ReturnHandler" }
        status: { $ref: "#/components/schemas/ReturnStatus" }
        isHeld:
          type: boolean
          description: True while an administrator decides, because the licence code was viewed meanwhile.
        canWithdraw: { type: boolean }
        reply:
          {
            type: string,
            description: The instructions of an approval or the reason for a rejection.,
          }
        refundCents: { type: integer, description: Zero for an exchange. }
        replacementLineId: { $ref: "#/components/schemas/Id" }
        supplierName: { type: string }
        supplierReturnAddress: { type: string }
        schoolName: { type: string }
        schoolPhone: { type: string }
        createdAt: { $ref: "#/components/schemas/Instant" }
        approvedAt: { $ref: "#/components/schemas/Instant" }
        receivedAt: { $ref: "#/components/schemas/Instant" }
        closedAt: { $ref: "#/components/schemas/Instant" }
