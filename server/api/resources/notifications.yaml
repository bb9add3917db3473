paths:
  /notifications:
    get:
      operationId: listNotifications
      x-roles: [parent]
      parameters:
        - { $ref: "#/components/parameters/Cursor" }
        - { $ref: "#/components/parameters/Limit" }
      responses:
        "200":
          description: The caller's inbox, newest first, in the request's language.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: "#/components/schemas/Notification" } }
                  nextCursor: { $ref: "#/components/schemas/NextCursor" }
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      x-roles: [parent]
      responses:
        "200":
          description: The number of unread notifications.
          content:
            application/json:
              schema:
                type: object
                required: [unreadCount]
                properties: { unreadCount: { type: integer } }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      x-roles: [parent]
      parameters:
        - { $ref: "#/components/parameters/PathId" }
        - name: includeOlder
          in: query
          description: Also marks every older notification. Newer ones stay unread.
          schema: { type: boolean }
      responses: { "204": { description: The notification is read. } }
components:
  schemas:
    Notification:
      type: object
      required: [id, category, title, body, appPath, isRead, createdAt]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        category: { $ref: "#/components/schemas/NotificationCategory" }
        title: { type: string }
        body: { type: string }
        appPath: { type: string, description: The app route that shows the subject. }
        isRead: { type: boolean }
        createdAt: { $ref: "#/components/schemas/Instant" }
