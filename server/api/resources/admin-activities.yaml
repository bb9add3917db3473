paths:
  /admin/activities:
    get:
      operationId: listAdminActivities
      x-roles: [admin]
      parameters:
        - { name: schoolId, in: query, schema: { $ref: "#/components/schemas/Id" } }
        - { name: status, in: query, schema: { $ref: "#/components/schemas/ActivityStatus" } }
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: Activities by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/AdminActivity" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createActivity
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ActivityInput" } } }
      responses:
        "201":
          description: The new activity.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminActivity" } } }
  /admin/activities/{id}:
    get:
      operationId: getAdminActivity
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "200":
          description: The activity with the occupancy of its slots.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminActivity" } } }
    put:
      operationId: updateActivity
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ActivityInput" } } }
      responses:
        "200":
          description: The activity. A slot without `id` is added, and one that is left out is removed.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdminActivity" } } }
  /admin/activities/{id}/archival:
    put:
      operationId: archiveActivity
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "204":
          description: The activity is archived, and its enrolments and waiting lists have ended.
    delete:
      operationId: restoreActivity
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "204":
          description: The activity is not archived.
  /admin/activities/{id}/roster:
    get:
      operationId: getActivityRoster
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "200":
          description: The pupils of every slot, enrolled ones by name and then the waiting list in order.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/RosterEntry" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/activities/{id}/roster/export:
    get:
      operationId: exportActivityRoster
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "200":
          description: The roster as a workbook, with the parents' contact details.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
  /admin/enrolments:
    post:
      operationId: createAdminEnrolment
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EnrolmentInput" } } }
      responses:
        "201":
          description: The new enrolment, even before enrolment opens.
          content: { application/json: { schema: { $ref: "#/components/schemas/Enrolment" } } }
  /admin/enrolments/{id}/cancellation:
    post:
      operationId: cancelAdminEnrolment
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EnrolmentRemoval" } } }
      responses:
        "204":
          description: The pupil is removed, whatever the change rules say.
  /admin/activity-statement:
    get:
      operationId: getActivityStatement
      x-roles: [admin]
      parameters:
        - {
            name: month,
            in: query,
            required: true,
            schema: { type: string, pattern: "^2[0-9]{3}-(0[1-9]|1[0-2])$" },
          }
        - { name: schoolId, in: query, schema: { $ref: "#/components/schemas/Id" } }
      responses:
        "200":
          description: The month's totals for each activity, by school and name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: "#/components/schemas/ActivityStatementTotal" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /admin/activity-statement/export:
    get:
      operationId: exportActivityStatement
      x-roles: [admin]
      parameters:
        - {
            name: month,
            in: query,
            required: true,
            schema: { type: string, pattern: "^2[0-9]{3}-(0[1-9]|1[0-2])$" },
          }
        - { name: schoolId, in: query, schema: { $ref: "#/components/schemas/Id" } }
      responses:
        "200":
          description: A workbook with one row for each pupil and activity billed in the month.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
components:
  schemas:
    ActivityStatus: { type: string, enum: [published, draft, ended, archived] }
    SlotTime: { type: string, pattern: "^([01][0-9]|2[0-3]):[0-5][0-9]$" }
    ActivitySlotInput:
      type: object
      required: [weekdays, start, end, capacity]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        weekdays:
          {
            type: array,
            minItems: 1,
            maxItems: 7,
            uniqueItems: true,
            items: { type: integer, format: int32, minimum: 1, maximum: 7 },
          }
        start: { $ref: "#/components/schemas/SlotTime" }
        end: { $ref: "#/components/schemas/SlotTime" }
        capacity: { type: integer, format: int32, minimum: 1, maximum: 1000 }
    ActivityInput:
      type: object
      required:
        [
          schoolId,
          name,
          monthlyCents,
          changeDeadlineDays,
          allowSlotChange,
          allowCancel,
          startsOn,
          endsOn,
          slots,
        ]
      properties:
        schoolId: { $ref: "#/components/schemas/Id" }
        name: { $ref: "#/components/schemas/Name" }
        description: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
        category: { $ref: "#/components/schemas/ActivityCategory" }
        monthlyCents: { $ref: "#/components/schemas/PriceCents" }
        changeDeadlineDays: { type: integer, format: int32, minimum: 0, maximum: 365 }
        allowSlotChange: { type: boolean }
        allowCancel: { type: boolean }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
        yearGroups:
          {
            description: Empty means every year group.,
            type: array,
            maxItems: 50,
            uniqueItems: true,
            items: { type: string, maxLength: 200 },
          }
        enrolmentOpensAt: { $ref: "#/components/schemas/Instant" }
        slots:
          {
            type: array,
            minItems: 1,
            maxItems: 100,
            items: { $ref: "#/components/schemas/ActivitySlotInput" },
          }
    AdminActivity:
      allOf:
        - { $ref: "#/components/schemas/Activity" }
        - type: object
          required: [status]
          properties:
            status: { $ref: "#/components/schemas/ActivityStatus" }
    RosterStatus: { type: string, enum: [enrolled, reserved, offered, waiting] }
    RosterEntry:
      type: object
      required: [id, slotId, pupilId, pupilName, yearGroup, status]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: "The id of the enrolment or of the waiting-list entry.",
          }
        slotId: { $ref: "#/components/schemas/Id" }
        pupilId: { $ref: "#/components/schemas/Id" }
        pupilName: { type: string }
        yearGroup: { type: string }
        status: { $ref: "#/components/schemas/RosterStatus" }
        scheduledOn:
          {
            type: string,
            format: date,
            description: "The day on which the pupil leaves the slot or, if `reserved`, joins it.",
          }
        position: { type: integer }
        offerExpiresAt: { $ref: "#/components/schemas/Instant" }
    EnrolmentRemoval:
      type: object
      required: [atMonthEnd]
      properties:
        atMonthEnd: { type: boolean, description: "Keeps the pupil until the month ends." }
    ActivityStatementTotal:
      type: object
      required: [activityId, activityName, category, schoolName, pupilCount, totalCents]
      properties:
        activityId: { $ref: "#/components/schemas/Id" }
        activityName: { type: string }
        category: { $ref: "#/components/schemas/ActivityCategory" }
        schoolName: { type: string }
        pupilCount: { type: integer }
        totalCents: { type: integer }
