paths:
  /admin/rollover:
    get:
      operationId: getRollover
      x-roles: [admin]
      responses:
        "200":
          description: Whether the next school year is prepared, and what starting it would do.
          content: { application/json: { schema: { $ref: "#/components/schemas/Rollover" } } }
  /admin/rollover/preparation:
    post:
      operationId: prepareRollover
      summary: Copies book lists and activities into a draft year; a repeat changes nothing
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/RolloverStep" } } }
      responses: { "204": { description: The year exists. } }
  /admin/rollover/start:
    post:
      operationId: startRollover
      summary: Promotes pupils and makes the draft year current; a repeat changes nothing
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/RolloverStep" } } }
      responses: { "204": { description: The year has started. } }
  /admin/rollover/pupils:
    get:
      operationId: listRolloverPupils
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
        - { name: outcome, in: query, schema: { $ref: "#/components/schemas/RolloverOutcome" } }
      responses:
        "200":
          description: The current pupils by name, each with what the next year holds.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/RolloverPupil" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/rollover/pupils/{id}/decision:
    put:
      operationId: setRolloverDecision
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [decision]
              properties: { decision: { $ref: "#/components/schemas/RolloverDecision" } }
      responses: { "204": { description: The decision applies when the draft year starts. } }
  /admin/rollover/schools/{id}/final-year-group:
    put:
      operationId: setRolloverFinalYearGroup
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [yearGroup]
              properties: { yearGroup: { $ref: "#/components/schemas/Name" } }
      responses: { "204": { description: The school's pupils leave after this year group. } }
components:
  schemas:
    RolloverOutcome: { type: string, enum: [promote, repeat, leave, finish] }
    RolloverDecision:
      description: With `none` a pupil moves up, or finishes after the school's final year group.
      type: string
      enum: [none, repeat, leave]
    RolloverStep:
      type: object
      required: [schoolYear]
      properties:
        schoolYear:
          description: The year to prepare or start. Naming it keeps a repeated request from advancing twice.
          type: integer
          format: int32
          minimum: 2000
          maximum: 3000
    Rollover:
      type: object
      required:
        - currentYear
        - nextYear
        - isPrepared
        - bookListCount
        - activityCount
        - promotedCount
        - repeaterCount
        - leaverCount
        - finisherCount
        - withoutBookListCount
        - schools
      properties:
        currentYear: { type: integer }
        nextYear: { type: integer }
        isPrepared: { type: boolean }
        bookListCount: { type: integer, description: In the draft year or else the current one. }
        activityCount: { type: integer, description: In the draft year or else the current one. }
        promotedCount: { type: integer }
        repeaterCount: { type: integer }
        leaverCount: { type: integer }
        finisherCount: { type: integer }
        withoutBookListCount:
          { type: integer, description: The pupils whose next year group has no book list. }
        schools: { type: array, items: { $ref: "#/components/schemas/RolloverSchool" } }
    RolloverSchool:
      type: object
      required: [id, name, finalYearGroup, finisherCount]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        finalYearGroup: { type: string }
        finisherCount: { type: integer }
    RolloverPupil:
      type: object
      required: [id, fullName, schoolName, yearGroup, decision, outcome]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        fullName: { type: string }
        schoolName: { type: string }
        yearGroup: { type: string }
        decision: { $ref: "#/components/schemas/RolloverDecision" }
        outcome: { $ref: "#/components/schemas/RolloverOutcome" }
        defaultNextYearGroup:
          { type: string, description: Absent in the school's final year group. }
