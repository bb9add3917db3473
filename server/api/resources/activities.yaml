paths:
  /activities:
    get:
      operationId: listActivities
      x-roles: [parent]
      parameters:
        - { name: pupilId, in: query, schema: { $ref: "#/components/schemas/Id" } }
        - { name: schoolId, in: query, schema: { $ref: "#/components/schemas/Id" } }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: Activities that have not ended, by name. `pupilId` keeps those open to that pupil.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/ActivityListing" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /enrolments:
    get:
      operationId: listEnrolments
      x-roles: [parent]
      responses:
        "200":
          description: The current enrolments of the caller's children.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/Enrolment" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createEnrolment
      summary: Enrols a pupil, which also accepts the pupil's offer for that slot
      x-roles: [parent]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EnrolmentInput" } } }
      responses:
        "201":
          description: The new enrolment.
          content: { application/json: { schema: { $ref: "#/components/schemas/Enrolment" } } }
  /enrolments/{id}/slots:
    get:
      operationId: listEnrolmentSlots
      x-roles: [parent]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "200":
          description: The activity's slots, with clashes as of the day on which a change would take effect.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/ActivitySlot" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /enrolments/{id}/slot-change:
    post:
      operationId: changeEnrolmentSlot
      x-roles: [parent]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/EnrolmentSlotChange" } } }
      responses:
        "200":
          description: The enrolment, moved or with the move scheduled.
          content: { application/json: { schema: { $ref: "#/components/schemas/Enrolment" } } }
  /enrolments/{id}/cancellation:
    post:
      operationId: cancelEnrolment
      x-roles: [parent]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "200":
          description: The enrolment, cancelled or with the cancellation scheduled.
          content: { application/json: { schema: { $ref: "#/components/schemas/Enrolment" } } }
  /enrolments/{id}/scheduled-change:
    delete:
      operationId: withdrawEnrolmentChange
      x-roles: [parent]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "200":
          description: The enrolment without its scheduled change.
          content: { application/json: { schema: { $ref: "#/components/schemas/Enrolment" } } }
  /waiting-list:
    get:
      operationId: listWaitingListEntries
      x-roles: [parent]
      responses:
        "200":
          description: The entries of the caller's children, offers first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/WaitingListEntry" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: joinWaitingList
      x-roles: [parent]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/WaitingListInput" } } }
      responses:
        "201":
          description: The new entry.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/WaitingListEntry" } } }
  /waiting-list/{id}:
    delete:
      operationId: leaveWaitingList
      x-roles: [parent, admin]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
      responses:
        "204":
          description: The pupil left the list, or declined the offer.
