paths:
  /schools:
    get:
      operationId: listSchools
      x-roles: [parent, shop, admin]
      responses:
        "200":
          description: The group's schools by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/School" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/schools:
    post:
      operationId: createSchool
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SchoolInput" } } }
      responses:
        "201":
          description: The new school.
          content: { application/json: { schema: { $ref: "#/components/schemas/School" } } }
  /admin/year-groups:
    get:
      operationId: listYearGroups
      x-roles: [admin]
      responses:
        "200":
          description: The year groups, youngest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/YearGroup" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
components:
  schemas:
    SchoolInput:
      type: object
      required: [name, shopEnabled]
      properties:
        name: { $ref: "#/components/schemas/Name" }
        shopEnabled: { type: boolean }
        phone: { $ref: "#/components/schemas/Phone" }
        email: { $ref: "#/components/schemas/Email" }
    School:
      allOf:
        - { $ref: "#/components/schemas/SchoolInput" }
        - { type: object, required: [id], properties: { id: { $ref: "#/components/schemas/Id" } } }
    YearGroup:
      type: object
      required: [name]
      properties:
        name: { type: string }
