-- name: IsPickupCodeIssued :one
SELECT EXISTS (SELECT FROM applications WHERE pickup_code = @pickup_code::text);

-- name: GetPickupCodeUsage :one
SELECT applications.id AS application_id, collections.at AS collected_at, officers.full_name AS officer_name
FROM applications
LEFT JOIN stage_events AS collections
    ON collections.application_id = applications.id AND collections.to_state = 'Collected'
LEFT JOIN users AS officers ON officers.id = collections.actor_uid
WHERE applications.pickup_code = @pickup_code::text;
