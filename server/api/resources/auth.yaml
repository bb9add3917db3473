paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Starts a session; 404 for an unknown email, 401 for a wrong password
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: "#/components/schemas/Email" }
                password: { type: string, minLength: 1, maxLength: 1000 }
      responses:
        "200":
          description: The new session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the tokens; a refresh token stays valid until its successor is used
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string, maxLength: 2000 }
      responses:
        "200":
          description: The session with new tokens.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
  /auth/logout:
    post:
      operationId: signOut
      x-roles: [parent, shop, admin]
      responses: { "204": { description: The session has ended. } }
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a single-use link that is valid for one hour
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: "#/components/schemas/Email" }
      responses: { "204": { description: The mail is queued. } }
  /auth/password:
    post:
      operationId: setPassword
      summary: Consumes an invitation or reset link and ends the account's other sessions
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, password]
              properties:
                token: { type: string, maxLength: 200 }
                password: { type: string, maxLength: 1000 }
      responses:
        "200":
          description: A new session for the link's account.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
  /auth/password-link:
    post:
      operationId: checkPasswordLink
      summary: Checks an invitation or reset link without consuming it
      x-roles: [public]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token: { type: string, maxLength: 200 }
      responses:
        "200":
          description: The email of the link's account.
          content:
            application/json:
              schema: { type: object, required: [email], properties: { email: { type: string } } }
components:
  schemas:
    Role: { type: string, enum: [parent, shop, admin] }
    Account:
      type: object
      required: [id, role, fullName, email]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        role: { $ref: "#/components/schemas/Role" }
        fullName: { type: string }
        email: { type: string }
        phone: { type: string }
        schoolId: { $ref: "#/components/schemas/Id" }
    Session:
      type: object
      required: [accessToken, refreshToken, account]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        account: { $ref: "#/components/schemas/Account" }
