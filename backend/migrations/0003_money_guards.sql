CREATE FUNCTION refuse_change_of_settled_costs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'settled costs cannot be changed (% on %)', TG_OP, TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE FUNCTION guard_cost_line() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM statements WHERE work_order_id = OLD.work_order_id)
    OR EXISTS (SELECT FROM statements WHERE work_order_id = NEW.work_order_id) THEN
    RAISE EXCEPTION 'settled costs cannot be changed (% on %)', TG_OP, TG_TABLE_NAME;
  END IF;
  RETURN coalesce(NEW, OLD);
END $$;
--> statement-breakpoint
CREATE TRIGGER cost_lines_locked BEFORE INSERT OR UPDATE OR DELETE ON cost_lines
  FOR EACH ROW EXECUTE FUNCTION guard_cost_line();
--> statement-breakpoint
CREATE TRIGGER cost_lines_kept BEFORE TRUNCATE ON cost_lines
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change_of_settled_costs();
--> statement-breakpoint
CREATE TRIGGER statements_frozen BEFORE UPDATE OR DELETE OR TRUNCATE ON statements
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change_of_settled_costs();
--> statement-breakpoint
CREATE TRIGGER cost_notes_frozen BEFORE UPDATE OR DELETE OR TRUNCATE ON cost_notes
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change_of_settled_costs();
