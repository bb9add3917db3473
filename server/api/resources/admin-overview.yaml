paths:
  /admin/alerts:
    get:
      operationId: listAlerts
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The open alerts, newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/AlertPage" } } }
  /admin/setup-progress:
    get:
      operationId: getSetupProgress
      x-roles: [admin]
      responses:
        "200":
          description: Which of the first steps are done.
          content: { application/json: { schema: { $ref: "#/components/schemas/SetupProgress" } } }
  /admin/reports/sales:
    get:
      operationId: getSalesReport
      x-roles: [admin]
      responses:
        "200":
          description: The last 14 days, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/SalesDay" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/reports/book-completion:
    get:
      operationId: getBookCompletionReport
      x-roles: [admin]
      responses:
        "200":
          description: Every school, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: "#/components/schemas/SchoolBookCompletion" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/accounting-export:
    get:
      operationId: exportAccounting
      x-roles: [admin]
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - {
            name: to,
            in: query,
            required: true,
            description: Inclusive.,
            schema: { type: string, format: date },
          }
      responses:
        "200":
          description: A workbook with one row for each line sold or refunded, online or at a counter.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
components:
  schemas:
    AlertKind:
      {
        type: string,
        enum:
          [
            licences_pending,
            notice_failed,
            shipment_overdue,
            payment_unresolved,
            refund_unresolved,
            problem_reported,
            return_awaiting_admin,
            return_overdue,
          ],
      }
    Alert:
      description: It is resolved on its order, on its payment or, with neither, on the product `subjectId`.
      type: object
      required: [id, kind, subjectId, title, body, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        kind: { $ref: "#/components/schemas/AlertKind" }
        subjectId: { $ref: "#/components/schemas/Id" }
        orderId: { $ref: "#/components/schemas/Id" }
        paymentId: { $ref: "#/components/schemas/Id" }
        title: { type: string }
        body: { type: string }
        createdAt: { $ref: "#/components/schemas/Instant" }
    AlertPage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Alert" } }
        nextCursor: { $ref: "#/components/schemas/NextCursor" }
        totalCount: { type: integer }
    SetupProgress:
      type: object
      required: [hasSchool, hasSupplier, hasProduct, hasBookList, hasPupil, hasInvitedParent]
      properties:
        hasSchool: { type: boolean }
        hasSupplier: { type: boolean }
        hasProduct: { type: boolean }
        hasBookList: { type: boolean }
        hasPupil: { type: boolean }
        hasInvitedParent: { type: boolean }
    SalesDay:
      description: Amounts include VAT, before refunds.
      type: object
      required: [date, onlineCents, orderCount, counterCents, counterSaleCount]
      properties:
        date: { type: string, format: date }
        onlineCents: { type: integer }
        orderCount: { type: integer }
        counterCents: { type: integer }
        counterSaleCount: { type: integer }
    SchoolBookCompletion:
      type: object
      required: [schoolId, schoolName, pupilCount, completeCount]
      properties:
        schoolId: { $ref: "#/components/schemas/Id" }
        schoolName: { type: string }
        pupilCount: { type: integer, description: "Current pupils whose list has a required book." }
        completeCount:
          { type: integer, description: "Those of them with every required book ordered or owned." }
