paths:
  /admin/orders:
    get:
      operationId: listAdminOrders
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/Search" }
        - { name: status, in: query, schema: { $ref: "#/components/schemas/OrderStatus" } }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: Orders, newest first. `search` matches the number, payment reference, buyer or a pupil.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/AdminOrderSummary" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/orders/{id}:
    get:
      operationId: getAdminOrder
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "200":
          description: Any order.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminOrder" } } }
  /admin/orders/{id}/shipment:
    post:
      operationId: shipAdminOrderLines
      summary: Marks lines shipped on behalf of their supplier
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/AdminShipmentInput" } } }
      responses: { "204": { description: The lines are shipped. } }
  /admin/orders/{id}/delivery:
    post:
      operationId: deliverAdminOrderLines
      summary: Marks shipped lines delivered
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/AdminLinesInput" } } }
      responses: { "204": { description: The lines are delivered. } }
  /admin/orders/{id}/cancellation:
    post:
      operationId: cancelAdminOrderLines
      summary: Cancels and refunds lines that are not delivered
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/AdminLinesInput" } } }
      responses: { "204": { description: The lines are cancelled. } }
  /admin/supplier-notices/{id}/resend:
    post:
      operationId: resendSupplierNotice
      summary: Mails a notice again, to the supplier's current address
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: The mail is queued. } }
  /admin/licences/{id}/replacement:
    post:
      operationId: replaceLicenceCode
      summary: Voids a faulty code and assigns a free one
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: The code is replaced or pending. } }
  /admin/order-problems/{id}/decision:
    post:
      operationId: decideOrderProblem
      summary: Closes a reported problem
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/ProblemDecisionInput" } } }
      responses: { "204": { description: The problem is closed. } }
  /admin/returns:
    get:
      operationId: listAdminReturns
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/Search" }
        - {
            name: isClosed,
            in: query,
            description: Lists the closed requests in place of the open ones.,
            x-go-type-skip-optional-pointer: true,
            schema: { type: boolean },
          }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: Return requests, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/ReturnRequest" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/returns/{id}/decision:
    post:
      operationId: decideReturn
      summary: Moves a return request on, whoever handles it
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/ReturnDecisionInput" } } }
      responses: { "204": { description: The request has its new status. } }
components:
  schemas:
    AdminOrderSummary:
      type: object
      required: [id, number, status, totalCents, createdAt, buyerName, pupilNames]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        number: { type: string }
        status: { $ref: "#/components/schemas/OrderStatus" }
        totalCents: { type: integer }
        createdAt: { $ref: "#/components/schemas/Instant" }
        buyerName: { type: string }
        pupilNames: { type: array, items: { type: string } }
    AdminOrder:
      type: object
      required: [order, buyer, paymentId, hasUnresolvedRefund, notices, licences, actions]
      properties:
        order: { $ref: "#/components/schemas/Order" }
        buyer: { $ref: "#/components/schemas/AdminBuyer" }
        paymentId: { $ref: "#/components/schemas/Id" }
        hasUnresolvedRefund: { type: boolean }
        notices: { type: array, items: { $ref: "#/components/schemas/AdminNotice" } }
        licences: { type: array, items: { $ref: "#/components/schemas/AdminLicence" } }
        actions: { type: array, items: { $ref: "#/components/schemas/OrderAction" } }
    AdminBuyer:
      type: object
      required: [id, fullName, email]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        fullName: { type: string }
        email: { type: string }
        phone: { type: string }
    AdminNoticeKind:
      {
        type: string,
        enum:
          [
            shipment,
            cancellation,
            return_approval,
            return_receipt,
            return_forwarded,
            return_closed,
          ],
      }
    AdminNotice:
      type: object
      required:
        [id, number, kind, supplierId, supplierName, noticeEmail, hasFailed, isOverdue, canResend]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        number: { type: integer }
        kind: { $ref: "#/components/schemas/AdminNoticeKind" }
        supplierId: { $ref: "#/components/schemas/Id" }
        supplierName: { type: string }
        noticeEmail: { type: string }
        sentAt: { type: string, format: date-time, description: Absent while a mail is due. }
        hasFailed: { type: boolean }
        isOverdue: { type: boolean }
        canResend:
          {
            type: boolean,
            description: "False once what the notice asks for is done or called off.",
          }
    AdminLicence:
      description: One book unit that is not voided. The code itself stays with the family.
      type: object
      required: [id, orderLineId, canReplace]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        orderLineId: { $ref: "#/components/schemas/Id" }
        codeSuffix:
          {
            type: string,
            description: "The last characters of the code; absent while it is pending.",
          }
        viewedAt: { $ref: "#/components/schemas/Instant" }
        canReplace: { type: boolean }
    AdminLinesInput:
      type: object
      required: [lineIds]
      properties:
        lineIds:
          { type: array, minItems: 1, maxItems: 200, items: { $ref: "#/components/schemas/Id" } }
    AdminShipmentInput:
      type: object
      required: [lineIds, tracking]
      properties:
        lineIds:
          { type: array, minItems: 1, maxItems: 200, items: { $ref: "#/components/schemas/Id" } }
        tracking: { type: string, maxLength: 200 }
    ProblemDecision: { type: string, enum: [refund, resend, decline] }
    ProblemDecisionInput:
      description: Declining needs a reply.
      type: object
      required: [decision]
      properties:
        decision: { $ref: "#/components/schemas/ProblemDecision" }
        reply: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
    ReturnDecision: { type: string, enum: [approve, reject, receive, refund_held] }
    ReturnDecisionInput:
      description: The reply is the instructions of an approval, or the reason that a rejection needs.
      type: object
      required: [decision]
      properties:
        decision: { $ref: "#/components/schemas/ReturnDecision" }
        reply: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
