paths:
  /admin/parents:
    post:
      operationId: createParent
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ParentInput" } } }
      responses:
        "201":
          description: The new parent, whose invitation is queued.
          content: { application/json: { schema: { $ref: "#/components/schemas/Account" } } }
  /admin/staff:
    post:
      operationId: createStaffUser
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/StaffUserInput" } } }
      responses:
        "201":
          description: The new staff user, whose invitation is queued.
          content: { application/json: { schema: { $ref: "#/components/schemas/Account" } } }
  /admin/pupils:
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
components:
  schemas:
    ParentInput:
      type: object
      required: [fullName, email]
      properties:
        fullName: { $ref: "#/components/schemas/Name" }
        email: { $ref: "#/components/schemas/Email" }
        phone: { $ref: "#/components/schemas/Phone" }
    StaffRole: { type: string, enum: [shop, admin] }
    StaffUserInput:
      type: object
      required: [fullName, email, role]
      properties:
        fullName: { $ref: "#/components/schemas/Name" }
        email: { $ref: "#/components/schemas/Email" }
        role: { $ref: "#/components/schemas/StaffRole" }
        schoolId: { $ref: "#/components/schemas/Id" }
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
    Pupil:
      allOf:
        - { $ref: "#/components/schemas/PupilInput" }
        - { type: object, required: [id], properties: { id: { $ref: "#/components/schemas/Id" } } }
