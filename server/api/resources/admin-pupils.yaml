paths:
  /admin/pupils:
    get:
      operationId: listAdminPupils
      x-roles: [admin]
      parameters:
        - { name: schoolId, in: query, schema: { $ref: "#/components/schemas/Id" } }
        - { name: yearGroup, in: query, schema: { $ref: "#/components/schemas/Name" } }
        - name: hasLeft
          in: query
          description: "Lists the pupils who have left in place of the current ones."
          x-go-type-skip-optional-pointer: true
          schema: { type: boolean }
        - name: hasNoParent
          in: query
          description: "Keeps only the pupils without a linked parent."
          x-go-type-skip-optional-pointer: true
          schema: { type: boolean }
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The pupils by name. A search matches the name, or the whole external id.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/AdminPupil" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createPupil
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PupilInput" } } }
      responses:
        "201":
          description: The new pupil.
          content: { application/json: { schema: { $ref: "#/components/schemas/Pupil" } } }
  /admin/pupils/{id}:
    get:
      operationId: getAdminPupil
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The pupil.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminPupil" } } }
    put:
      operationId: updatePupil
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PupilChange" } } }
      responses:
        "200":
          description: The pupil. A change of school ends enrolments and waiting-list entries.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminPupil" } } }
  /admin/pupils/{id}/parents/{parentId}:
    put:
      operationId: linkParent
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
        - { name: parentId, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
      responses: { "204": { description: "The parent is linked." } }
    delete:
      operationId: unlinkParent
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
        - { name: parentId, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
      responses: { "204": { description: "The link is removed, and no import restores it." } }
  /admin/pupils/{id}/departure:
    put:
      operationId: markPupilLeft
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The pupil has left and has no enrolments." } }
    delete:
      operationId: readmitPupil
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The pupil is a current pupil." } }
  /admin/pupils/{id}/anonymisation:
    post:
      operationId: anonymisePupil
      summary: Irreversible; 409 while an order or a return is open
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The pupil's personal data is erased." } }
components:
  schemas:
    PupilExternalId: { type: string, maxLength: 100, pattern: '\S' }
    PupilInput:
      type: object
      required: [fullName, schoolId, yearGroup, parentIds]
      properties:
        fullName: { $ref: "#/components/schemas/Name" }
        schoolId: { $ref: "#/components/schemas/Id" }
        yearGroup: { $ref: "#/components/schemas/Name" }
        parentIds:
          {
            type: array,
            maxItems: 10,
            uniqueItems: true,
            items: { $ref: "#/components/schemas/Id" },
          }
        externalId: { $ref: "#/components/schemas/PupilExternalId" }
    Pupil:
      allOf:
        - { $ref: "#/components/schemas/PupilInput" }
        - { type: object, required: [id], properties: { id: { $ref: "#/components/schemas/Id" } } }
    PupilChange:
      type: object
      required: [fullName, schoolId, yearGroup]
      properties:
        fullName: { $ref: "#/components/schemas/Name" }
        schoolId: { $ref: "#/components/schemas/Id" }
        yearGroup: { $ref: "#/components/schemas/Name" }
        externalId: { $ref: "#/components/schemas/PupilExternalId" }
    AdminPupil:
      type: object
      required: [id, fullName, schoolId, schoolName, yearGroup, hasLeft, isAnonymised, parents]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        fullName: { type: string }
        schoolId: { $ref: "#/components/schemas/Id" }
        schoolName: { type: string }
        yearGroup: { type: string }
        externalId: { type: string }
        hasLeft: { type: boolean }
        isAnonymised: { type: boolean }
        parents: { type: array, items: { $ref: "#/components/schemas/AdminLinkedParent" } }
    AdminLinkedParent:
      type: object
      required: [id, fullName, email, status]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        fullName: { type: string }
        email: { type: string }
        status: { $ref: "#/components/schemas/AccountStatus" }
