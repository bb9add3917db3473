paths:
  /orders/{id}/receipt:
    get:
      operationId: getOrderReceipt
      summary: The receipt of one of the caller's orders, in the request's language
      description: An order whose payment is pending answers 409 `receipt_not_available`.
      x-roles: [parent]
      parameters: [{ $ref: "#/components/parameters/PathId" }]
      responses:
        "200":
          description: The receipt.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
            Cache-Control: { required: true, schema: { type: string } }
          content: { application/pdf: { schema: { type: string, format: binary } } }
