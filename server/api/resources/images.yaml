paths:
  /images/{id}/{size}:
    get:
      operationId: getImage
      summary: A product image; a replaced image gets a new id, so responses never go stale
      x-roles: [public]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
        - {
            name: size,
            in: path,
            required: true,
            schema: { $ref: "#/components/schemas/ImageSize" },
          }
      responses:
        "200":
          description: The image.
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
components:
  schemas:
    ImageSize: { type: string, enum: [small, large] }
