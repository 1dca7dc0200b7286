CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"address" text,
	"desk_details" jsonb,
	"sort_name" text GENERATED ALWAYS AS (searchable("clients"."name")) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (searchable(coalesce("clients"."name", '') || ' ' || coalesce("clients"."email", '') || ' ' || coalesce(translate("clients"."phone", ' +()/.-‐‑–—', ''), ''))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"practice_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"manager" boolean NOT NULL,
	"client_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "practice_links" (
	"user_id" uuid NOT NULL,
	"practice_id" uuid NOT NULL,
	"role" text NOT NULL,
	"manager" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "practice_links_user_id_practice_id_pk" PRIMARY KEY("user_id","practice_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid,
	"display_practice_id" uuid,
	"display_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"long" boolean NOT NULL,
	"wrong_tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"address" text,
	"language" text NOT NULL,
	"push_token" text,
	"erase_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"practice_id" uuid NOT NULL,
	"year" text NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "invoice_counters_practice_id_year_pk" PRIMARY KEY("practice_id","year")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"pet_id" uuid,
	"state" text NOT NULL,
	"number" text,
	"lines" jsonb NOT NULL,
	"total_cents" integer NOT NULL,
	"heading" jsonb,
	"issued_on" date,
	"service_on" date NOT NULL,
	"due_at" date NOT NULL,
	"paid_on" date,
	"paid_with" text,
	"payment_ref" text,
	"counterpart" jsonb,
	"needs_review" boolean DEFAULT false NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_numbered_once_sent" CHECK ((state = 'draft') = (number is null))
);
--> statement-breakpoint
CREATE TABLE "payment_accounts" (
	"practice_id" uuid PRIMARY KEY NOT NULL,
	"paypal" jsonb,
	"klarna" jsonb
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"invoice_id" uuid NOT NULL,
	"practice_id" uuid NOT NULL,
	"method" text NOT NULL,
	"provider" text,
	"state" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"token_hash" text,
	"return_to" text,
	"language" text,
	"session_ref" text,
	"received_cents" integer,
	"received_currency" text,
	"payment_ref" text,
	"problem" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payment_attempts_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "appointment_moves" (
	"appointment_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"move" text NOT NULL,
	"state" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "appointment_moves_appointment_id_position_pk" PRIMARY KEY("appointment_id","position")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"slot_id" uuid,
	"start" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"state" text NOT NULL,
	"state_changed_at" timestamp (3) with time zone NOT NULL,
	"state_reason" text,
	"emergency" boolean DEFAULT false NOT NULL,
	"checked_in_at" timestamp (3) with time zone,
	"wait_location" text,
	"room" text,
	"call_count" integer DEFAULT 0 NOT NULL,
	"called_at" timestamp (3) with time zone,
	"call_seen_at" timestamp (3) with time zone,
	"call_answered_at" timestamp (3) with time zone,
	"call_mailed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "slot_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"from" text NOT NULL,
	"to" text NOT NULL,
	"duration_min" integer NOT NULL,
	"capacity" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"capacity" integer NOT NULL,
	"booked" integer DEFAULT 0 NOT NULL,
	"weekly" boolean DEFAULT false NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "slots_booked_within_capacity" CHECK ("slots"."booked" between 0 and "slots"."capacity")
);
--> statement-breakpoint
CREATE TABLE "document_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"wording_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"skipped_reasons" text[] NOT NULL,
	"sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_wordings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"template_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"fields" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"appointment_id" uuid NOT NULL,
	"wording_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"answers" jsonb,
	"signature" jsonb,
	"submitted_at" timestamp (3) with time zone,
	"signed_by" text,
	"accepted_at" timestamp (3) with time zone,
	"accepted_by" text
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid,
	"pet_id" uuid,
	"staff_only" boolean DEFAULT false NOT NULL,
	"mime" text NOT NULL,
	"size" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"body" text NOT NULL,
	"species" text[] NOT NULL,
	"search_text" text NOT NULL,
	"published_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"name" text NOT NULL,
	"species" text NOT NULL,
	"breed" text,
	"sex" text DEFAULT 'unknown' NOT NULL,
	"neutered" boolean DEFAULT false NOT NULL,
	"birth_date" date,
	"microchip" text,
	"passport_number" text,
	"photo_url" text,
	"search_text" text GENERATED ALWAYS AS (searchable(coalesce("pets"."name", '') || ' ' || coalesce(translate("pets"."microchip", ' +()/.-‐‑–—', ''), '') || ' ' || coalesce(translate("pets"."passport_number", ' +()/.-‐‑–—', ''), ''))) STORED,
	"deceased_on" date,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pet_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"repeat_days" integer,
	"state" text DEFAULT 'open' NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "practices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"language" text NOT NULL,
	"checkin_secret" text NOT NULL,
	"phone" text,
	"address" text,
	"tax_number" text,
	"bank_details" text,
	"auto_accept" boolean DEFAULT true NOT NULL,
	"cancel_hours" integer DEFAULT 24 NOT NULL,
	"booking_days" integer DEFAULT 84 NOT NULL,
	"reasons" text[] NOT NULL,
	"rooms" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "medical_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pet_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"file_id" uuid,
	"text" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_by" uuid,
	"withdrawn_at" timestamp (3) with time zone,
	CONSTRAINT "medical_records_fileId_unique" UNIQUE("file_id")
);
--> statement-breakpoint
CREATE TABLE "medications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pet_id" uuid NOT NULL,
	"name" text NOT NULL,
	"dose" text NOT NULL,
	"frequency" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "certificate_links" (
	"pet_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "certificate_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "vaccinations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"practice_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"injection_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"vaccine" text NOT NULL,
	"product" text,
	"batch" text NOT NULL,
	"given_at" date NOT NULL,
	"valid_until" date NOT NULL,
	"vet_name" text NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"voided_by" uuid,
	"voided_at" timestamp (3) with time zone,
	"void_reason" text,
	CONSTRAINT "vaccinations_given_while_valid" CHECK ("vaccinations"."given_at" <= "vaccinations"."valid_until"),
	CONSTRAINT "vaccinations_voided_with_reason" CHECK (("vaccinations"."voided_at" is null) = ("vaccinations"."void_reason" is null))
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"run_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"recurring" text,
	"position" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "outbox_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1 CYCLE),
	CONSTRAINT "outbox_recurring_unique" UNIQUE("recurring")
);
--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_links" ADD CONSTRAINT "practice_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_links" ADD CONSTRAINT "practice_links_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_display_practice_id_practices_id_fk" FOREIGN KEY ("display_practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_counters" ADD CONSTRAINT "invoice_counters_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_accounts" ADD CONSTRAINT "payment_accounts_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointment_moves" ADD CONSTRAINT "appointment_moves_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointment_moves" ADD CONSTRAINT "appointment_moves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_templates" ADD CONSTRAINT "slot_templates_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_templates" ADD CONSTRAINT "document_templates_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_templates" ADD CONSTRAINT "document_templates_wording_id_document_wordings_id_fk" FOREIGN KEY ("wording_id") REFERENCES "public"."document_wordings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_wording_id_document_wordings_id_fk" FOREIGN KEY ("wording_id") REFERENCES "public"."document_wordings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_items" ADD CONSTRAINT "plan_items_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_records" ADD CONSTRAINT "medical_records_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_records" ADD CONSTRAINT "medical_records_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_records" ADD CONSTRAINT "medical_records_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medical_records" ADD CONSTRAINT "medical_records_withdrawn_by_users_id_fk" FOREIGN KEY ("withdrawn_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificate_links" ADD CONSTRAINT "certificate_links_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vaccinations" ADD CONSTRAINT "vaccinations_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vaccinations" ADD CONSTRAINT "vaccinations_pet_id_pets_id_fk" FOREIGN KEY ("pet_id") REFERENCES "public"."pets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "clients_user_id_practice_id_index" ON "clients" USING btree ("user_id","practice_id");--> statement-breakpoint
CREATE INDEX "clients_by_name" ON "clients" USING btree ("practice_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "clients_search" ON "clients" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "invitations_practice_id_created_at_id_index" ON "invitations" USING btree ("practice_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invitations_client_id_index" ON "invitations" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "invitations_used_by_index" ON "invitations" USING btree ("used_by");--> statement-breakpoint
CREATE INDEX "practice_links_practice_id_role_index" ON "practice_links" USING btree ("practice_id","role");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_display_practice_id_index" ON "sessions" USING btree ("display_practice_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_practice_id_number_index" ON "invoices" USING btree ("practice_id","number");--> statement-breakpoint
CREATE INDEX "invoices_practice_id_listed_at_id_index" ON "invoices" USING btree ("practice_id","listed_at","id");--> statement-breakpoint
CREATE INDEX "invoices_practice_id_state_listed_at_id_index" ON "invoices" USING btree ("practice_id","state","listed_at","id");--> statement-breakpoint
CREATE INDEX "invoices_client_id_state_index" ON "invoices" USING btree ("client_id","state");--> statement-breakpoint
CREATE INDEX "invoices_to_review" ON "invoices" USING btree ("practice_id") WHERE needs_review;--> statement-breakpoint
CREATE INDEX "payment_attempts_invoice_id_created_at_index" ON "payment_attempts" USING btree ("invoice_id","created_at");--> statement-breakpoint
CREATE INDEX "payment_attempts_created_by_index" ON "payment_attempts" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_attempts_one_open" ON "payment_attempts" USING btree ("invoice_id") WHERE state = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "payment_attempts_one_settles" ON "payment_attempts" USING btree ("invoice_id") WHERE state = 'received' and problem is null;--> statement-breakpoint
CREATE INDEX "appointment_moves_user_id_index" ON "appointment_moves" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_one_place_a_pet" ON "appointments" USING btree ("slot_id","pet_id") WHERE "appointments"."state" not in ('declined', 'cancelled');--> statement-breakpoint
CREATE INDEX "appointments_practice_id_start_id_index" ON "appointments" USING btree ("practice_id","start","id");--> statement-breakpoint
CREATE INDEX "appointments_client_id_start_index" ON "appointments" USING btree ("client_id","start");--> statement-breakpoint
CREATE INDEX "appointments_pet_id_start_index" ON "appointments" USING btree ("pet_id","start");--> statement-breakpoint
CREATE INDEX "appointments_requested" ON "appointments" USING btree ("practice_id","start","id") WHERE "appointments"."state" = 'requested';--> statement-breakpoint
CREATE INDEX "appointments_present" ON "appointments" USING btree ("practice_id","checked_in_at") WHERE "appointments"."state" in ('checked_in', 'called');--> statement-breakpoint
CREATE INDEX "closures_practice_id_end_id_index" ON "closures" USING btree ("practice_id","end","id");--> statement-breakpoint
CREATE INDEX "slot_templates_practice_id_index" ON "slot_templates" USING btree ("practice_id");--> statement-breakpoint
CREATE INDEX "slots_practice_id_start_id_index" ON "slots" USING btree ("practice_id","start","id");--> statement-breakpoint
CREATE INDEX "document_templates_practice_id_position_index" ON "document_templates" USING btree ("practice_id","position");--> statement-breakpoint
CREATE INDEX "documents_appointment_id_index" ON "documents" USING btree ("appointment_id");--> statement-breakpoint
CREATE INDEX "files_pet_id_created_at_index" ON "files" USING btree ("pet_id","created_at");--> statement-breakpoint
CREATE INDEX "files_uploader_id_index" ON "files" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "articles_practice_id_published_at_id_index" ON "articles" USING btree ("practice_id","published_at","id");--> statement-breakpoint
CREATE INDEX "articles_practice_id_updated_at_id_index" ON "articles" USING btree ("practice_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "articles_search" ON "articles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "pets_client_id_index" ON "pets" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "pets_practice_id_name_id_index" ON "pets" USING btree ("practice_id","name","id");--> statement-breakpoint
CREATE INDEX "pets_search" ON "pets" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "plan_items_pet_id_state_due_at_index" ON "plan_items" USING btree ("pet_id","state","due_at");--> statement-breakpoint
CREATE INDEX "medical_records_pet_id_date_created_at_id_index" ON "medical_records" USING btree ("pet_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "medications_pet_id_index" ON "medications" USING btree ("pet_id");--> statement-breakpoint
CREATE INDEX "vaccinations_pet_id_index" ON "vaccinations" USING btree ("pet_id");--> statement-breakpoint
CREATE INDEX "vaccinations_practice_id_created_at_index" ON "vaccinations" USING btree ("practice_id","created_at");--> statement-breakpoint
CREATE INDEX "outbox_run_at_index" ON "outbox" USING btree ("run_at");