paths:
  /me/addresses:
    get:
      operationId: listAddresses
      x-roles: [parent]
      responses:
        "200":
          description: The parent's addresses, the default first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/SavedAddress" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createAddress
      x-roles: [parent]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Address" } } }
      responses:
        "201":
          description: The new address. A parent's first address is the default.
          content: { application/json: { schema: { $ref: "#/components/schemas/SavedAddress" } } }
components:
  schemas:
    Address:
      type: object
      required: [line1, city, postcode, province]
      properties:
        line1: { $ref: "#/components/schemas/Name" }
        line2: { type: string, maxLength: 200 }
        city: { $ref: "#/components/schemas/Name" }
        postcode: { type: string, pattern: "^[0-9]{5}$" }
        province: { $ref: "#/components/schemas/Name" }
        recipientName: { $ref: "#/components/schemas/Name" }
        phone: { $ref: "#/components/schemas/Phone" }
    SavedAddress:
      allOf:
        - { $ref: "#/components/schemas/Address" }
        - type: object
          required: [id, isDefault]
          properties:
            id: { $ref: "#/components/schemas/Id" }
            isDefault: { type: boolean }
