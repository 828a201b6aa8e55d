-- The stage events in each resident's inbox: what the office or the payment gateway did.
CREATE VIEW inbox_entries AS
SELECT applications.uid, stage_events.id AS event_id
FROM applications
JOIN stage_events ON stage_events.application_id = applications.id
WHERE stage_events.actor_uid IS DISTINCT FROM applications.uid
  -- A transition that writes two events appears once, as its second event.
  AND stage_events.to_state <> 'Approved'
  AND NOT (stage_events.to_state = 'Printed' AND applications.fulfilment = 'pickup');
