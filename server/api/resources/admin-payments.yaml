paths:
  /admin/payments/{id}:
    get:
      operationId: getAdminPayment
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "200":
          description: Any payment.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminPayment" } } }
  /admin/payments/{id}/decision:
    post:
      operationId: decidePayment
      summary: Resolves a pending payment
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/PaymentDecisionInput" } } }
      responses: { "204": { description: The decision is applied. } }
  /admin/refunds/{id}/decision:
    post:
      operationId: decideRefund
      summary: Resolves a refused or unknown refund
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/RefundDecisionInput" } } }
      responses: { "204": { description: The decision is applied. } }
components:
  schemas:
    AdminPaymentStatus: { type: string, enum: [pending, approved, declined, cancelled, expired] }
    AdminPayment:
      type: object
      required: [id, paymentRef, amountCents, status, createdAt, buyer, refunds, actions]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        paymentRef: { type: string }
        amountCents: { type: integer }
        status: { $ref: "#/components/schemas/AdminPaymentStatus" }
        createdAt: { $ref: "#/components/schemas/Instant" }
        buyer:
          {
            $ref: "#/components/schemas/AdminBuyer",
            x-oapi-codegen-extra-tags: { gorm: "serializer:json" },
          }
        orderId: { $ref: "#/components/schemas/Id" }
        orderNumber: { type: string }
        refunds: { type: array, items: { $ref: "#/components/schemas/AdminRefund" } }
        actions: { type: array, items: { $ref: "#/components/schemas/PaymentAction" } }
    AdminRefundStatus: { type: string, enum: [queued, submitting, unknown, refused, refunded] }
    AdminRefund:
      type: object
      required: [id, amountCents, status, refusalCode, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string, description: "The item; absent for a payment that has no order." }
        amountCents: { type: integer }
        status: { $ref: "#/components/schemas/AdminRefundStatus" }
        refusalCode: { type: string }
        createdAt: { $ref: "#/components/schemas/Instant" }
    PaymentActionKind:
      { type: string, enum: [requery, mark_paid, mark_not_paid, mark_refunded, retry_refund] }
    PaymentAction:
      type: object
      required: [kind, actorName, createdAt]
      properties:
        kind: { $ref: "#/components/schemas/PaymentActionKind" }
        actorName: { type: string }
        createdAt: { $ref: "#/components/schemas/Instant" }
    PaymentDecision: { type: string, enum: [requery, mark_paid, mark_not_paid] }
    PaymentDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: "#/components/schemas/PaymentDecision" }
    RefundDecision: { type: string, enum: [mark_refunded, retry] }
    RefundDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: "#/components/schemas/RefundDecision" }
