openapi: 3.0.3

info:
  title: Lontar API
  version: 1.0.0
  description:
    '`x-roles` lists the roles that may call an operation, and the server enforces it. An
    optional property without a value is omitted.'

security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report that the process is running.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /ready:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /office:
    get:
      operationId: getOffice
      summary: Get the office and the enabled features.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Office' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateOffice
      summary: Replace the office details. A stale expectedRevision gives 409.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfficeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Office' }
        default: { $ref: '#/components/responses/Error' }

  /office/status:
    get:
      operationId: getOfficeStatus
      summary: Get the office, its setup progress and the number of refunds due.
      x-roles: [admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeStatus' }
        default: { $ref: '#/components/responses/Error' }

  /regions:
    get:
      operationId: listRegions
      summary: List districts with their villages, by name.
      x-roles: [resident, officer, admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DistrictList' }
        default: { $ref: '#/components/responses/Error' }

  /auth/request-code:
    post:
      operationId: requestCode
      summary: Send a 6-digit code to an email address or a phone number.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeDelivery' }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for tokens. The first sign-in creates a resident account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate the token pair. A refused token gives 401.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the token family.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /startup:
    get:
      operationId: getStartupData
      summary: Get everything that the caller's first screen shows, in one response.
      x-roles: [resident, officer, admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StartupData' }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getProfile
      summary: Get the caller's account and profile.
      x-roles: [resident, officer, admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserProfile' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateProfile
      summary: Replace the profile.
      x-roles: [resident]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserProfile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Erase the account and its personal data.
      x-roles: [resident]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /me/language:
    put:
      operationId: updateLanguage
      summary: Set the language of notifications, receipts and exports.
      x-roles: [resident, officer, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LanguageInput' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /me/addresses:
    get:
      operationId: listAddresses
      summary: List delivery addresses, oldest first.
      x-roles: [resident]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAddress
      summary: Add a delivery address.
      x-roles: [resident]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Error' }

  /me/addresses/{id}:
    put:
      operationId: updateAddress
      summary: Replace a delivery address.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAddress
      summary: Delete a delivery address.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /me/access-log:
    get:
      operationId: listAccessLog
      summary: List staff reads of the caller's data, newest first.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccessLogPage' }
        default: { $ref: '#/components/responses/Error' }

  /me/export:
    get:
      operationId: exportAccount
      summary: Download the caller's records and attachments.
      x-roles: [resident]
      responses:
        '200':
          description: OK
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /me/deletion-blockers:
    get:
      operationId: listDeletionBlockers
      summary: List the applications that block account deletion.
      x-roles: [resident]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionBlockerList' }
        default: { $ref: '#/components/responses/Error' }

  /document-types:
    get:
      operationId: listDocumentTypes
      summary: List document types. Staff also get the inactive ones.
      x-roles: [resident, officer, admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentTypeList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDocumentType
      summary: Create a document type.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentTypeInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentType' }
        default: { $ref: '#/components/responses/Error' }

  /document-types/{id}:
    put:
      operationId: updateDocumentType
      summary: Replace a document type. Its code cannot change, and a stale expectedRevision gives 409.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentTypeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentType' }
        default: { $ref: '#/components/responses/Error' }

  /applications:
    get:
      operationId: listApplications
      summary: List the caller's applications, unfinished first, then newest first.
      x-roles: [resident]
      parameters:
        - name: state
          in: query
          schema:
            type: array
            items: { $ref: '#/components/schemas/State' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDraft
      summary: Create a draft. Idempotent on id; a repeat with a newer updatedAt is applied as an edit.
      x-roles: [resident]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}:
    get:
      operationId: getApplication
      summary: Get an application. Staff read submitted ones only, and each read is logged.
      x-roles: [resident, officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateDraft
      summary: Edit a Draft or Returned application. The newest updatedAt wins.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDraft
      summary: Delete a draft and its attachments.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/submit:
    post:
      operationId: submitApplication
      summary: Submit a draft.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubmitInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/resubmit:
    post:
      operationId: resubmitApplication
      summary: Resubmit a corrected application.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/cancel:
    post:
      operationId: cancelApplication
      summary: Cancel an application before payment.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/fulfilment:
    post:
      operationId: chooseFulfilment
      summary: Choose pickup or delivery, in Paid.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FulfilmentInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/approve:
    post:
      operationId: approveApplication
      summary: Approve and freeze the fee.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApproveInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/return:
    post:
      operationId: returnApplication
      summary: Return items for correction.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReturnInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/reject:
    post:
      operationId: rejectApplication
      summary: Reject with a reason.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RejectInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/printed:
    post:
      operationId: markPrinted
      summary: Record that the document is printed.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/dispatch:
    post:
      operationId: dispatchApplication
      summary: Record the handover to a courier.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrackingInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/tracking:
    post:
      operationId: correctTracking
      summary: Correct the courier or tracking number, in Dispatched.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TrackingInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/deliver:
    post:
      operationId: markDelivered
      summary: Record the delivery.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/collect:
    post:
      operationId: collectApplication
      summary: Consume the pickup code.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CollectInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/review:
    post:
      operationId: startReview
      summary: Get an application, and lease it if it is in review and no colleague holds it. The read is logged.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/lease:
    put:
      operationId: acquireLease
      summary: Take or renew the 10-minute review lease. Returns a colleague's unexpired lease unchanged.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Lease' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: releaseLease
      summary: Release the caller's review lease.
      x-roles: [officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/receipt:
    get:
      operationId: getReceipt
      summary: Download the receipt of a submitted application.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - name: language
          in: query
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/attachments:
    post:
      operationId: createAttachment
      summary: Start an upload.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttachmentInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttachmentUpload' }
        default: { $ref: '#/components/responses/Error' }

  /attachments/{id}:
    delete:
      operationId: deleteAttachment
      summary: Remove an attachment from a draft.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /attachments/{id}/url:
    get:
      operationId: getAttachmentUrl
      summary: Get a download URL that lasts 5 minutes. A staff read is logged.
      x-roles: [resident, officer, admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedUrl' }
        default: { $ref: '#/components/responses/Error' }

  /attachments/{id}/content:
    put:
      operationId: uploadAttachment
      summary: Store the bytes through a signed URL.
      description: >-
        Uploads and downloads in progress may hold 100 MB for one resident (429 above it) and 1,100 MB
        on one replica (503). Both answers carry Retry-After.
      security: []
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Expires' }
        - { $ref: '#/components/parameters/Signature' }
      requestBody:
        required: true
        content:
          '*/*':
            schema: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: downloadAttachment
      summary: Read the bytes through a signed URL.
      security: []
      parameters:
        - { $ref: '#/components/parameters/ID' }
        - { $ref: '#/components/parameters/Expires' }
        - { $ref: '#/components/parameters/Signature' }
      responses:
        '200':
          description: OK
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /applications/{id}/payments:
    post:
      operationId: startPayment
      summary: Create the pending Payment, or reopen it.
      description:
        A pending Payment that has already settled at the gateway is returned with its new
        status and no checkoutUrl.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payments/{id}/sync:
    post:
      operationId: syncPayment
      summary: Query the gateway and record its answer.
      description: A pending Payment stays pending when the gateway does not answer.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payments/{id}/refund:
    post:
      operationId: markRefunded
      summary: Record that a refund was made.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/ID' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payment-return:
    get:
      operationId: getPaymentReturnPage
      summary: Send the browser from the provider's checkout to lontar://payment-return.
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /refunds:
    get:
      operationId: listRefunds
      summary: List refunds due, oldest first, or completed refunds, newest first.
      x-roles: [admin]
      parameters:
        - name: refunded
          in: query
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefundPage' }
        default: { $ref: '#/components/responses/Error' }

  /queue:
    get:
      operationId: listQueue
      summary: List a segment by first submission. Production lists those ready to print first.
      x-roles: [officer, admin]
      parameters:
        - name: segment
          in: query
          schema: { $ref: '#/components/schemas/QueueSegment' }
        - name: typeId
          in: query
          schema: { type: string, format: uuid }
        - name: flagged
          in: query
          description: True keeps only applications that failed an automatic check; false keeps all.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueuePage' }
        default: { $ref: '#/components/responses/Error' }

  /queue/search:
    post:
      operationId: searchApplications
      summary: Search submitted applications, newest first.
      x-roles: [officer, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SearchInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SearchPage' }
        default: { $ref: '#/components/responses/Error' }

  /queue/next:
    post:
      operationId: leaseNextApplication
      summary: Lease the oldest application that no colleague holds.
      x-roles: [officer, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NextReviewInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        '204':
          description: Nothing is waiting
        default: { $ref: '#/components/responses/Error' }

  /pickup-codes/lookup:
    post:
      operationId: lookUpPickupCode
      summary: Find the application of an unused pickup code without consuming it.
      x-roles: [officer, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PickupCodeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      operationId: listNotifications
      summary: List the inbox, newest first.
      x-roles: [resident]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark notifications as read.
      x-roles: [resident]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadInput' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /staff:
    get:
      operationId: listStaff
      summary: List officers and administrators by name.
      x-roles: [admin]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffMember
      summary: Create a staff account.
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMember' }
        default: { $ref: '#/components/responses/Error' }

  /staff/{uid}:
    patch:
      operationId: updateStaffMember
      summary: Change a role, deactivate or reactivate.
      x-roles: [admin]
      parameters:
        - name: uid
          in: path
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffMember' }
        default: { $ref: '#/components/responses/Error' }

  /reports/office:
    get:
      operationId: getOfficeReport
      summary: Get the service figures of a period.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Period' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeReport' }
        default: { $ref: '#/components/responses/Error' }

  /reports/office/export:
    get:
      operationId: exportOfficeReport
      summary: Download a period's applications and payments.
      x-roles: [admin]
      parameters:
        - { $ref: '#/components/parameters/Period' }
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /application-updates:
    get:
      operationId: streamApplicationUpdates
      summary: Open the WebSocket of live updates.
      security: []
      responses:
        '101':
          description: Switching protocols
        default: { $ref: '#/components/responses/Error' }
      description:
        'The client first sends `{ accessToken }`. The server answers `{ ready: true }`, then
        sends `{ applicationId, version }` for each change that the caller may read. It closes with
        code 4401 when the token is refused, expired or revoked. After any other close the client
        reconnects and refetches. A change to a lease, an attachment or a payment repeats the version.
        The first message may also hold the `changeCursor` of `/startup`. The ready message then has
        `unchanged: true` if the server knows that the caller missed no change, and the client need not refetch.'

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      schema: { type: string }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: One per user action. A repeat returns 200 and writes nothing.
      schema: { type: string, maxLength: 100 }
    Expires:
      name: expires
      in: query
      required: true
      schema: { type: integer, format: int64 }
    Signature:
      name: signature
      in: query
      required: true
      schema: { type: string }
    Period:
      name: period
      in: query
      required: true
      schema: { $ref: '#/components/schemas/ReportPeriod' }
  responses:
    Error:
      description: An error. A 429 carries Retry-After.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Text:
      type: string
      description: One to 500 characters.
      x-oapi-codegen-extra-tags: { validate: 'notblank,max=500' }

    OptionalText:
      type: string
      description: At most 500 characters.
      x-oapi-codegen-extra-tags: { validate: 'omitempty,max=500' }

    Note:
      type: string
      description: One to 1,000 characters.
      x-oapi-codegen-extra-tags: { validate: 'notblank,max=1000' }

    OptionalNote:
      type: string
      description: At most 1,000 characters.
      x-oapi-codegen-extra-tags: { validate: 'omitempty,max=1000' }

    CalendarDate:
      type: string
      description: YYYY-MM-DD, with no time zone.
      x-oapi-codegen-extra-tags: { validate: 'required,datetime=2006-01-02' }

    ClockTime:
      type: string
      description: HH:MM in the office's time zone.
      x-oapi-codegen-extra-tags: { validate: 'required,datetime=15:04' }

    RegistryNumber:
      type: string
      description: A NIK or family card number of 16 digits.
      x-oapi-codegen-extra-tags: { validate: registry_number }

    Rupiah:
      type: integer
      description: Whole rupiah, from 0 to 100,000,000.
      x-oapi-codegen-extra-tags: { validate: 'min=0,max=100000000' }

    FormData:
      type: object
      additionalProperties: { type: string }
      description: Values by field key. Numbers and dates are strings; a select holds the option value.
      x-oapi-codegen-extra-tags:
        { validate: 'omitempty,max=30,dive,keys,max=64,endkeys,max=500' }

    Language:
      type: string
      enum: [id, en]
      x-oapi-codegen-extra-tags: { validate: enum }

    Role:
      type: string
      enum: [resident, officer, admin]

    Reason:
      type: string
      enum: [new, amendment, lost, damaged]
      x-oapi-codegen-extra-tags: { validate: enum }

    Fulfilment:
      type: string
      enum: [pickup, delivery]
      x-oapi-codegen-extra-tags: { validate: enum }

    DocumentCode:
      type: string
      enum: [KTP, KK, KIA, OTHER]
      x-oapi-codegen-extra-tags: { validate: enum }

    FieldType:
      type: string
      enum: [text, date, number, select]
      x-oapi-codegen-extra-tags: { validate: enum }

    State:
      type: string
      enum:
        - Draft
        - Submitted
        - Returned
        - Resubmitted
        - Approved
        - AwaitingPayment
        - Paid
        - Printed
        - ReadyForPickup
        - Dispatched
        - Collected
        - Delivered
        - Rejected
        - Cancelled

    Action:
      type: string
      description: An operation on an application, named after its route.
      enum:
        - edit
        - delete
        - submit
        - resubmit
        - cancel
        - pay
        - fulfilment
        - approve
        - return
        - reject
        - printed
        - dispatch
        - tracking
        - deliver
        - collect

    SignInMethod:
      type: string
      enum: [email, phone]

    AttachmentStatus:
      type: string
      enum: [uploading, uploaded, failed]

    PaymentStatus:
      type: string
      enum: [pending, paid, failed, expired, refund_due, refunded]

    PaymentFailureReason:
      type: string
      enum: [cancelled, declined, not_created]

    QueueSegment:
      type: string
      description:
        review is Submitted and Resubmitted; production is AwaitingPayment and Paid; delivery
        is Printed and Dispatched.
      enum: [review, production, delivery]

    ReportPeriod:
      type: string
      description: The last 7 days, 30 days or 12 months.
      enum: [week, month, year]

    ErrorCode:
      type: string
      enum:
        - bad_request
        - validation_failed
        - unauthorized
        - forbidden
        - not_found
        - method_not_allowed
        - body_too_large
        - rate_limited
        - https_required
        - internal_error
        - service_unavailable
        - invalid_code
        - too_many_attempts
        - resend_cooldown
        - sign_in_method_unavailable
        - code_delivery_failed
        - account_deactivated
        - profile_required
        - address_limit_reached
        - account_deletion_blocked
        - identifier_in_use
        - last_administrator
        - revision_conflict
        - draft_limit_reached
        - open_application_exists
        - document_type_inactive
        - illegal_transition
        - version_conflict
        - application_not_editable
        - fulfilment_required
        - pickup_code_unknown
        - pickup_code_used
        - file_too_large
        - unsupported_file_type
        - storage_limit_reached
        - signed_url_invalid
        - signed_url_expired
        - upload_completed
        - payments_unavailable
        - gateway_unavailable
        - refund_not_due

    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_long
        - too_small
        - too_large
        - too_many
        - not_16_digits
        - future_date
        - unknown_option
        - not_returned
        - not_replaced
        - protected
        - duplicate

    Problem:
      type: object
      description: An RFC 9457 problem document.
      required: [title, status, code, detail, requestId]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail:
          type: string
          description: Technical English, not for display.
        requestId: { type: string }
        fields:
          type: object
          additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
          description:
            On 422. A key is a dotted path in the request body (`formFields.0.label.id`) or, on
            submit and resubmit, an item (`field:childName`, `attachment:familyCard`).
        params:
          type: object
          additionalProperties: { type: string }
          description:
            Values for the message, such as `limit`, `applicationId`, `state`, `collectedAt` and
            `officerName`.

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    LocalizedText:
      type: object
      description: Administrator-entered text by language code.
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/Text' }
        en: { $ref: '#/components/schemas/OptionalText' }

    OpeningHours:
      type: object
      required: [weekday, opens, closes]
      properties:
        weekday:
          type: integer
          description: ISO weekday; Monday is 1.
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=7' }
        opens: { $ref: '#/components/schemas/ClockTime' }
        closes: { $ref: '#/components/schemas/ClockTime' }

    Holiday:
      type: object
      required: [date, name]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        name: { $ref: '#/components/schemas/Text' }

    OfficeInput:
      type: object
      required: [name, regency, address, timeZone, hours, holidays]
      properties:
        name: { $ref: '#/components/schemas/LocalizedText' }
        regency: { $ref: '#/components/schemas/LocalizedText' }
        address: { $ref: '#/components/schemas/Text' }
        phone: { $ref: '#/components/schemas/OptionalText' }
        email: { $ref: '#/components/schemas/OptionalText' }
        timeZone:
          type: string
          description: Asia/Jakarta, Asia/Makassar or Asia/Jayapura.
          x-oapi-codegen-extra-tags:
            { validate: oneof=Asia/Jakarta Asia/Makassar Asia/Jayapura }
        hours:
          type: array
          items: { $ref: '#/components/schemas/OpeningHours' }
          x-oapi-codegen-extra-tags:
            { validate: 'min=1,max=7,unique=Weekday,dive' }
        holidays:
          type: array
          items: { $ref: '#/components/schemas/Holiday' }
          x-oapi-codegen-extra-tags: { validate: 'max=200,unique=Date,dive' }
        expectedRevision:
          type: integer
          description: The revision that was edited. Only the first save may omit it.
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: 'min=0,max=2147483647' }

    Office:
      type: object
      required:
        - name
        - regency
        - address
        - timeZone
        - utcOffsetMinutes
        - hours
        - holidays
        - signInMethods
        - paymentsEnabled
        - privacyNoticeVersion
        - revision
      properties:
        name: { $ref: '#/components/schemas/LocalizedText' }
        regency: { $ref: '#/components/schemas/LocalizedText' }
        address:
          type: string
          description: Empty until an administrator saves the office.
        phone: { type: string }
        email: { type: string }
        timeZone: { type: string }
        utcOffsetMinutes: { type: integer }
        hours:
          type: array
          items: { $ref: '#/components/schemas/OpeningHours' }
        holidays:
          type: array
          items: { $ref: '#/components/schemas/Holiday' }
        signInMethods:
          type: array
          items: { $ref: '#/components/schemas/SignInMethod' }
        paymentsEnabled: { type: boolean }
        privacyNoticeVersion: { type: string }
        revision:
          type: integer
          description: The number of times that the office was saved.

    OfficeStatus:
      type: object
      required: [office, staffCount, villageCount, refundDueCount]
      properties:
        office: { $ref: '#/components/schemas/Office' }
        staffCount:
          type: integer
          description: Officers and administrators, deactivated ones included.
        villageCount: { type: integer }
        refundDueCount: { type: integer }

    Village:
      type: object
      required: [code, name, postalCode]
      properties:
        code: { type: string }
        name: { type: string }
        postalCode: { type: string }

    District:
      type: object
      required: [code, name, villages]
      properties:
        code: { type: string }
        name: { type: string }
        villages:
          type: array
          items: { $ref: '#/components/schemas/Village' }

    DistrictList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/District' }

    CodeRequest:
      type: object
      required: [identifier]
      properties:
        identifier: { $ref: '#/components/schemas/Text' }
        language:
          allOf:
            - { $ref: '#/components/schemas/Language' }
          description: Language of the message; Indonesian by default.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,enum' }

    CodeDelivery:
      type: object
      required: [resendAfterSeconds, expiresInSeconds]
      properties:
        resendAfterSeconds: { type: integer }
        expiresInSeconds: { type: integer }

    CodeVerification:
      type: object
      required: [identifier, code]
      properties:
        identifier: { $ref: '#/components/schemas/Text' }
        code: { $ref: '#/components/schemas/Text' }
        language:
          allOf:
            - { $ref: '#/components/schemas/Language' }
          description: Stored as the language of notifications and receipts.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,enum' }

    TokenPair:
      type: object
      required: [uid, accessToken, expiresInSeconds, refreshToken]
      properties:
        uid: { type: string, format: uuid }
        accessToken: { type: string }
        expiresInSeconds:
          type: integer
          description: The lifetime of `accessToken`.
        refreshToken: { type: string }

    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,max=2000' }

    StartupData:
      type: object
      description: A resident gets `home`. Staff get `queue`, the first page of the review segment.
      required: [changeCursor, profile, office, documentTypes]
      properties:
        changeCursor:
          type: string
          description: An opaque position in the stream of `/application-updates`. The response includes every earlier change.
        profile: { $ref: '#/components/schemas/UserProfile' }
        office: { $ref: '#/components/schemas/Office' }
        documentTypes: { $ref: '#/components/schemas/DocumentTypeList' }
        home: { $ref: '#/components/schemas/HomeData' }
        queue: { $ref: '#/components/schemas/QueuePage' }

    HomeData:
      type: object
      description: '`applications` and `notifications` are first pages. The limit of `applications` is 100.'
      required: [applications, applicationDetails, notifications]
      properties:
        applications: { $ref: '#/components/schemas/ApplicationPage' }
        applicationDetails:
          type: array
          description: The newest drafts and open applications.
          maxItems: 5
          items: { $ref: '#/components/schemas/Application' }
        notifications: { $ref: '#/components/schemas/NotificationPage' }

    UserProfile:
      type: object
      required:
        [uid, role, identifier, language, profileComplete, fullName, createdAt]
      properties:
        uid: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        identifier: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        profileComplete:
          type: boolean
          description: False for a resident who has not saved a profile.
        fullName: { type: string }
        nik: { type: string }
        kkNumber: { type: string }
        birthDate: { type: string }
        village: { type: string }
        district: { type: string }
        addressLine: { type: string }
        phone: { type: string }
        createdAt: { type: string, format: date-time }

    ProfileInput:
      type: object
      description: village and district are names from /regions.
      required:
        - fullName
        - nik
        - kkNumber
        - birthDate
        - village
        - district
        - addressLine
        - phone
      properties:
        fullName: { $ref: '#/components/schemas/Text' }
        nik: { $ref: '#/components/schemas/RegistryNumber' }
        kkNumber: { $ref: '#/components/schemas/RegistryNumber' }
        birthDate: { $ref: '#/components/schemas/CalendarDate' }
        village: { $ref: '#/components/schemas/Text' }
        district: { $ref: '#/components/schemas/Text' }
        addressLine: { $ref: '#/components/schemas/Text' }
        phone: { $ref: '#/components/schemas/Text' }
        deliveryAddress:
          allOf:
            - { $ref: '#/components/schemas/AddressInput' }
          description: Saved as the first address; ignored when the resident already has one.

    LanguageInput:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }

    AddressInput:
      type: object
      required: [label, recipient, line, village, district, postalCode]
      properties:
        label: { $ref: '#/components/schemas/Text' }
        recipient: { $ref: '#/components/schemas/Text' }
        line: { $ref: '#/components/schemas/Text' }
        village: { $ref: '#/components/schemas/Text' }
        district: { $ref: '#/components/schemas/Text' }
        postalCode:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,len=5,number' }

    Address:
      type: object
      required:
        - id
        - uid
        - label
        - recipient
        - line
        - village
        - district
        - postalCode
      properties:
        id: { type: string, format: uuid }
        uid: { type: string, format: uuid }
        label: { type: string }
        recipient: { type: string }
        line: { type: string }
        village: { type: string }
        district: { type: string }
        postalCode: { type: string }

    AddressList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Address' }

    AccessLogEntry:
      type: object
      required:
        [id, applicationId, reference, typeCode, typeName, officerName, at]
      properties:
        id: { type: string }
        applicationId: { type: string, format: uuid }
        reference: { type: string }
        typeCode: { $ref: '#/components/schemas/DocumentCode' }
        typeName: { $ref: '#/components/schemas/LocalizedText' }
        officerName: { type: string }
        attachmentLabel:
          allOf:
            - { $ref: '#/components/schemas/LocalizedText' }
          description: Present when an attachment was read.
        at: { type: string, format: date-time }

    AccessLogPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AccessLogEntry' }
        nextCursor:
          type: string
          description: Absent on the last page.

    DeletionBlocker:
      type: object
      required: [applicationId, reference, typeCode, typeName, state]
      properties:
        applicationId: { type: string, format: uuid }
        reference: { type: string }
        typeCode: { $ref: '#/components/schemas/DocumentCode' }
        typeName: { $ref: '#/components/schemas/LocalizedText' }
        state: { $ref: '#/components/schemas/State' }
        paymentStatus:
          allOf:
            - { $ref: '#/components/schemas/PaymentStatus' }
          description: Present when a pending or refund_due Payment blocks deletion.

    DeletionBlockerList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DeletionBlocker' }

    FieldOption:
      type: object
      required: [value, label]
      properties:
        value:
          type: string
          description: Generated by the server when empty.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,alphanum,max=64' }
        label: { $ref: '#/components/schemas/LocalizedText' }

    FieldDef:
      type: object
      required: [key, label, type, required, options, reasons]
      properties:
        key:
          type: string
          description: Generated by the server when empty.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,alphanum,max=64' }
        label: { $ref: '#/components/schemas/LocalizedText' }
        type: { $ref: '#/components/schemas/FieldType' }
        required: { type: boolean }
        allowsFutureDate:
          type: boolean
          description: Unless it is true, submit refuses a date after today with future_date.
          x-go-type-skip-optional-pointer: true
        options:
          type: array
          items: { $ref: '#/components/schemas/FieldOption' }
          x-oapi-codegen-extra-tags: { validate: 'max=50,dive' }
        reasons:
          type: array
          items: { $ref: '#/components/schemas/Reason' }
          description: Empty means every reason.
          x-oapi-codegen-extra-tags: { validate: 'max=4,unique,dive,enum' }
        protected:
          type: boolean
          description:
            Set by the server on the amendment fields, on a KTP's maritalStatus and on a KIA's child
            fields. They cannot be removed; their type, required, reasons and allowsFutureDate cannot
            change; and maritalStatus keeps its four option values.

    AttachmentDef:
      type: object
      required: [kind, label, reasons]
      properties:
        kind:
          type: string
          description: Generated by the server when empty.
          x-oapi-codegen-extra-tags: { validate: 'omitempty,alphanum,max=64' }
        label: { $ref: '#/components/schemas/LocalizedText' }
        hint: { $ref: '#/components/schemas/LocalizedText' }
        reasons:
          type: array
          items: { $ref: '#/components/schemas/Reason' }
          description: Empty means every reason.
          x-oapi-codegen-extra-tags: { validate: 'max=4,unique,dive,enum' }

    DocumentTypeInput:
      type: object
      description: On creation the server appends the protected fields that formFields lacks.
      required:
        - code
        - name
        - fee
        - serviceDays
        - requiredAttachments
        - optionalAttachments
        - formFields
        - active
      properties:
        code: { $ref: '#/components/schemas/DocumentCode' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        instructions: { $ref: '#/components/schemas/LocalizedText' }
        fee: { $ref: '#/components/schemas/Rupiah' }
        serviceDays:
          type: integer
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=30' }
        requiredAttachments:
          type: array
          items: { $ref: '#/components/schemas/AttachmentDef' }
          x-oapi-codegen-extra-tags: { validate: 'max=10,dive' }
        optionalAttachments:
          type: array
          items: { $ref: '#/components/schemas/AttachmentDef' }
          x-oapi-codegen-extra-tags: { validate: 'max=10,dive' }
        formFields:
          type: array
          items: { $ref: '#/components/schemas/FieldDef' }
          x-oapi-codegen-extra-tags: { validate: 'max=30,dive' }
        active: { type: boolean }
        expectedRevision:
          type: integer
          description: The revision that was edited. An update needs it, and creation ignores it.
          x-go-type-skip-optional-pointer: true

    DocumentType:
      type: object
      required:
        - id
        - revision
        - code
        - name
        - fee
        - serviceDays
        - requiredAttachments
        - optionalAttachments
        - formFields
        - active
      properties:
        id: { type: string, format: uuid }
        revision: { type: integer }
        code: { $ref: '#/components/schemas/DocumentCode' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        instructions: { $ref: '#/components/schemas/LocalizedText' }
        fee: { type: integer }
        serviceDays: { type: integer }
        requiredAttachments:
          type: array
          items: { $ref: '#/components/schemas/AttachmentDef' }
        optionalAttachments:
          type: array
          items: { $ref: '#/components/schemas/AttachmentDef' }
        formFields:
          type: array
          items: { $ref: '#/components/schemas/FieldDef' }
        active: { type: boolean }

    DocumentTypeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DocumentType' }

    Applicant:
      type: object
      description: A resident's profile fields.
      required:
        - fullName
        - nik
        - kkNumber
        - birthDate
        - village
        - district
        - addressLine
        - phone
      properties:
        fullName: { type: string }
        nik: { type: string }
        kkNumber: { type: string }
        birthDate: { type: string }
        village: { type: string }
        district: { type: string }
        addressLine: { type: string }
        phone: { type: string }

    AutoCheck:
      type: object
      required: [nikFormat, duplicateOpen, ageOk]
      properties:
        nikFormat:
          type: boolean
          description: True when the NIK encodes the birth date.
        duplicateOpen:
          type: boolean
          description: True when another account has an open application of this type with this NIK.
        ageOk: { type: boolean }
        duplicateReference: { type: string }

    Attachment:
      type: object
      required: [id, applicationId, kind, mime, sizeBytes, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        applicationId: { type: string, format: uuid }
        kind: { type: string }
        mime: { type: string }
        sizeBytes: { type: integer }
        status: { $ref: '#/components/schemas/AttachmentStatus' }
        createdAt: { type: string, format: date-time }
        uploadedAt: { type: string, format: date-time }

    StageEvent:
      type: object
      required: [id, applicationId, fromState, toState, note, at]
      properties:
        id: { type: string }
        applicationId: { type: string, format: uuid }
        fromState: { $ref: '#/components/schemas/State' }
        toState: { $ref: '#/components/schemas/State' }
        actorUid:
          type: string
          format: uuid
          description: Absent when the server made the transition.
        actorName:
          type: string
          description: Staff only.
        note: { type: string }
        at: { type: string, format: date-time }

    Payment:
      type: object
      required:
        - id
        - applicationId
        - amount
        - currency
        - providerRef
        - status
        - createdAt
        - expiresAt
      properties:
        id: { type: string, format: uuid }
        applicationId: { type: string, format: uuid }
        amount: { type: integer }
        currency: { type: string }
        providerRef: { type: string }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        failureReason: { $ref: '#/components/schemas/PaymentFailureReason' }
        checkoutUrl:
          type: string
          description: Owner only, while pending. Absolute, or relative to the API URL.
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        paidAt: { type: string, format: date-time }
        refundedAt: { type: string, format: date-time }
        refundNote: { type: string }

    ItemChange:
      type: object
      description: An item that the latest resubmission changed.
      required: [item]
      properties:
        item: { type: string }
        previousValue:
          type: string
          description: Absent for an attachment.

    Lease:
      type: object
      required: [officerUid, officerName, expiresAt]
      properties:
        officerUid: { type: string, format: uuid }
        officerName: { type: string }
        expiresAt: { type: string, format: date-time }

    Consent:
      type: object
      required: [noticeVersion, acceptedAt]
      properties:
        noticeVersion: { type: string }
        acceptedAt: { type: string, format: date-time }

    Application:
      type: object
      required:
        - id
        - uid
        - typeId
        - documentType
        - reason
        - formData
        - state
        - version
        - fee
        - returnedItems
        - allowedActions
        - createdAt
        - updatedAt
        - attachments
        - events
        - payments
      properties:
        id: { type: string, format: uuid }
        uid: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        documentType:
          allOf:
            - { $ref: '#/components/schemas/DocumentType' }
          description: The current definition for a draft, otherwise the snapshot taken at submit.
          x-go-type: json.RawMessage
        reference: { type: string }
        reason: { $ref: '#/components/schemas/Reason' }
        formData: { $ref: '#/components/schemas/FormData' }
        state: { $ref: '#/components/schemas/State' }
        version: { type: integer }
        applicant:
          allOf:
            - { $ref: '#/components/schemas/Applicant' }
          description: The snapshot taken at submit.
        autoCheck:
          allOf:
            - { $ref: '#/components/schemas/AutoCheck' }
          description: Staff only.
        fee:
          type: integer
          description: The type's fee until approval freezes it.
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        addressId: { type: string, format: uuid }
        deliveryAddress: { $ref: '#/components/schemas/AddressInput' }
        pickupCode:
          type: string
          description: Owner only, in ReadyForPickup. The QR code holds `LONTAR:PICKUP:<pickupCode>`.
        collectedBy: { type: string }
        courier: { type: string }
        trackingNo: { type: string }
        returnedItems:
          type: array
          items: { type: string }
          description: '`attachment:<kind>`, `field:<key>` or `profile:<key>`. Empty except in Returned and Resubmitted.'
        changes:
          type: array
          items: { $ref: '#/components/schemas/ItemChange' }
          description: Staff only, in Resubmitted.
        lease:
          allOf:
            - { $ref: '#/components/schemas/Lease' }
          description: Staff only.
        rejectReason: { type: string }
        consent: { $ref: '#/components/schemas/Consent' }
        dueAt:
          type: string
          format: date-time
          description: Absent while the office waits for the resident, and once the document is ready.
        aheadCount:
          type: integer
          description: Applications ahead in the review queue; Submitted and Resubmitted only.
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/Action' }
          description: What the caller may do now.
        createdAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        attachments:
          type: array
          items: { $ref: '#/components/schemas/Attachment' }
          description: At most one per kind is uploaded.
        events:
          type: array
          items: { $ref: '#/components/schemas/StageEvent' }
          description: Oldest first.
        payments:
          type: array
          items: { $ref: '#/components/schemas/Payment' }
          description: Oldest first.

    ApplicationSummary:
      type: object
      required:
        - id
        - typeId
        - typeCode
        - typeName
        - reason
        - state
        - version
        - fee
        - allowedActions
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        typeCode: { $ref: '#/components/schemas/DocumentCode' }
        typeName: { $ref: '#/components/schemas/LocalizedText' }
        reference: { type: string }
        childName:
          type: string
          description: The form value of that key, when the type has it.
        reason: { $ref: '#/components/schemas/Reason' }
        state: { $ref: '#/components/schemas/State' }
        version: { type: integer }
        fee: { type: integer }
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        dueAt:
          type: string
          format: date-time
          description: Absent while the office waits for the resident, and once the document is ready.
        aheadCount:
          type: integer
          description: Applications ahead in the review queue; Submitted and Resubmitted only.
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/Action' }
          description: What the caller may do now.
        createdAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    ApplicationPage:
      type: object
      required: [items, stateCounts]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ApplicationSummary' }
        nextCursor:
          type: string
          description: Absent on the last page.
        stateCounts:
          type: object
          additionalProperties: { type: integer }
          description: The resident's applications by state, whatever the filter. A state with none is absent.

    DraftInput:
      type: object
      required: [id, typeId, reason, formData]
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        typeId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }
        reason: { $ref: '#/components/schemas/Reason' }
        formData: { $ref: '#/components/schemas/FormData' }
        updatedAt: { type: string, format: date-time }

    DraftPatch:
      type: object
      description: formData replaces the stored map. In Returned only flagged fields may differ from it.
      required: [updatedAt]
      properties:
        updatedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: { validate: required }
        reason:
          allOf:
            - { $ref: '#/components/schemas/Reason' }
          x-oapi-codegen-extra-tags: { validate: 'omitempty,enum' }
        formData: { $ref: '#/components/schemas/FormData' }

    SubmitInput:
      type: object
      required: [consentAccepted]
      properties:
        consentAccepted:
          type: boolean
          x-oapi-codegen-extra-tags: { validate: required }

    FulfilmentInput:
      type: object
      required: [fulfilment]
      properties:
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        addressId: { type: string, format: uuid }

    ApproveInput:
      type: object
      required: [expectedVersion]
      properties:
        expectedVersion:
          type: integer
          x-oapi-codegen-extra-tags: { validate: required }
        fee:
          type: integer
          description: Whole rupiah; the type's fee when absent.
          x-oapi-codegen-extra-tags:
            { validate: 'omitempty,min=0,max=100000000' }
        note: { $ref: '#/components/schemas/OptionalNote' }

    ReturnInput:
      type: object
      required: [expectedVersion, returnedItems, note]
      properties:
        expectedVersion:
          type: integer
          x-oapi-codegen-extra-tags: { validate: required }
        returnedItems:
          type: array
          items: { type: string }
          description:
            With profile:district the server also returns profile:village, because a village belongs
            to one district.
          x-oapi-codegen-extra-tags:
            { validate: 'min=1,max=50,unique,dive,max=80' }
        note: { $ref: '#/components/schemas/Note' }

    RejectInput:
      type: object
      required: [expectedVersion, rejectReason]
      properties:
        expectedVersion:
          type: integer
          x-oapi-codegen-extra-tags: { validate: required }
        rejectReason: { $ref: '#/components/schemas/Note' }

    TrackingInput:
      type: object
      required: [courier, trackingNo]
      properties:
        courier: { $ref: '#/components/schemas/Text' }
        trackingNo: { $ref: '#/components/schemas/Text' }

    CollectInput:
      type: object
      required: [pickupCode]
      properties:
        pickupCode: { $ref: '#/components/schemas/Text' }
        collectedBy: { $ref: '#/components/schemas/OptionalText' }

    PickupCodeInput:
      type: object
      required: [pickupCode]
      properties:
        pickupCode: { $ref: '#/components/schemas/Text' }

    AttachmentInput:
      type: object
      required: [kind, mime, sizeBytes]
      properties:
        kind: { $ref: '#/components/schemas/Text' }
        mime: { $ref: '#/components/schemas/Text' }
        sizeBytes:
          type: integer
          x-oapi-codegen-extra-tags: { validate: min=1 }

    AttachmentUpload:
      type: object
      required: [id, uploadUrl, expiresAt]
      properties:
        id: { type: string, format: uuid }
        uploadUrl:
          type: string
          description: Relative to the API URL.
        expiresAt: { type: string, format: date-time }

    SignedUrl:
      type: object
      required: [url, expiresAt]
      properties:
        url:
          type: string
          description: Relative to the API URL.
        expiresAt: { type: string, format: date-time }

    QueueItem:
      type: object
      required:
        - id
        - typeId
        - typeCode
        - typeName
        - reference
        - applicantName
        - reason
        - state
        - version
        - autoCheck
        - fee
        - overdue
        - allowedActions
        - submittedAt
      properties:
        id: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        typeCode: { $ref: '#/components/schemas/DocumentCode' }
        typeName: { $ref: '#/components/schemas/LocalizedText' }
        reference: { type: string }
        applicantName: { type: string }
        reason: { $ref: '#/components/schemas/Reason' }
        state: { $ref: '#/components/schemas/State' }
        version: { type: integer }
        autoCheck: { $ref: '#/components/schemas/AutoCheck' }
        fee: { type: integer }
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        courier: { type: string }
        lease: { $ref: '#/components/schemas/Lease' }
        dueAt: { type: string, format: date-time }
        overdue: { type: boolean }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/Action' }
        submittedAt: { type: string, format: date-time }

    QueueCounts:
      type: object
      description: Counts over the whole office, whatever the filter.
      required: [review, overdue, production, readyToPrint, delivery]
      properties:
        review: { type: integer }
        overdue:
          type: integer
          description: Overdue applications in the review segment.
        production: { type: integer }
        readyToPrint: { type: integer }
        delivery: { type: integer }

    QueuePage:
      type: object
      required: [items, counts]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QueueItem' }
        nextCursor:
          type: string
          description: Absent on the last page.
        counts: { $ref: '#/components/schemas/QueueCounts' }

    SearchPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QueueItem' }
        nextCursor:
          type: string
          description: Absent on the last page.

    SearchInput:
      type: object
      required: [term]
      properties:
        term:
          type: string
          description: A reference, an exact NIK or part of a name.
          x-oapi-codegen-extra-tags: { validate: 'notblank,min=3,max=100' }
        cursor: { $ref: '#/components/schemas/OptionalText' }

    NextReviewInput:
      type: object
      properties:
        typeId: { type: string, format: uuid }
        flagged: { type: boolean }
        skippedIds:
          type: array
          description: Applications to exclude. The caller's leases on them are released.
          items: { type: string, format: uuid }
          x-go-name: SkippedIDs
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: max=100 }

    Notification:
      type: object
      required:
        - id
        - applicationId
        - reference
        - typeCode
        - typeName
        - state
        - fee
        - note
        - read
        - at
      properties:
        id:
          type: string
          description: The ID of the StageEvent.
        applicationId: { type: string, format: uuid }
        reference: { type: string }
        typeCode: { $ref: '#/components/schemas/DocumentCode' }
        typeName: { $ref: '#/components/schemas/LocalizedText' }
        state: { $ref: '#/components/schemas/State' }
        fee: { type: integer }
        note: { type: string }
        read: { type: boolean }
        at: { type: string, format: date-time }

    NotificationPage:
      type: object
      required: [items, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor:
          type: string
          description: Absent on the last page.
        unreadCount: { type: integer }

    NotificationReadInput:
      type: object
      required: [lastId]
      properties:
        lastId:
          type: string
          description: This notification and every older one become read.
          x-oapi-codegen-extra-tags: { validate: 'required,number,max=18' }

    StaffMember:
      type: object
      required: [uid, identifier, fullName, role, active, createdAt]
      properties:
        uid: { type: string, format: uuid }
        identifier: { type: string }
        fullName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        createdAt: { type: string, format: date-time }

    StaffList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/StaffMember' }

    StaffInput:
      type: object
      required: [identifier, fullName, role]
      properties:
        identifier: { $ref: '#/components/schemas/Text' }
        fullName: { $ref: '#/components/schemas/Text' }
        role:
          allOf:
            - { $ref: '#/components/schemas/Role' }
          x-oapi-codegen-extra-tags: { validate: oneof=officer admin }

    StaffPatch:
      type: object
      properties:
        active: { type: boolean }
        role:
          allOf:
            - { $ref: '#/components/schemas/Role' }
          x-oapi-codegen-extra-tags:
            { validate: 'omitempty,oneof=officer admin' }

    ReportBucket:
      type: object
      required: [startDate, receivedCount, completedCount]
      properties:
        startDate:
          type: string
          description: First day of the bucket; a bucket is a day, or a month for the year period.
        receivedCount: { type: integer }
        completedCount: { type: integer }

    StateCount:
      type: object
      required: [state, count]
      properties:
        state: { $ref: '#/components/schemas/State' }
        count: { type: integer }

    ReturnedItemCount:
      type: object
      required: [item, count]
      properties:
        item: { type: string }
        label:
          allOf:
            - { $ref: '#/components/schemas/LocalizedText' }
          description: Absent for a profile item.
        count: { type: integer }

    OfficeReport:
      type: object
      required:
        - period
        - receivedCount
        - completedCount
        - buckets
        - backlog
        - mostReturnedItems
        - paidAmount
        - paidCount
        - refundDueCount
      properties:
        period: { $ref: '#/components/schemas/ReportPeriod' }
        receivedCount: { type: integer }
        completedCount:
          type: integer
          description: Applications that became ReadyForPickup or Dispatched.
        medianDaysToReady: { type: number, format: double }
        onTimeShare:
          type: number
          format: double
          description: From 0 to 1.
        buckets:
          type: array
          items: { $ref: '#/components/schemas/ReportBucket' }
        backlog:
          type: array
          items: { $ref: '#/components/schemas/StateCount' }
        mostReturnedItems:
          type: array
          items: { $ref: '#/components/schemas/ReturnedItemCount' }
        paidAmount: { type: integer, format: int64 }
        paidCount: { type: integer }
        refundDueCount: { type: integer }

    Refund:
      type: object
      required: [payment, reference, typeCode, typeName, applicantName]
      properties:
        payment: { $ref: '#/components/schemas/Payment' }
        reference: { type: string }
        typeCode: { $ref: '#/components/schemas/DocumentCode' }
        typeName: { $ref: '#/components/schemas/LocalizedText' }
        applicantName: { type: string }

    RefundPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Refund' }
        nextCursor:
          type: string
          description: Absent on the last page.

    RefundInput:
      type: object
      required: [note]
      properties:
        note: { $ref: '#/components/schemas/Note' }
