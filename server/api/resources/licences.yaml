paths:
  /licences:
    get:
      operationId: listLicences
      x-roles: [parent]
      responses:
        "200":
          description: One item for each book unit of the caller's children, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/Licence" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /licences/{id}/view:
    post:
      operationId: markLicenceViewed
      summary: Records that the code was shown, which ends the right to return the book
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: The first view's time is stored. } }
  /admin/products/{id}/licence-pool:
    get:
      operationId: getLicencePool
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The product's code counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/LicencePool" } } }
components:
  schemas:
    Licence:
      type: object
      required:
        - id
        - pupilId
        - pupilName
        - productId
        - orderLineId
        - productName
        - schoolYear
        - viewEndsReturn
        - viewedAt
        - isOnHold
      properties:
        id: { $ref: "#/components/schemas/Id" }
        pupilId: { $ref: "#/components/schemas/Id" }
        pupilName:
          type: string
          description: Names a pupil who has left, and whom /pupils no longer lists.
        productId: { $ref: "#/components/schemas/Id" }
        orderLineId: { $ref: "#/components/schemas/Id" }
        productName: { type: string }
        imageId: { $ref: "#/components/schemas/Id" }
        schoolYear: { type: integer }
        classroomUrl: { type: string }
        code: { type: string, description: Absent while the licence is pending or on hold. }
        isOnHold: { type: boolean, description: True while the book is in an open return. }
        viewedAt: { type: string, format: date-time, nullable: true }
        viewEndsReturn:
          type: boolean
          description: True while showing the code would end the right to return the book.
    LicencePool:
      type: object
      required: [freeCount, assignedCount, pendingCount]
      properties:
        freeCount: { type: integer }
        assignedCount: { type: integer }
        pendingCount: { type: integer }
