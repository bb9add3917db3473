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
  /me/addresses/{id}:
    put:
      operationId: updateAddress
      summary: Replaces an address; placed orders keep their own copy
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Address" } } }
      responses:
        "200":
          description: The saved address.
          content: { application/json: { schema: { $ref: "#/components/schemas/SavedAddress" } } }
    delete:
      operationId: deleteAddress
      summary: Deletes an address; if it was the default, the oldest remaining one becomes the default
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: The address is deleted. } }
  /me/addresses/{id}/default:
    put:
      operationId: setDefaultAddress
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: The address is the default. } }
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
