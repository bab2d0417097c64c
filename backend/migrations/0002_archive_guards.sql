CREATE FUNCTION refuse_archive_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The archive is read-only: % on % is refused', TG_OP, TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER records_read_only BEFORE UPDATE OR DELETE OR TRUNCATE ON records
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_archive_change();
--> statement-breakpoint
CREATE TRIGGER record_annexes_read_only BEFORE UPDATE OR DELETE OR TRUNCATE ON record_annexes
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_archive_change();
--> statement-breakpoint
CREATE TRIGGER record_files_read_only BEFORE UPDATE OR DELETE OR TRUNCATE ON record_files
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_archive_change();
--> statement-breakpoint
CREATE FUNCTION is_archived_file(key uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM record_files WHERE file_key = key);
END $$;
--> statement-breakpoint
CREATE TRIGGER archived_files_read_only BEFORE DELETE OR UPDATE OF sha256, size, mime ON media_files
  FOR EACH ROW WHEN (is_archived_file(OLD.id)) EXECUTE FUNCTION refuse_archive_change();
