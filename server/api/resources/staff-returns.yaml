paths:
  /staff/returns:
    get:
      operationId: listDropOffs
      x-roles: [shop]
      parameters:
        - name: state
          in: query
          description: By default `open`, which is the requests whose item has not come in.
          schema: { $ref: "#/components/schemas/DropOffState" }
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: |
            The school's drop-off requests, newest first. `search` matches pupil, item, and order or
            return number.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/DropOff" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /staff/returns/{id}/receipt:
    post:
      operationId: receiveDropOff
      summary: Marks the item received, which refunds or replaces it; only a uniform can be restocked
      x-roles: [shop]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [disposition]
              properties:
                disposition: { $ref: "#/components/schemas/DropOffDisposition" }
      responses:
        "200":
          description: The updated request. One that is no longer open is `return_status_changed` (409).
          content: { application/json: { schema: { $ref: "#/components/schemas/DropOff" } } }
  /staff/returns/{id}/rejection:
    post:
      operationId: rejectDropOff
      x-roles: [shop]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { type: string, maxLength: 500, description: The buyer reads it. }
      responses:
        "200":
          description: The updated request. One that is no longer open is `return_status_changed` (409).
          content: { application/json: { schema: { $ref: "#/components/schemas/DropOff" } } }
components:
  schemas:
    DropOffState: { type: string, enum: [open, closed] }
    DropOffDisposition: { type: string, enum: [restock, forward] }
    DropOff:
      allOf:
        - { $ref: "#/components/schemas/ReturnRequest" }
        - type: object
          properties:
            disposition: { $ref: "#/components/schemas/DropOffDisposition" }