components:
  schemas:
    ActivityCategory:
      type: string
      enum: [sport, music, art, technology, languages, dance, theatre, games, study, other]
    SlotSchedule:
      type: object
      required: [id, weekdays, start, end]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        weekdays: { type: array, items: { type: integer }, description: "Monday is 1." }
        start: { type: string }
        end: { type: string }
    ActivitySlot:
      allOf:
        - { $ref: "#/components/schemas/SlotSchedule" }
        - type: object
          required:
            [
              activityId,
              capacity,
              remainingCapacity,
              enrolledCount,
              reservedCount,
              offeredCount,
              waitingCount,
              isHeldByPupil,
            ]
          properties:
            activityId: { $ref: "#/components/schemas/Id" }
            capacity: { type: integer }
            remainingCapacity: { type: integer }
            enrolledCount: { type: integer }
            reservedCount: { type: integer, description: "Scheduled moves into the slot." }
            offeredCount: { type: integer }
            waitingCount: { type: integer }
            isHeldByPupil: { type: boolean }
            clashingActivityName: { type: string }
            waitingPosition:
              {
                type: integer,
                description: "The pupil's position on the waiting list, or 0 with an offer.",
              }
    Activity:
      type: object
      required:
        [
          id,
          schoolId,
          schoolName,
          name,
          description,
          category,
          monthlyCents,
          changeDeadlineDays,
          allowSlotChange,
          allowCancel,
          startsOn,
          endsOn,
          yearGroups,
          slots,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        schoolId: { $ref: "#/components/schemas/Id" }
        schoolName: { type: string }
        name: { type: string }
        description: { type: string }
        category: { $ref: "#/components/schemas/ActivityCategory" }
        monthlyCents: { type: integer }
        changeDeadlineDays: { type: integer }
        allowSlotChange: { type: boolean }
        allowCancel: { type: boolean }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
        yearGroups: { type: array, items: { type: string } }
        enrolmentOpensAt: { $ref: "#/components/schemas/Instant" }
        slots: { type: array, items: { $ref: "#/components/schemas/ActivitySlot" } }
    EnrolmentTerms:
      description: What a parent agrees to by enrolling today.
      type: object
      required: [monthlyCents, allowSlotChange, allowCancel, firstDay, lastDay]
      properties:
        monthlyCents: { type: integer }
        allowSlotChange: { type: boolean }
        allowCancel: { type: boolean }
        firstDay: { type: string, format: date, description: "Its month is the first one billed." }
        lastDay: { type: string, format: date }
        changeDeadline:
          {
            type: string,
            format: date,
            description: "The last day of immediate changes; absent once it has passed.",
          }
    ActivityListing:
      allOf:
        - { $ref: "#/components/schemas/Activity" }
        - type: object
          required: [terms]
          properties:
            terms:
              $ref: "#/components/schemas/EnrolmentTerms"
              x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
            enrolDisabledReason: { type: string }
    EnrolmentInput:
      type: object
      required: [pupilId, slotId]
      properties:
        pupilId: { $ref: "#/components/schemas/Id" }
        slotId: { $ref: "#/components/schemas/Id" }
        expectedMonthlyCents: { $ref: "#/components/schemas/PriceCents" }
    EnrolmentSlotChange:
      type: object
      required: [slotId]
      properties:
        slotId: { $ref: "#/components/schemas/Id" }
    EnrolmentStatus: { type: string, enum: [active, cancelled] }
    Enrolment:
      type: object
      required:
        [
          id,
          pupilId,
          activityId,
          activityName,
          category,
          slotId,
          slot,
          status,
          monthlyCents,
          startsOn,
          endsOn,
          hasStarted,
          createdAt,
          isChangeImmediate,
          canChangeSlot,
          canCancel,
          canWithdraw,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        pupilId: { $ref: "#/components/schemas/Id" }
        activityId: { $ref: "#/components/schemas/Id" }
        activityName: { type: string }
        category: { $ref: "#/components/schemas/ActivityCategory" }
        slotId: { $ref: "#/components/schemas/Id" }
        slot:
          $ref: "#/components/schemas/SlotSchedule"
          x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
        status: { $ref: "#/components/schemas/EnrolmentStatus" }
        monthlyCents: { type: integer, description: "The price captured on enrolment." }
        startsOn: { type: string, format: date }
        endsOn: { type: string, format: date }
        hasStarted: { type: boolean }
        createdAt: { $ref: "#/components/schemas/Instant" }
        changedAt: { $ref: "#/components/schemas/Instant" }
        scheduledOn:
          {
            type: string,
            format: date,
            description: "The day of a move to `scheduledSlot` or, without that, of a cancellation.",
          }
        scheduledSlot:
          $ref: "#/components/schemas/SlotSchedule"
          x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
        changeEffectiveOn:
          {
            type: string,
            format: date,
            description: "When a change made now would take effect; absent while changes are closed.",
          }
        isChangeImmediate: { type: boolean }
        canChangeSlot: { type: boolean }
        changeSlotDisabledReason: { type: string }
        canCancel: { type: boolean }
        cancelDisabledReason: { type: string }
        canWithdraw: { type: boolean }
        withdrawDisabledReason: { type: string }
    WaitingListInput:
      type: object
      required: [pupilId, slotId]
      properties:
        pupilId: { $ref: "#/components/schemas/Id" }
        slotId: { $ref: "#/components/schemas/Id" }
    WaitingListEntry:
      type: object
      required: [id, pupilId, activityName, category, slot, terms, position]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        pupilId: { $ref: "#/components/schemas/Id" }
        activityName: { type: string }
        category: { $ref: "#/components/schemas/ActivityCategory" }
        slot:
          $ref: "#/components/schemas/SlotSchedule"
          x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
        terms:
          $ref: "#/components/schemas/EnrolmentTerms"
          x-oapi-codegen-extra-tags: { gorm: "serializer:json" }
        position: { type: integer, description: "From 1, or 0 with an offer." }
        offerExpiresAt: { $ref: "#/components/schemas/Instant" }
        clashingActivityName: { type: string, description: "While set, vacancies skip the pupil." }
