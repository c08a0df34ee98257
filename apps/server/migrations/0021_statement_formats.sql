-- The format of the statement that a line came from. Null for a synced line, whose source is its
-- proof_provider, and for a line whose format was not given.
alter table bank_lines add column statement_format text;
