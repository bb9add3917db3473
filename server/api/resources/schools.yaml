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
  /admin/schools/{id}:
    get:
      operationId: getSchool
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The school.
          content: { application/json: { schema: { $ref: "#/components/schemas/School" } } }
    put:
      operationId: updateSchool
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SchoolInput" } } }
      responses:
        "200":
          description: The school.
          content: { application/json: { schema: { $ref: "#/components/schemas/School" } } }
    delete:
      operationId: deleteSchool
      summary: Deletes a school that no other record refers to
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The school is deleted." } }
  /admin/school-years:
    get:
      operationId: listSchoolYears
      x-roles: [admin]
      responses:
        "200":
          description: The school years, latest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/SchoolYear" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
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
    post:
      operationId: createYearGroup
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/YearGroup" } } }
      responses:
        "201":
          description: The new year group, last in the order.
          content: { application/json: { schema: { $ref: "#/components/schemas/YearGroup" } } }
    patch:
      operationId: renameYearGroup
      x-roles: [admin]
      parameters:
        - { name: name, in: query, required: true, schema: { $ref: "#/components/schemas/Name" } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/YearGroup" } } }
      responses: { "204": { description: "Every record has the new name." } }
    delete:
      operationId: deleteYearGroup
      summary: Deletes a year group that no other record refers to
      x-roles: [admin]
      parameters:
        - { name: name, in: query, required: true, schema: { $ref: "#/components/schemas/Name" } }
      responses: { "204": { description: "The year group is deleted." } }
  /admin/year-groups/order:
    put:
      operationId: reorderYearGroups
      summary: 409 unless `names` holds exactly the existing year groups
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/YearGroupOrder" } } }
      responses: { "204": { description: "The order is saved." } }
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
    SchoolStartYear:
      description: The calendar year in which a school year starts.
      type: integer
      format: int32
      minimum: 2000
      maximum: 2200
    SchoolYearStatus: { type: string, enum: [draft, current, past] }
    SchoolYear:
      type: object
      required: [startYear, status]
      properties:
        startYear: { type: integer }
        status: { $ref: "#/components/schemas/SchoolYearStatus" }
    YearGroup:
      type: object
      required: [name]
      properties:
        name: { $ref: "#/components/schemas/Name" }
    YearGroupOrder:
      type: object
      required: [names]
      properties:
        names:
          {
            type: array,
            maxItems: 200,
            uniqueItems: true,
            items: { $ref: "#/components/schemas/Name" },
          }
