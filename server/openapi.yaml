openapi: 3.0.3
info:
  title: Notuur API
  version: 1.0.0
  description: Accounts, sync, logos and purchase verification. See docs/sync.md.
paths:
  /account:
    get:
      operationId: getAccount
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
    delete:
      operationId: deleteAccount
      description: Deletes the account with its records, logos and sessions.
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /auth/renew:
    post:
      operationId: renewToken
      description: Issues a new 90-day token. The old one stays valid, in case the
        response is lost.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /auth/request:
    post:
      operationId: requestCode
      description: Mails a six-digit code, which replaces the address's previous one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes every token of this device.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchanges the code for a bearer token. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /billing/verify:
    post:
      operationId: verifyPurchase
      description: Links a store purchase to the account. docs/billing.md lists the
        error codes.
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseProofRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /health:
    get:
      operationId: checkHealth
      description: Answers 204 when this process can query the database, and 503 otherwise.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /logos/{hash}:
    get:
      operationId: downloadLogo
      parameters:
      - in: path
        name: hash
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      tags:
      - logos
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Logo'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
    put:
      operationId: uploadLogo
      description: Stores a PNG or JPEG under its SHA-256. Repeating an upload changes
        nothing.
      parameters:
      - in: path
        name: hash
        schema:
          type: string
          pattern: ^[0-9a-f]{64}$
        required: true
      tags:
      - logos
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogoUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /sync/pull:
    get:
      operationId: pullChanges
      description: Returns one page of the records that changed after `since`.
      parameters:
      - in: query
        name: checkpoint
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        description: The last checkpoint seen.
      - in: query
        name: maxBytes
        schema:
          type: integer
          minimum: 1
        description: Lowers the page's size limit.
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The previous page's cursor.
      tags:
      - sync
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
  /sync/push:
    post:
      operationId: pushChanges
      description: Merges changed records and counters. Repeating a push changes nothing.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushConflictResponse'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Refused
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Temporarily unavailable
components:
  schemas:
    AcceptedPushResult:
      type: object
      properties:
        outcome:
          enum:
          - accepted
          type: string
          x-spec-enum-id: 44408a9f6e6d5b57
      required:
      - outcome
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        isPro:
          type: boolean
        proUntil:
          type: string
          format: date-time
          nullable: true
      required:
      - email
      - id
      - isPro
      - proUntil
    BilledEntry:
      type: object
      properties:
        date:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        start:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breakMinutes:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        quantityHundredths:
          type: integer
          maximum: 999999
          minimum: 0
        description:
          type: string
          maxLength: 2000
        entryId:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
      required:
      - breakMinutes
      - date
      - description
      - end
      - entryId
      - quantityHundredths
      - start
    BilledEntryRequest:
      type: object
      properties:
        date:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        start:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breakMinutes:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        quantityHundredths:
          type: integer
          maximum: 999999
          minimum: 0
        description:
          type: string
          maxLength: 2000
        entryId:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
      required:
      - breakMinutes
      - date
      - description
      - end
      - entryId
      - quantityHundredths
      - start
    Client:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        street:
          type: string
          maxLength: 2000
        postcode:
          type: string
          maxLength: 2000
        city:
          type: string
          maxLength: 2000
        country:
          type: string
          maxLength: 2000
        email:
          type: string
          maxLength: 2000
        kvk:
          type: string
          maxLength: 2000
        vatId:
          type: string
          maxLength: 2000
        name:
          type: string
          maxLength: 2000
        contact:
          type: string
          maxLength: 2000
        paymentTermDays:
          type: integer
          maximum: 365
          minimum: 0
        defaultReference:
          type: string
          maxLength: 2000
        defaultTemplateId:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        lineGrouping:
          enum:
          - perEntry
          - grouped
          type: string
          x-spec-enum-id: 5178e8b11892796e
        isVatExempt:
          type: boolean
        archived:
          type: boolean
      required:
      - archived
      - city
      - contact
      - country
      - defaultReference
      - defaultTemplateId
      - deleted
      - email
      - id
      - isVatExempt
      - kvk
      - lineGrouping
      - name
      - paymentTermDays
      - postcode
      - street
      - updatedAt
      - vatId
    ClientRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        street:
          type: string
          maxLength: 2000
        postcode:
          type: string
          maxLength: 2000
        city:
          type: string
          maxLength: 2000
        country:
          type: string
          maxLength: 2000
        email:
          type: string
          maxLength: 2000
        kvk:
          type: string
          maxLength: 2000
        vatId:
          type: string
          maxLength: 2000
        name:
          type: string
          maxLength: 2000
        contact:
          type: string
          maxLength: 2000
        paymentTermDays:
          type: integer
          maximum: 365
          minimum: 0
        defaultReference:
          type: string
          maxLength: 2000
        defaultTemplateId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        lineGrouping:
          enum:
          - perEntry
          - grouped
          type: string
          x-spec-enum-id: 5178e8b11892796e
        isVatExempt:
          type: boolean
        archived:
          type: boolean
      required:
      - archived
      - city
      - contact
      - country
      - defaultReference
      - defaultTemplateId
      - deleted
      - email
      - id
      - isVatExempt
      - kvk
      - lineGrouping
      - name
      - paymentTermDays
      - postcode
      - street
      - updatedAt
      - vatId
    ClientSnapshot:
      type: object
      properties:
        street:
          type: string
          maxLength: 2000
        postcode:
          type: string
          maxLength: 2000
        city:
          type: string
          maxLength: 2000
        country:
          type: string
          maxLength: 2000
        email:
          type: string
          maxLength: 2000
        kvk:
          type: string
          maxLength: 2000
        vatId:
          type: string
          maxLength: 2000
        name:
          type: string
          maxLength: 2000
        contact:
          type: string
          maxLength: 2000
      required:
      - city
      - contact
      - country
      - email
      - kvk
      - name
      - postcode
      - street
      - vatId
    ClientSnapshotRequest:
      type: object
      properties:
        street:
          type: string
          maxLength: 2000
        postcode:
          type: string
          maxLength: 2000
        city:
          type: string
          maxLength: 2000
        country:
          type: string
          maxLength: 2000
        email:
          type: string
          maxLength: 2000
        kvk:
          type: string
          maxLength: 2000
        vatId:
          type: string
          maxLength: 2000
        name:
          type: string
          maxLength: 2000
        contact:
          type: string
          maxLength: 2000
      required:
      - city
      - contact
      - country
      - email
      - kvk
      - name
      - postcode
      - street
      - vatId
    ClientTypedRecord:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/Client'
        type:
          enum:
          - client
          type: string
          x-spec-enum-id: a6f2d1de541e6df3
      required:
      - record
      - type
    ClientTypedRecordRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/ClientRequest'
        type:
          enum:
          - client
          type: string
          x-spec-enum-id: a6f2d1de541e6df3
      required:
      - record
      - type
    Concept:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        clientId:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        invoiceDate:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        dueDate:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        reference:
          type: string
          maxLength: 2000
        note:
          type: string
          maxLength: 2000
        zeroRateReason:
          enum:
          - smallBusiness
          - exempt
          - outsideEu
          - reverseCharge
          - zeroRate
          - null
          type: string
          x-spec-enum-id: 74c0b681bee70167
          nullable: true
        sequence:
          type: integer
          maximum: 999999
          minimum: 1
          nullable: true
        reverseChargeRate:
          enum:
          - 21
          - 9
          type: integer
          x-spec-enum-id: 54f4738f08c4e62b
        entries:
          type: array
          items:
            $ref: '#/components/schemas/ConceptEntry'
        manualLines:
          type: array
          items:
            $ref: '#/components/schemas/ManualLine'
      required:
      - clientId
      - deleted
      - dueDate
      - entries
      - id
      - invoiceDate
      - manualLines
      - note
      - reference
      - reverseChargeRate
      - sequence
      - updatedAt
      - zeroRateReason
    ConceptEntry:
      type: object
      properties:
        entryId:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        vatRate:
          enum:
          - 21
          - 9
          - 0
          - null
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
          nullable: true
      required:
      - entryId
      - vatRate
    ConceptEntryRequest:
      type: object
      properties:
        entryId:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        vatRate:
          enum:
          - 21
          - 9
          - 0
          - null
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
          nullable: true
      required:
      - entryId
      - vatRate
    ConceptRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        clientId:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        invoiceDate:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        dueDate:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        reference:
          type: string
          maxLength: 2000
        note:
          type: string
          maxLength: 2000
        zeroRateReason:
          enum:
          - smallBusiness
          - exempt
          - outsideEu
          - reverseCharge
          - zeroRate
          - null
          type: string
          x-spec-enum-id: 74c0b681bee70167
          nullable: true
        sequence:
          type: integer
          maximum: 999999
          minimum: 1
          nullable: true
        reverseChargeRate:
          enum:
          - 21
          - 9
          type: integer
          x-spec-enum-id: 54f4738f08c4e62b
        entries:
          type: array
          items:
            $ref: '#/components/schemas/ConceptEntryRequest'
        manualLines:
          type: array
          items:
            $ref: '#/components/schemas/ManualLineRequest'
      required:
      - clientId
      - deleted
      - dueDate
      - entries
      - id
      - invoiceDate
      - manualLines
      - note
      - reference
      - reverseChargeRate
      - sequence
      - updatedAt
      - zeroRateReason
    ConceptTypedRecord:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/Concept'
        type:
          enum:
          - concept
          type: string
          x-spec-enum-id: 5ec64352ce3f83a5
      required:
      - record
      - type
    ConceptTypedRecordRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/ConceptRequest'
        type:
          enum:
          - concept
          type: string
          x-spec-enum-id: 5ec64352ce3f83a5
      required:
      - record
      - type
    Counter:
      type: object
      properties:
        year:
          type: integer
          maximum: 9999
          minimum: 1
        lastSequence:
          type: integer
          maximum: 999999
          minimum: 0
      required:
      - lastSequence
      - year
    CounterRequest:
      type: object
      properties:
        year:
          type: integer
          maximum: 9999
          minimum: 1
        lastSequence:
          type: integer
          maximum: 999999
          minimum: 0
      required:
      - lastSequence
      - year
    CreditConflictPushResult:
      type: object
      properties:
        storedNumber:
          type: string
          nullable: true
        outcome:
          enum:
          - creditConflict
          type: string
          x-spec-enum-id: 67a3b7e03c04c7a4
      required:
      - outcome
      - storedNumber
    EntryTypedRecord:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/TimeEntry'
        type:
          enum:
          - entry
          type: string
          x-spec-enum-id: 7148060f9cdc3a95
      required:
      - record
      - type
    EntryTypedRecordRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/TimeEntryRequest'
        type:
          enum:
          - entry
          type: string
          x-spec-enum-id: 7148060f9cdc3a95
      required:
      - record
      - type
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
          description: Stable. docs/sync.md lists the codes.
        detail:
          type: string
          description: English text for developers.
        attr:
          type: string
          nullable: true
          description: The path of the invalid field.
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          enum:
          - validation_error
          - client_error
          - server_error
          type: string
          x-spec-enum-id: a236345986c6c06b
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    Invoice:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        clientId:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        invoiceDate:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        dueDate:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        reference:
          type: string
          maxLength: 2000
        note:
          type: string
          maxLength: 2000
        zeroRateReason:
          enum:
          - smallBusiness
          - exempt
          - outsideEu
          - reverseCharge
          - zeroRate
          - null
          type: string
          x-spec-enum-id: 74c0b681bee70167
          nullable: true
        year:
          type: integer
          maximum: 9999
          minimum: 1
        sequence:
          type: integer
          maximum: 999999
          minimum: 1
        number:
          type: string
          maxLength: 2000
        previousNumber:
          type: string
          nullable: true
          maxLength: 2000
        creditOfId:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        creditOfNumber:
          type: string
          nullable: true
          maxLength: 2000
        creditOfDate:
          type: string
          nullable: true
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        profileSnapshot:
          $ref: '#/components/schemas/ProfileSnapshot'
        clientSnapshot:
          $ref: '#/components/schemas/ClientSnapshot'
        reverseChargeRate:
          enum:
          - 21
          - 9
          - null
          type: integer
          x-spec-enum-id: 54f4738f08c4e62b
          nullable: true
        lineGrouping:
          enum:
          - perEntry
          - grouped
          type: string
          x-spec-enum-id: 5178e8b11892796e
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLine'
        vatGroups:
          type: array
          items:
            $ref: '#/components/schemas/VatGroup'
        totalExclCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        totalVatCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        totalCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        logoHash:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{64}$
        sourceConceptId:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        sentAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        renumberedAt:
          type: string
          nullable: true
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        html:
          type: string
        paidOn:
          type: string
          nullable: true
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        paidChangedAt:
          type: string
          nullable: true
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        remindedAt:
          type: string
          nullable: true
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        areEntriesUnlinked:
          type: boolean
      required:
      - areEntriesUnlinked
      - clientId
      - clientSnapshot
      - creditOfDate
      - creditOfId
      - creditOfNumber
      - dueDate
      - html
      - id
      - invoiceDate
      - lineGrouping
      - lines
      - logoHash
      - note
      - number
      - paidChangedAt
      - paidOn
      - previousNumber
      - profileSnapshot
      - reference
      - remindedAt
      - renumberedAt
      - reverseChargeRate
      - sentAt
      - sequence
      - sourceConceptId
      - totalCents
      - totalExclCents
      - totalVatCents
      - updatedAt
      - vatGroups
      - year
      - zeroRateReason
    InvoiceLine:
      type: object
      properties:
        date:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        title:
          type: string
        quantityHundredths:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        unit:
          enum:
          - hour
          - km
          - day
          - piece
          type: string
          x-spec-enum-id: 144d2a53a9374f93
        priceCents:
          type: integer
          maximum: 9999999
          minimum: -9999999
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
        endDate:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        description:
          type: string
        lineExclCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        entries:
          type: array
          items:
            $ref: '#/components/schemas/BilledEntry'
      required:
      - date
      - description
      - endDate
      - entries
      - lineExclCents
      - priceCents
      - quantityHundredths
      - title
      - unit
      - vatRate
    InvoiceLineRequest:
      type: object
      properties:
        date:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        title:
          type: string
        quantityHundredths:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        unit:
          enum:
          - hour
          - km
          - day
          - piece
          type: string
          x-spec-enum-id: 144d2a53a9374f93
        priceCents:
          type: integer
          maximum: 9999999
          minimum: -9999999
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
        endDate:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        description:
          type: string
        lineExclCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        entries:
          type: array
          items:
            $ref: '#/components/schemas/BilledEntryRequest'
      required:
      - date
      - description
      - endDate
      - entries
      - lineExclCents
      - priceCents
      - quantityHundredths
      - title
      - unit
      - vatRate
    InvoiceRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        clientId:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        invoiceDate:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        dueDate:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        reference:
          type: string
          maxLength: 2000
        note:
          type: string
          maxLength: 2000
        zeroRateReason:
          enum:
          - smallBusiness
          - exempt
          - outsideEu
          - reverseCharge
          - zeroRate
          - null
          type: string
          x-spec-enum-id: 74c0b681bee70167
          nullable: true
        year:
          type: integer
          maximum: 9999
          minimum: 1
        sequence:
          type: integer
          maximum: 999999
          minimum: 1
        number:
          type: string
          maxLength: 2000
        previousNumber:
          type: string
          nullable: true
          maxLength: 2000
        creditOfId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        creditOfNumber:
          type: string
          nullable: true
          maxLength: 2000
        creditOfDate:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        profileSnapshot:
          $ref: '#/components/schemas/ProfileSnapshotRequest'
        clientSnapshot:
          $ref: '#/components/schemas/ClientSnapshotRequest'
        reverseChargeRate:
          enum:
          - 21
          - 9
          - null
          type: integer
          x-spec-enum-id: 54f4738f08c4e62b
          nullable: true
        lineGrouping:
          enum:
          - perEntry
          - grouped
          type: string
          x-spec-enum-id: 5178e8b11892796e
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLineRequest'
        vatGroups:
          type: array
          items:
            $ref: '#/components/schemas/VatGroupRequest'
        totalExclCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        totalVatCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        totalCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        logoHash:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{64}$
        sourceConceptId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        sentAt:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        renumberedAt:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        html:
          type: string
        paidOn:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        paidChangedAt:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        remindedAt:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        areEntriesUnlinked:
          type: boolean
      required:
      - areEntriesUnlinked
      - clientId
      - clientSnapshot
      - creditOfDate
      - creditOfId
      - creditOfNumber
      - dueDate
      - html
      - id
      - invoiceDate
      - lineGrouping
      - lines
      - logoHash
      - note
      - number
      - paidChangedAt
      - paidOn
      - previousNumber
      - profileSnapshot
      - reference
      - remindedAt
      - renumberedAt
      - reverseChargeRate
      - sentAt
      - sequence
      - sourceConceptId
      - totalCents
      - totalExclCents
      - totalVatCents
      - updatedAt
      - vatGroups
      - year
      - zeroRateReason
    InvoiceTypedRecord:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/Invoice'
        type:
          enum:
          - invoice
          type: string
          x-spec-enum-id: f4d2b4ade398ebd1
      required:
      - record
      - type
    InvoiceTypedRecordRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/InvoiceRequest'
        type:
          enum:
          - invoice
          type: string
          x-spec-enum-id: f4d2b4ade398ebd1
      required:
      - record
      - type
    Logo:
      type: object
      properties:
        base64:
          type: string
        hash:
          type: string
          pattern: ^[0-9a-f]{64}$
        mimeType:
          enum:
          - image/png
          - image/jpeg
          type: string
          x-spec-enum-id: eb7903fb707a5a27
      required:
      - base64
      - hash
      - mimeType
    LogoUploadRequest:
      type: object
      properties:
        base64:
          type: string
          minLength: 1
      required:
      - base64
    ManualLine:
      type: object
      properties:
        date:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        title:
          type: string
        quantityHundredths:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        unit:
          enum:
          - hour
          - km
          - day
          - piece
          type: string
          x-spec-enum-id: 144d2a53a9374f93
        priceCents:
          type: integer
          maximum: 9999999
          minimum: -9999999
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
        id:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
      required:
      - date
      - id
      - priceCents
      - quantityHundredths
      - title
      - unit
      - vatRate
    ManualLineRequest:
      type: object
      properties:
        date:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        title:
          type: string
        quantityHundredths:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        unit:
          enum:
          - hour
          - km
          - day
          - piece
          type: string
          x-spec-enum-id: 144d2a53a9374f93
        priceCents:
          type: integer
          maximum: 9999999
          minimum: -9999999
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
      required:
      - date
      - id
      - priceCents
      - quantityHundredths
      - title
      - unit
      - vatRate
    NumberConflictPushResult:
      type: object
      properties:
        conflictingInvoiceId:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        outcome:
          enum:
          - numberConflict
          type: string
          x-spec-enum-id: af26ff3a539cde81
      required:
      - conflictingInvoiceId
      - outcome
    Profile:
      type: object
      properties:
        id:
          type: string
          description: Always 00000000-0000-4000-8000-000000000001.
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        street:
          type: string
          maxLength: 2000
        postcode:
          type: string
          maxLength: 2000
        city:
          type: string
          maxLength: 2000
        country:
          type: string
          maxLength: 2000
        email:
          type: string
          maxLength: 2000
        kvk:
          type: string
          maxLength: 2000
        vatId:
          type: string
          maxLength: 2000
        tradeName:
          type: string
          maxLength: 2000
        iban:
          type: string
          maxLength: 2000
        vatStatus:
          enum:
          - standard
          - smallBusiness
          - exempt
          type: string
          x-spec-enum-id: d1e631c6411bf6f8
        defaultRateCents:
          type: integer
          maximum: 9999999
          minimum: 0
          nullable: true
        logoHash:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{64}$
      required:
      - city
      - country
      - defaultRateCents
      - email
      - iban
      - id
      - kvk
      - logoHash
      - postcode
      - street
      - tradeName
      - updatedAt
      - vatId
      - vatStatus
    ProfileRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          description: Always 00000000-0000-4000-8000-000000000001.
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        street:
          type: string
          maxLength: 2000
        postcode:
          type: string
          maxLength: 2000
        city:
          type: string
          maxLength: 2000
        country:
          type: string
          maxLength: 2000
        email:
          type: string
          maxLength: 2000
        kvk:
          type: string
          maxLength: 2000
        vatId:
          type: string
          maxLength: 2000
        tradeName:
          type: string
          maxLength: 2000
        iban:
          type: string
          maxLength: 2000
        vatStatus:
          enum:
          - standard
          - smallBusiness
          - exempt
          type: string
          x-spec-enum-id: d1e631c6411bf6f8
        defaultRateCents:
          type: integer
          maximum: 9999999
          minimum: 0
          nullable: true
        logoHash:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{64}$
      required:
      - city
      - country
      - defaultRateCents
      - email
      - iban
      - id
      - kvk
      - logoHash
      - postcode
      - street
      - tradeName
      - updatedAt
      - vatId
      - vatStatus
    ProfileSnapshot:
      type: object
      properties:
        street:
          type: string
          maxLength: 2000
        postcode:
          type: string
          maxLength: 2000
        city:
          type: string
          maxLength: 2000
        country:
          type: string
          maxLength: 2000
        email:
          type: string
          maxLength: 2000
        kvk:
          type: string
          maxLength: 2000
        vatId:
          type: string
          maxLength: 2000
        tradeName:
          type: string
          maxLength: 2000
        iban:
          type: string
          maxLength: 2000
        vatStatus:
          enum:
          - standard
          - smallBusiness
          - exempt
          type: string
          x-spec-enum-id: d1e631c6411bf6f8
      required:
      - city
      - country
      - email
      - iban
      - kvk
      - postcode
      - street
      - tradeName
      - vatId
      - vatStatus
    ProfileSnapshotRequest:
      type: object
      properties:
        street:
          type: string
          maxLength: 2000
        postcode:
          type: string
          maxLength: 2000
        city:
          type: string
          maxLength: 2000
        country:
          type: string
          maxLength: 2000
        email:
          type: string
          maxLength: 2000
        kvk:
          type: string
          maxLength: 2000
        vatId:
          type: string
          maxLength: 2000
        tradeName:
          type: string
          maxLength: 2000
        iban:
          type: string
          maxLength: 2000
        vatStatus:
          enum:
          - standard
          - smallBusiness
          - exempt
          type: string
          x-spec-enum-id: d1e631c6411bf6f8
      required:
      - city
      - country
      - email
      - iban
      - kvk
      - postcode
      - street
      - tradeName
      - vatId
      - vatStatus
    ProfileTypedRecord:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/Profile'
        type:
          enum:
          - profile
          type: string
          x-spec-enum-id: da0d3ae632c86250
      required:
      - record
      - type
    ProfileTypedRecordRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/ProfileRequest'
        type:
          enum:
          - profile
          type: string
          x-spec-enum-id: da0d3ae632c86250
      required:
      - record
      - type
    PullResponse:
      type: object
      properties:
        counters:
          type: array
          items:
            $ref: '#/components/schemas/Counter'
        checkpoint:
          type: string
          format: uuid
          nullable: true
        proUntil:
          type: string
          format: date-time
          nullable: true
        records:
          type: array
          items:
            $ref: '#/components/schemas/TypedRecord'
        cursor:
          type: string
          format: date-time
          description: Opaque. Pass it unchanged as `since`.
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: The number of records after this page.
      required:
      - checkpoint
      - counters
      - cursor
      - hasMore
      - proUntil
      - records
      - remainingCount
    PurchaseProofRequest:
      type: object
      properties:
        store:
          enum:
          - apple
          - google
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        token:
          type: string
          minLength: 1
          description: Apple's signed transaction (JWS) or Google's purchase token.
          maxLength: 20000
        confirmTransfer:
          type: boolean
          default: false
          description: True only after the user confirmed moving the purchase from
            another account.
      required:
      - store
      - token
    PushConflictResponse:
      type: object
      properties:
        type:
          enum:
          - validation_error
          - client_error
          - server_error
          type: string
          x-spec-enum-id: a236345986c6c06b
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
        counters:
          type: array
          items:
            $ref: '#/components/schemas/Counter'
        checkpoint:
          type: string
          format: uuid
          nullable: true
        proUntil:
          type: string
          format: date-time
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PushResult'
          description: One per pushed record, in the same order.
      required:
      - checkpoint
      - counters
      - errors
      - proUntil
      - results
      - type
    PushRequest:
      type: object
      properties:
        checkpoint:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        records:
          type: array
          items:
            $ref: '#/components/schemas/TypedRecordRequest'
          maxItems: 500
        counters:
          type: array
          items:
            $ref: '#/components/schemas/CounterRequest'
      required:
      - checkpoint
      - counters
      - records
    PushResponse:
      type: object
      properties:
        counters:
          type: array
          items:
            $ref: '#/components/schemas/Counter'
        checkpoint:
          type: string
          format: uuid
          nullable: true
        proUntil:
          type: string
          format: date-time
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PushResult'
          description: One per pushed record, in the same order.
      required:
      - checkpoint
      - counters
      - proUntil
      - results
    PushResult:
      oneOf:
      - $ref: '#/components/schemas/AcceptedPushResult'
      - $ref: '#/components/schemas/SupersededPushResult'
      - $ref: '#/components/schemas/NumberConflictPushResult'
      - $ref: '#/components/schemas/CreditConflictPushResult'
      - $ref: '#/components/schemas/RejectedPushResult'
    RejectedPushResult:
      type: object
      properties:
        code:
          type: string
        attr:
          type: string
          nullable: true
        outcome:
          enum:
          - rejected
          type: string
          x-spec-enum-id: ae963f127128e3bd
      required:
      - attr
      - code
      - outcome
    Session:
      type: object
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - expiresAt
      - token
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SupersededPushResult:
      type: object
      properties:
        winner:
          $ref: '#/components/schemas/TypedRecord'
        outcome:
          enum:
          - superseded
          type: string
          x-spec-enum-id: a263b9727ed8233c
      required:
      - outcome
      - winner
    Template:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        clientId:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        name:
          type: string
          maxLength: 2000
        unit:
          enum:
          - hour
          - km
          - day
          - piece
          type: string
          x-spec-enum-id: 144d2a53a9374f93
        priceCents:
          type: integer
          maximum: 9999999
          minimum: 0
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
      required:
      - clientId
      - deleted
      - id
      - name
      - priceCents
      - unit
      - updatedAt
      - vatRate
    TemplateRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        clientId:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        name:
          type: string
          maxLength: 2000
        unit:
          enum:
          - hour
          - km
          - day
          - piece
          type: string
          x-spec-enum-id: 144d2a53a9374f93
        priceCents:
          type: integer
          maximum: 9999999
          minimum: 0
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
      required:
      - clientId
      - deleted
      - id
      - name
      - priceCents
      - unit
      - updatedAt
      - vatRate
    TemplateTypedRecord:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/Template'
        type:
          enum:
          - template
          type: string
          x-spec-enum-id: cfaa6f42c9444b20
      required:
      - record
      - type
    TemplateTypedRecordRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/TemplateRequest'
        type:
          enum:
          - template
          type: string
          x-spec-enum-id: cfaa6f42c9444b20
      required:
      - record
      - type
    TimeEntry:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        date:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        start:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breakMinutes:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        quantityHundredths:
          type: integer
          maximum: 999999
          minimum: 0
        description:
          type: string
          maxLength: 2000
        clientId:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        templateId:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        category:
          enum:
          - administration
          - travel
          - acquisition
          - null
          type: string
          x-spec-enum-id: 0b2415bb7e00a0ac
          nullable: true
        mode:
          enum:
          - quantity
          - range
          type: string
          x-spec-enum-id: d27c3b0d0304e014
        unit:
          enum:
          - hour
          - km
          - day
          - piece
          type: string
          x-spec-enum-id: 144d2a53a9374f93
        priceCents:
          type: integer
          maximum: 9999999
          minimum: 0
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
      required:
      - breakMinutes
      - category
      - clientId
      - date
      - deleted
      - description
      - end
      - id
      - mode
      - priceCents
      - quantityHundredths
      - start
      - templateId
      - unit
      - updatedAt
      - vatRate
    TimeEntryRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        deleted:
          type: boolean
        date:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}$
        start:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breakMinutes:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        quantityHundredths:
          type: integer
          maximum: 999999
          minimum: 0
        description:
          type: string
          maxLength: 2000
        clientId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        templateId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        category:
          enum:
          - administration
          - travel
          - acquisition
          - null
          type: string
          x-spec-enum-id: 0b2415bb7e00a0ac
          nullable: true
        mode:
          enum:
          - quantity
          - range
          type: string
          x-spec-enum-id: d27c3b0d0304e014
        unit:
          enum:
          - hour
          - km
          - day
          - piece
          type: string
          x-spec-enum-id: 144d2a53a9374f93
        priceCents:
          type: integer
          maximum: 9999999
          minimum: 0
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
      required:
      - breakMinutes
      - category
      - clientId
      - date
      - deleted
      - description
      - end
      - id
      - mode
      - priceCents
      - quantityHundredths
      - start
      - templateId
      - unit
      - updatedAt
      - vatRate
    Timer:
      type: object
      properties:
        id:
          type: string
          description: Always 00000000-0000-4000-8000-000000000002.
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        startedAt:
          type: string
          nullable: true
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        clientId:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
      required:
      - clientId
      - id
      - startedAt
      - updatedAt
    TimerRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          description: Always 00000000-0000-4000-8000-000000000002.
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        updatedAt:
          type: string
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        startedAt:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$
        clientId:
          type: string
          nullable: true
          minLength: 1
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
      required:
      - clientId
      - id
      - startedAt
      - updatedAt
    TimerTypedRecord:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/Timer'
        type:
          enum:
          - timer
          type: string
          x-spec-enum-id: dd9d5919a1f69012
      required:
      - record
      - type
    TimerTypedRecordRequest:
      type: object
      properties:
        record:
          $ref: '#/components/schemas/TimerRequest'
        type:
          enum:
          - timer
          type: string
          x-spec-enum-id: dd9d5919a1f69012
      required:
      - record
      - type
    TypedRecord:
      oneOf:
      - $ref: '#/components/schemas/ProfileTypedRecord'
      - $ref: '#/components/schemas/ClientTypedRecord'
      - $ref: '#/components/schemas/TemplateTypedRecord'
      - $ref: '#/components/schemas/EntryTypedRecord'
      - $ref: '#/components/schemas/ConceptTypedRecord'
      - $ref: '#/components/schemas/InvoiceTypedRecord'
      - $ref: '#/components/schemas/TimerTypedRecord'
    TypedRecordRequest:
      oneOf:
      - $ref: '#/components/schemas/ProfileTypedRecordRequest'
      - $ref: '#/components/schemas/ClientTypedRecordRequest'
      - $ref: '#/components/schemas/TemplateTypedRecordRequest'
      - $ref: '#/components/schemas/EntryTypedRecordRequest'
      - $ref: '#/components/schemas/ConceptTypedRecordRequest'
      - $ref: '#/components/schemas/InvoiceTypedRecordRequest'
      - $ref: '#/components/schemas/TimerTypedRecordRequest'
    VatGroup:
      type: object
      properties:
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
        baseCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        vatCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
      required:
      - baseCents
      - vatCents
      - vatRate
    VatGroupRequest:
      type: object
      properties:
        vatRate:
          enum:
          - 21
          - 9
          - 0
          type: integer
          x-spec-enum-id: f22e188f6809a1ba
        baseCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
        vatCents:
          type: integer
          maximum: 9007199254740991
          minimum: -9007199254740991
          format: int64
      required:
      - baseCents
      - vatCents
      - vatRate
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
