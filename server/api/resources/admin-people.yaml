paths:
  /admin/parents:
    get:
      operationId: listParents
      x-roles: [admin]
      parameters:
        - { name: status, in: query, schema: { $ref: "#/components/schemas/AccountStatus" } }
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The parents by name. Anonymised ones appear only under their own status.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/AdminAccount" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createParent
      x-roles: [admin]
      parameters:
        - name: pupilId
          in: query
          description: "A pupil to link to the new parent."
          schema: { $ref: "#/components/schemas/Id" }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ParentInput" } } }
      responses:
        "201":
          description: The new parent, whose invitation is queued.
          content: { application/json: { schema: { $ref: "#/components/schemas/Account" } } }
  /admin/parents/{id}:
    put:
      operationId: updateParent
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ParentInput" } } }
      responses:
        "200":
          description: The parent. A new email ends sessions and password links.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminAccount" } } }
  /admin/parents/{id}/anonymisation:
    post:
      operationId: anonymiseParent
      summary: Irreversible; 409 while an order or a return is open
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The parent's personal data is erased." } }
  /admin/staff:
    get:
      operationId: listStaffUsers
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The shop staff and administrators by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/AdminAccount" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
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
  /admin/staff/{id}:
    put:
      operationId: updateStaffUser
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/StaffUserInput" } } }
      responses:
        "200":
          description: The staff user. A new email, role or school ends sessions.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminAccount" } } }
  /admin/accounts/{id}:
    get:
      operationId: getAdminAccount
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The parent or staff user.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminAccount" } } }
  /admin/accounts/{id}/invitation:
    post:
      operationId: inviteAccount
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The invitation is queued." } }
  /admin/accounts/{id}/deactivation:
    put:
      operationId: deactivateAccount
      summary: 409 for the last administrator who can sign in
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The account is signed out and cannot sign in." } }
    delete:
      operationId: reactivateAccount
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The account can sign in." } }
  /admin/school-invitations:
    get:
      operationId: listSchoolInvitations
      x-roles: [admin]
      responses:
        "200":
          description: For each school, its current pupils' parents by account status.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: "#/components/schemas/SchoolInvitationSummary" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/schools/{id}/invitations:
    post:
      operationId: inviteSchoolParents
      summary: Invites the school's parents who have never been invited
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
        - name: isReminder
          in: query
          description: "Writes to the parents whose invitation is over a day old and unanswered."
          x-go-type-skip-optional-pointer: true
          schema: { type: boolean }
      responses:
        "200":
          description: The number of invitations queued.
          content:
            {
              application/json: { schema: { $ref: "#/components/schemas/SchoolInvitationResult" } },
            }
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
    AccountStatus: { type: string, enum: [not_invited, invited, active, deactivated, anonymised] }
    AdminAccount:
      type: object
      required: [id, role, fullName, email, status, pupils]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        role: { $ref: "#/components/schemas/Role" }
        fullName: { type: string }
        email: { type: string }
        phone: { type: string }
        schoolId: { $ref: "#/components/schemas/Id" }
        schoolName: { type: string }
        status: { $ref: "#/components/schemas/AccountStatus" }
        invitedAt: { $ref: "#/components/schemas/Instant" }
        pupils: { type: array, items: { $ref: "#/components/schemas/AdminLinkedPupil" } }
    AdminLinkedPupil:
      type: object
      required: [id, fullName, schoolName, yearGroup, hasLeft]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        fullName: { type: string }
        schoolName: { type: string }
        yearGroup: { type: string }
        hasLeft: { type: boolean }
    SchoolInvitationSummary:
      type: object
      required: [schoolId, schoolName, activeCount, invitedCount, notInvitedCount, remindableCount]
      properties:
        schoolId: { $ref: "#/components/schemas/Id" }
        schoolName: { type: string }
        activeCount: { type: integer }
        invitedCount: { type: integer }
        notInvitedCount: { type: integer }
        remindableCount:
          { type: integer, description: The invited parents whom a reminder would reach. }
    SchoolInvitationResult:
      type: object
      required: [invitedCount]
      properties:
        invitedCount: { type: integer }
