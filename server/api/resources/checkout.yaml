paths:
  /checkout:
    post:
      operationId: submitCheckout
      summary: Pays for a cart; repeating the request with its key replays the result
      description: |
        `item_unavailable`, `price_changed`, `duplicate_book` (409), `invalid_variant` and
        `below_minimum` (422)
        carry an array of CartLineProblem in `details`. `payment_in_progress` (409) means that the
        parent has a pending payment under another key.
      x-roles: [parent]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CheckoutRequest" } } }
      responses:
        "200":
          description: The payment's result.
          content: { application/json: { schema: { $ref: "#/components/schemas/CheckoutResult" } } }
  /checkout/cancellation:
    post:
      operationId: cancelCheckout
      summary: Cancels the parent's pending payment, unless the gateway reports that it was paid
      x-roles: [parent]
      responses:
        "200":
          description: The payment's final result. Without a pending payment the answer is 404.
          content: { application/json: { schema: { $ref: "#/components/schemas/CheckoutResult" } } }
components:
  schemas:
    CartLine:
      type: object
      required: [productId, pupilId, qty]
      properties:
        productId: { $ref: "#/components/schemas/Id" }
        pupilId: { $ref: "#/components/schemas/Id" }
        variant: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
        qty: { $ref: "#/components/schemas/Quantity" }
        confirmDuplicate: { type: boolean, x-go-type-skip-optional-pointer: true }
        expectedUnitCents: { $ref: "#/components/schemas/PriceCents" }
    CheckoutRequest:
      type: object
      required: [idempotencyKey, addressId, expectedTotalCents, lines]
      properties:
        idempotencyKey: { $ref: "#/components/schemas/IdempotencyKey" }
        addressId: { $ref: "#/components/schemas/Id" }
        expectedTotalCents: { type: integer, format: int32, minimum: 0 }
        paymentToken: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        lines:
          {
            type: array,
            minItems: 1,
            maxItems: 200,
            items: { $ref: "#/components/schemas/CartLine" },
          }
    CheckoutResult:
      description: Exactly one of `orderId`, `declined` and `pending` is present.
      type: object
      properties:
        orderId: { $ref: "#/components/schemas/Id" }
        declined: { type: boolean, x-go-type-skip-optional-pointer: true }
        reason: { type: string, x-go-type-skip-optional-pointer: true }
        pending: { type: boolean, x-go-type-skip-optional-pointer: true }
        authorizationUrl: { type: string, x-go-type-skip-optional-pointer: true }
    CartLineProblem:
      type: object
      required: [productId, pupilId, variant, name, priceCents, minQty]
      properties:
        productId: { $ref: "#/components/schemas/Id" }
        pupilId: { $ref: "#/components/schemas/Id" }
        variant: { type: string }
        name: { type: string }
        priceCents: { type: integer }
        minQty: { type: integer }
