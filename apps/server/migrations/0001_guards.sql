CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: fix a mistake with a new row', TG_TABLE_NAME;
END
$$;
--> statement-breakpoint
CREATE TRIGGER entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Room on each page lets a payment update these rows in place, without touching an index.
ALTER TABLE wallets SET (fillfactor = 70);
--> statement-breakpoint
ALTER TABLE lots SET (fillfactor = 70);
