openapi: 3.0.3
info:
  title: Bobbin API
  version: 1.0.0
  description: |
    Sign-in, project and film sync, media storage and change notifications.
    Every resource is scoped to the account of the bearer token.
    JSON bodies are UTF-8 without NUL characters. String lengths count Unicode code points.
security:
  - bearerAuth: []

paths:
  /auth/request-code:
    post:
      operationId: requestCode
      summary: Email a 6-digit code that is valid once, for 10 minutes
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestCodeRequest' }
      responses:
        '204': { description: The email is queued. Known and unknown addresses get the same response. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/OtherError' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for tokens, creating the account on first use
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyCodeRequest' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/OtherError' }

  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate a refresh token
      description: |
        A refresh token stays valid until its successor is used and always yields that successor,
        so a lost response can be retried. An older token revokes the session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: A new access token and the successor of the refresh token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '413': { $ref: '#/components/responses/TooLarge' }
        default: { $ref: '#/components/responses/OtherError' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session of a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The token has no live session any more. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/TooLarge' }
        default: { $ref: '#/components/responses/OtherError' }

  /account:
    get:
      operationId: getAccount
      summary: Get the account and its storage usage
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/OtherError' }
    delete:
      operationId: deleteAccount
      summary: Delete the account with its sessions, projects, films and media
      responses:
        '204': { description: The rows are deleted. A background job erases the media objects. }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/OtherError' }

  /projects:
    get:
      operationId: listProjects
      summary: List the projects and tombstones changed after a cursor, in version order
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProjectPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/OtherError' }

  /projects/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putProject
      summary: Create or replace a project
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PutRecordRequest' }
      responses:
        '200':
          description: The write is committed, by this request or an earlier one with its `mutationId`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PutRecordResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/VersionConflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/MissingMedia' }
        default: { $ref: '#/components/responses/OtherError' }
    delete:
      operationId: deleteProject
      summary: Replace a project with a tombstone
      parameters:
        - $ref: '#/components/parameters/RemoteVersion'
      responses:
        '204': { description: The tombstone is committed or already existed. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/VersionConflict' }
        default: { $ref: '#/components/responses/OtherError' }

  /films:
    get:
      operationId: listFilms
      summary: List the films and tombstones changed after a cursor, in version order
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FilmPage' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        default: { $ref: '#/components/responses/OtherError' }

  /films/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putFilm
      summary: Create or replace a film
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PutRecordRequest' }
      responses:
        '200':
          description: The write is committed, by this request or an earlier one with its `mutationId`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PutRecordResult' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '409': { $ref: '#/components/responses/VersionConflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '422': { $ref: '#/components/responses/MissingMedia' }
        default: { $ref: '#/components/responses/OtherError' }
    delete:
      operationId: deleteFilm
      summary: Replace a film with a tombstone
      parameters:
        - $ref: '#/components/parameters/RemoteVersion'
      responses:
        '204': { description: The tombstone is committed or already existed. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/VersionConflict' }
        default: { $ref: '#/components/responses/OtherError' }

  /media/{key}:
    parameters:
      - name: key
        in: path
        required: true
        schema: { $ref: '#/components/schemas/MediaKey' }
    put:
      operationId: uploadMedia
      summary: Upload a media object
      description: Idempotent. Requires `Content-Length`. The SHA-256 of the body must equal `key`.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The object is stored. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '411': { $ref: '#/components/responses/LengthRequired' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/OtherError' }
    get:
      operationId: downloadMedia
      summary: Download a media object or a byte range of it
      parameters:
        - name: Range
          in: header
          schema: { type: string, example: bytes=0-1023 }
      responses:
        '200':
          description: The whole object.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '404': { $ref: '#/components/responses/NotFound' }
        '416': { $ref: '#/components/responses/InvalidRange' }
        default: { $ref: '#/components/responses/OtherError' }
    head:
      operationId: headMedia
      summary: Test whether a media object exists
      responses:
        '200': { description: The object exists. `Content-Length` is its size in bytes. }
        '400': { description: The key is malformed. }
        '401': { description: The token is not valid. }
        '404': { description: The account has no object with this key. }
        default: { description: 'The status that GET would return, without a body.' }

  /events:
    get:
      operationId: streamEvents
      summary: Receive change notifications over a WebSocket
      description: |
        The client sends an `EventsAuthentication` text message within 5 s. The server then sends a
        `ChangeEvent` with the current version, and one after each commit; a burst of commits may
        yield only the last. The client pulls when `version` is above its cursor.

        Close code 4401 means that the token is missing, invalid, revoked or has expired:
        refresh it and reconnect. Close code 1001 means that the server is shutting down.
      security: []
      responses:
        '101': { description: The connection is upgraded. }
        '400': { $ref: '#/components/responses/BadRequest' }
        default: { $ref: '#/components/responses/OtherError' }

  /healthz:
    get:
      operationId: getLiveness
      summary: Liveness probe
      security: []
      responses:
        '200': { description: The process serves HTTP. }

  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness probe
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable, so the instance can take traffic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }
        '503':
          description: PostgreSQL is unreachable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Readiness' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    RecordId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
        pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    RemoteVersion:
      name: remoteVersion
      in: query
      required: true
      description: The version that the deletion is based on.
      schema: { $ref: '#/components/schemas/Version' }
    Since:
      name: since
      in: query
      description: The `cursor` of the previous page. Absent or 0 lists everything.
      schema: { $ref: '#/components/schemas/Version' }

  responses:
    BadRequest:
      description: '`invalid_request`, `incomplete_body`, `digest_mismatch`, `invalid_code` or `expired_code`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Unauthorized:
      description: '`unauthorized`: the token is missing, invalid, expired or revoked.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    NotFound:
      description: '`not_found`: the account has no such resource.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    VersionConflict:
      description: '`version_conflict`: `remoteVersion` differs from the stored version, which is 0 for an unknown id.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    LengthRequired:
      description: '`length_required`: the request has no `Content-Length`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    TooLarge:
      description: '`body_too_large`, `quota_exceeded` (media) or `manifest_quota_exceeded` (projects and films), with `limitBytes`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    InvalidRange:
      description: '`invalid_range`: `Range` is malformed or outside the object.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    MissingMedia:
      description: '`missing_media`: upload `missingMediaKeys`, then retry.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    RateLimited:
      description: '`rate_limited`, with `retryAfterSeconds`.'
      headers:
        Retry-After:
          required: true
          description: Equal to `retryAfterSeconds`.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    OtherError:
      description: Any other failure. `unavailable` (503) and `internal` (500) can be retried.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - incomplete_body
        - digest_mismatch
        - invalid_code
        - expired_code
        - unauthorized
        - not_found
        - method_not_allowed
        - version_conflict
        - length_required
        - body_too_large
        - quota_exceeded
        - manifest_quota_exceeded
        - invalid_range
        - missing_media
        - rate_limited
        - internal
        - unavailable
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: The cause in technical English; not for display to users.
        retryAfterSeconds:
          type: integer
          minimum: 1
          description: Set for `rate_limited`.
        limitBytes:
          type: integer
          format: int64
          description: Set for `body_too_large`, `quota_exceeded` and `manifest_quota_exceeded`.
        missingMediaKeys:
          type: array
          items: { $ref: '#/components/schemas/MediaKey' }
          description: Set for `missing_media`.

    Email:
      type: string
      maxLength: 320
      description: Surrounding white space and letter case are ignored.
    MediaKey:
      type: string
      pattern: '^[0-9a-f]{64}$'
      description: The SHA-256 of a media object in lowercase hexadecimal.
    Version:
      type: integer
      format: int64
      minimum: 0
      maximum: 9007199254740991
      description: A value of the account's change counter, which projects and films share.

    RequestCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    VerifyCodeRequest:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code:
          type: string
          maxLength: 32
          description: |
            Spaces and hyphens are ignored. A wrong code gets `invalid_code`. A code that has
            expired, was used or has had 5 attempts gets `expired_code`.
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    Tokens:
      type: object
      required: [accessToken, refreshToken, accountId]
      properties:
        accessToken: { type: string, description: Valid for 15 minutes. }
        refreshToken: { type: string, description: Valid for 90 days. }
        accountId: { type: string, format: uuid }
    Account:
      type: object
      required: [accountId, email, storageBytes, quotaBytes]
      properties:
        accountId: { type: string, format: uuid }
        email: { type: string }
        storageBytes:
          type: integer
          format: int64
          description: The size of the media that a project or film refers to, or that was just uploaded for one.
        quotaBytes: { type: integer, format: int64 }

    Document:
      description: Opaque JSON. It is returned with the same value, but not the same key order.
      x-go-type: json.RawMessage
    Timestamp:
      type: string
      format: date-time
      maxLength: 64
      description: The client's time of the edit, returned as it was sent.
      x-go-type: string
    PutRecordRequest:
      type: object
      description: At most 2 MiB. `remoteVersion` is the version that the edit is based on; 0 creates.
      required: [remoteVersion, mutationId, title, updatedAt, document, mediaKeys]
      properties:
        remoteVersion: { $ref: '#/components/schemas/Version' }
        mutationId:
          type: string
          minLength: 1
          maxLength: 128
          description: Identifies this write to this record. A retry within 30 days returns the first result.
        title: { type: string, minLength: 1, maxLength: 60 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        document: { $ref: '#/components/schemas/Document' }
        mediaKeys:
          type: array
          items: { $ref: '#/components/schemas/MediaKey' }
          description: Every media object that `document` refers to. Each must be uploaded first.
    PutRecordResult:
      type: object
      required: [remoteVersion]
      properties:
        remoteVersion: { $ref: '#/components/schemas/Version' }
    SyncRecord:
      type: object
      description: A project or film. A tombstone has `deleted` true, an empty `title` and `mediaKeys`, and no `document`.
      required: [id, remoteVersion, deleted, title, updatedAt, mediaKeys]
      properties:
        id: { type: string, format: uuid }
        remoteVersion: { $ref: '#/components/schemas/Version' }
        deleted: { type: boolean }
        title: { type: string }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        document: { $ref: '#/components/schemas/Document' }
        mediaKeys:
          type: array
          items: { $ref: '#/components/schemas/MediaKey' }
    Epoch:
      type: string
      description: Changes when the database is restored from a backup, which invalidates every cursor and `remoteVersion`.
    ProjectPage:
      type: object
      required: [projects, cursor, hasMore, epoch]
      properties:
        projects:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { $ref: '#/components/schemas/Version' }
        hasMore: { type: boolean }
        epoch: { $ref: '#/components/schemas/Epoch' }
    FilmPage:
      type: object
      required: [films, cursor, hasMore, epoch]
      properties:
        films:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { $ref: '#/components/schemas/Version' }
        hasMore: { type: boolean }
        epoch: { $ref: '#/components/schemas/Epoch' }

    EventsAuthentication:
      type: object
      required: [accessToken]
      properties:
        accessToken: { type: string }
    ChangeEvent:
      type: object
      required: [version]
      properties:
        version: { $ref: '#/components/schemas/Version' }
    Readiness:
      type: object
      description: Whether each dependency is reachable.
      required: [database, redis, objectStore]
      properties:
        database: { type: boolean }
        redis: { type: boolean }
        objectStore: { type: boolean }
