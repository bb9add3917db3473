paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Answers while the process is up; the app's reachability probe
      x-roles: [public]
      responses: { "204": { description: The server is up. } }
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers 204 while this replica can reach the database, and 503 otherwise
      x-roles: [public]
      responses: { "204": { description: The replica can serve requests. } }
  /legal-links:
    get:
      operationId: getLegalLinks
      x-roles: [public]
      responses:
        "200":
          description: The group's configured documents.
          content: { application/json: { schema: { $ref: "#/components/schemas/LegalLinks" } } }
components:
  schemas:
    LegalLinks:
      type: object
      properties:
        privacyUrl: { type: string, x-go-type-skip-optional-pointer: true }
        termsUrl: { type: string, x-go-type-skip-optional-pointer: true }
