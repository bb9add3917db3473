paths:
  /admin/suppliers:
    get:
      operationId: listSuppliers
      x-roles: [admin]
      parameters:
        - { $ref: "#/components/parameters/Search" }
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The suppliers by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/Supplier" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
    post:
      operationId: createSupplier
      x-roles: [admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SupplierInput" } } }
      responses:
        "201":
          description: The new supplier.
          content: { application/json: { schema: { $ref: "#/components/schemas/Supplier" } } }
  /admin/suppliers/{id}:
    get:
      operationId: getSupplier
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The supplier.
          content: { application/json: { schema: { $ref: "#/components/schemas/Supplier" } } }
    put:
      operationId: updateSupplier
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SupplierInput" } } }
      responses:
        "200":
          description: The supplier.
          content: { application/json: { schema: { $ref: "#/components/schemas/Supplier" } } }
    delete:
      operationId: deleteSupplier
      summary: Deletes a supplier that has no products or orders
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses: { "204": { description: "The supplier is deleted." } }
components:
  schemas:
    SupplierInput:
      type: object
      required: [name, noticeEmail, handlesReturns]
      properties:
        name: { $ref: "#/components/schemas/Name" }
        noticeEmail: { $ref: "#/components/schemas/Email" }
        handlesReturns: { type: boolean }
        returnAddress: { type: string, maxLength: 500 }
        language:
          description: The language of the supplier's notices; by default the request's.
          type: string
          pattern: "^(en|es)$"
    Supplier:
      allOf:
        - { $ref: "#/components/schemas/SupplierInput" }
        - { type: object, required: [id], properties: { id: { $ref: "#/components/schemas/Id" } } }
