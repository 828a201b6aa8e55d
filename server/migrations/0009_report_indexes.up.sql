-- With these, the cost of the office report depends on its period and not on the size of the tables.
CREATE INDEX applications_by_ready_time ON applications (ready_at) INCLUDE (submitted_at, due_at)
    WHERE ready_at IS NOT NULL;
CREATE INDEX applications_backlog ON applications (state) WHERE is_open;
CREATE INDEX stage_events_returns ON stage_events (at) WHERE to_state = 'Returned';
CREATE INDEX payments_by_booking_time ON payments ((coalesce(paid_at, created_at)), id);
