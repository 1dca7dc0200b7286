ALTER TABLE "invitations" ADD COLUMN "created_by" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "display_created_by" uuid;--> statement-breakpoint
CREATE INDEX "invoices_unpaid" ON "invoices" USING btree ("practice_id","listed_at","id","due_at") WHERE state in ('open', 'pending', 'failed');--> statement-breakpoint
CREATE INDEX "medical_records_created_by_index" ON "medical_records" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "medical_records_withdrawn_by_index" ON "medical_records" USING btree ("withdrawn_by");