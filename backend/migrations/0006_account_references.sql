CREATE INDEX "cost_lines_by_engineer" ON "cost_lines" USING btree ("engineer_id");--> statement-breakpoint
CREATE INDEX "cost_lines_by_author" ON "cost_lines" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "cost_lines_by_decider" ON "cost_lines" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "order_events_by_user" ON "order_events" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "order_events_by_assignee" ON "order_events" USING btree ("assignee_id") WHERE "order_events"."assignee_id" is not null;