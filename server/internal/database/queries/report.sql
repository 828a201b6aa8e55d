-- name: CountApplicationsByBucket :many
SELECT
    (SELECT count(*) FROM applications
     WHERE submitted_at >= buckets.starts_at AND submitted_at < buckets.ends_at)::integer AS received_count,
    (SELECT count(*) FROM applications
     WHERE ready_at >= buckets.starts_at AND ready_at < buckets.ends_at)::integer AS completed_count
FROM (
    SELECT unnest(@start_times::timestamptz[]) AS starts_at, unnest(@end_times::timestamptz[]) AS ends_at
) AS buckets
ORDER BY buckets.starts_at;

-- name: GetServiceTimes :one
-- Returns no row when no application became ready in the period.
SELECT
    (percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', ready_at - submitted_at)) / 86400)::float8
        AS median_days_to_ready,
    avg((ready_at <= due_at)::integer)::float8 AS on_time_share
FROM applications
WHERE ready_at >= @starts_at::timestamptz AND ready_at < @ends_at::timestamptz
HAVING count(*) > 0;

-- name: CountOpenApplicationsByState :many
SELECT state, count(*)::integer AS application_count FROM applications WHERE is_open GROUP BY state;

-- name: ListMostReturnedItems :many
-- definition is the revision of the item's latest return, so it has the item even after an edit.
WITH counts AS (
    SELECT returns.item, count(*) AS return_count, max(returns.id) AS latest_event_id
    FROM (
        SELECT id, unnest(returned_items) AS item FROM stage_events
        WHERE to_state = 'Returned' AND at >= @starts_at::timestamptz AND at < @ends_at::timestamptz
    ) AS returns
    GROUP BY returns.item
    ORDER BY return_count DESC, returns.item
    LIMIT @row_limit::integer
)
SELECT counts.item::text AS item, counts.return_count::integer AS return_count, revisions.definition
FROM counts
JOIN stage_events ON stage_events.id = counts.latest_event_id
JOIN applications ON applications.id = stage_events.application_id
JOIN document_type_revisions AS revisions
    ON revisions.type_id = applications.type_id AND revisions.revision = applications.type_revision
ORDER BY counts.return_count DESC, counts.item;

-- name: GetPaymentTotals :one
SELECT
    coalesce(sum(amount), 0)::bigint AS paid_amount,
    count(*)::integer AS paid_count,
    (SELECT count(*) FROM payments WHERE status = 'refund_due')::integer AS refund_due_count
FROM payments
WHERE status = 'paid'
    AND coalesce(paid_at, created_at) >= @starts_at::timestamptz
    AND coalesce(paid_at, created_at) < @ends_at::timestamptz;

-- name: GetOfficeStatus :one
SELECT
    (SELECT count(*) FROM users WHERE role <> 'resident')::integer AS staff_count,
    (SELECT count(*) FROM villages)::integer AS village_count,
    (SELECT count(*) FROM payments WHERE status = 'refund_due')::integer AS refund_due_count;
