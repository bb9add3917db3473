paths:
  /me:
    get:
      operationId: getProfile
      x-roles: [parent, shop, admin]
      responses:
        "200":
          description: The caller's account.
          content: { application/json: { schema: { $ref: "#/components/schemas/Profile" } } }
    put:
      operationId: updateProfile
      summary: Replaces the caller's name and phone; only an administrator changes an email
      x-roles: [parent, shop, admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ProfileInput" } } }
      responses: { "204": { description: The profile is saved. } }
  /me/mail-settings:
    patch:
      operationId: updateMailSettings
      summary: Changes the settings that the body holds
      x-roles: [parent, shop, admin]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/MailSettingsInput" } }
      responses: { "204": { description: The settings are saved. } }
  /me/password:
    post:
      operationId: changePassword
      summary: Replaces the caller's password and ends the account's other sessions
      x-roles: [parent, shop, admin]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordChange" } } }
      responses: { "204": { description: The password is saved. } }
components:
  schemas:
    PasswordChange:
      type: object
      required: [currentPassword, password]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 1000 }
        password: { type: string, maxLength: 1000 }
    MailLanguage: { type: string, enum: [en, es] }
    NotificationCategory: { type: string, enum: [orders, licences, activities] }
    Profile:
      allOf:
        - { $ref: "#/components/schemas/Account" }
        - type: object
          required: [language, mutedMailCategories]
          properties:
            language: { $ref: "#/components/schemas/MailLanguage" }
            mutedMailCategories:
              type: array
              items: { $ref: "#/components/schemas/NotificationCategory" }
    ProfileInput:
      type: object
      required: [fullName]
      properties:
        fullName: { $ref: "#/components/schemas/Name" }
        phone: { $ref: "#/components/schemas/Phone" }
    MailSettingsInput:
      type: object
      properties:
        language: { $ref: "#/components/schemas/MailLanguage" }
        mutedMailCategories:
          description: The categories that go to the inbox only.
          type: array
          uniqueItems: true
          items: { $ref: "#/components/schemas/NotificationCategory" }
