-- Deleting an account finds the score writes whose stat lines hold its user id.
create index score_writes_by_stat_line on score_writes using gin ((change -> 'stats') jsonb_path_ops);
