paths:
  /staff/barcodes:
    post:
      operationId: linkShopBarcode
      summary: Links a barcode to a size that the caller's shop lists
      x-roles: [shop]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [barcode, productId]
              properties:
                barcode: { type: string, maxLength: 200 }
                productId: { $ref: "#/components/schemas/Id" }
                variant: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
      responses:
        "201":
          description: The link. A barcode of another product or size is `barcode_taken` (409).
          content: { application/json: { schema: { $ref: "#/components/schemas/Barcode" } } }
  /admin/products/{id}/barcodes:
    get:
      operationId: listProductBarcodes
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The product's barcodes, in the order of its sizes.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/Barcode" } }
    post:
      operationId: linkProductBarcode
      x-roles: [admin]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [barcode]
              properties:
                barcode: { type: string, maxLength: 200 }
                variant: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
      responses:
        "201":
          description: The link. A barcode of another product or size is `barcode_taken` (409).
          content: { application/json: { schema: { $ref: "#/components/schemas/Barcode" } } }
  /admin/barcodes/{barcode}:
    delete:
      operationId: unlinkBarcode
      x-roles: [admin]
      parameters:
        - { name: barcode, in: path, required: true, schema: { type: string, maxLength: 200 } }
      responses: { "204": { description: The barcode is no longer linked. } }
components:
  schemas:
    Barcode:
      type: object
      required: [barcode, productId, variant]
      properties:
        barcode: { type: string, description: The normalised code. }
        productId: { $ref: "#/components/schemas/Id" }
        variant: { type: string }
