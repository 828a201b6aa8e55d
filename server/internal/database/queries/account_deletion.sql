-- name: ListDeletionBlockers :many
-- An application with both kinds of blocking payment reports refund_due.
SELECT DISTINCT ON (applications.submitted_at, applications.id)
    applications.id, applications.reference, applications.state, revisions.type_code, revisions.type_name,
    coalesce(payments.status, '')::text AS payment_status
FROM applications
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
LEFT JOIN payments ON payments.application_id = applications.id
    AND (payments.status = 'refund_due' OR (payments.status = 'pending' AND payments.expires_at > @now))
WHERE applications.uid = @uid AND (applications.is_open OR payments.id IS NOT NULL)
ORDER BY applications.submitted_at, applications.id, payments.status = 'pending';

-- name: LockApplicationsOfUser :exec
SELECT id FROM applications WHERE uid = $1 FOR NO KEY UPDATE;

-- name: EraseUser :exec
UPDATE users
SET identifier = NULL, profile_ciphertext = NULL, active = false, deleted_at = @deleted_at::timestamptz
WHERE id = @id;

-- name: DeleteAddressesOfUser :exec
DELETE FROM addresses WHERE uid = $1;

-- name: DetachAttachmentsOfUser :exec
UPDATE attachments SET application_id = NULL
WHERE application_id IN (SELECT id FROM applications WHERE uid = $1);

-- name: DeleteDraftsOfUser :exec
DELETE FROM applications WHERE uid = $1 AND state = 'Draft';

-- name: EraseApplicationsOfUser :exec
UPDATE applications SET
    form_ciphertext = NULL,
    applicant_ciphertext = NULL,
    address_ciphertext = NULL,
    previous_values_ciphertext = NULL,
    nik_index = NULL,
    address_id = NULL,
    courier = NULL,
    tracking_no = NULL,
    collected_by = NULL,
    reject_reason = NULL,
    duplicate_reference = NULL
WHERE uid = $1;

-- name: DeleteApplicantNamesOfUser :exec
DELETE FROM applicant_names WHERE application_id IN (SELECT id FROM applications WHERE uid = $1);

-- name: EraseStageEventNotesOfUser :exec
UPDATE stage_events SET note = ''
WHERE application_id IN (SELECT id FROM applications WHERE uid = $1);

-- name: ErasePaymentDetailsOfUser :exec
UPDATE payments SET refund_note = NULL, checkout_url = NULL
WHERE application_id IN (SELECT id FROM applications WHERE uid = $1);
