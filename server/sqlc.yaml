version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go:
        package: database
        out: internal/database
        sql_package: pgx/v5
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        # Rows that a query aggregates with json_agg decode into the table models.
        emit_json_tags: true
        initialisms: [id, uid, url, nik]
        rename: { application_ids: ApplicationIDs, skipped_ids: SkippedIDs }
        overrides:
          - db_type: uuid
            go_type: github.com/google/uuid.UUID
          - db_type: uuid
            nullable: true
            go_type:
              { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: time.Time
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: pg_catalog.int4
            go_type: int
          - { column: users.role, go_type: lontar/server/api.Role }
          - { column: users.language, go_type: lontar/server/api.Language }
          - { column: office.details, go_type: lontar/server/api.OfficeInput }
          - {
              column: document_type_revisions.definition,
              go_type: lontar/server/api.DocumentType,
            }
          - column: document_type_revisions.type_code
            go_type: lontar/server/api.DocumentCode
          - column: document_type_revisions.type_name
            go_type: lontar/server/api.LocalizedText
          - { column: applications.state, go_type: lontar/server/api.State }
          - { column: applications.reason, go_type: lontar/server/api.Reason }
          - column: applications.fulfilment
            go_type:
              { import: lontar/server/api, type: Fulfilment, pointer: true }
          - {
              column: stage_events.from_state,
              go_type: lontar/server/api.State,
            }
          - { column: stage_events.to_state, go_type: lontar/server/api.State }
          - {
              column: attachments.status,
              go_type: lontar/server/api.AttachmentStatus,
            }
          - {
              column: payments.status,
              go_type: lontar/server/api.PaymentStatus,
            }
          - column: payments.failure_reason
            go_type:
              {
                import: lontar/server/api,
                type: PaymentFailureReason,
                pointer: true,
              }
