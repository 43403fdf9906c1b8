CREATE TYPE "public"."equipment_status" AS ENUM('in_service', 'out_of_service', 'retired');--> statement-breakpoint
CREATE TYPE "public"."inspection_kind" AS ENUM('periodic', 'pre_use');--> statement-breakpoint
CREATE TYPE "public"."inspection_result" AS ENUM('pass', 'fail');--> statement-breakpoint
CREATE TYPE "public"."hazard_status" AS ENUM('open', 'controlled', 'closed');--> statement-breakpoint
CREATE TYPE "public"."incident_status" AS ENUM('open', 'investigating', 'closed');--> statement-breakpoint
CREATE TYPE "public"."incident_type" AS ENUM('injury', 'near_miss', 'property', 'environmental');--> statement-breakpoint
CREATE TYPE "public"."jha_status" AS ENUM('draft', 'submitted', 'reviewed');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('android', 'ios');--> statement-breakpoint
CREATE TYPE "public"."observation_kind" AS ENUM('safe', 'at_risk');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('worker', 'supervisor', 'admin');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('pending', 'done');--> statement-breakpoint
CREATE TYPE "public"."task_type" AS ENUM('jha', 'inspection', 'observation', 'checklist');--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"last_used_at" timestamp(3) with time zone,
	CONSTRAINT "passkeys_credential_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revocation_code" text,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"attempt_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"entity" text NOT NULL,
	"record_id" uuid,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist_templates" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"category" text NOT NULL,
	"items" jsonb NOT NULL,
	CONSTRAINT "checklist_templates_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"tag_code" text NOT NULL,
	"tag_key" text NOT NULL,
	"category" text NOT NULL,
	"location" text NOT NULL,
	"status" "equipment_status" NOT NULL,
	"inspection_interval_days" smallint NOT NULL,
	"last_inspected_at" timestamp(3) with time zone,
	"last_passed_at" timestamp(3) with time zone,
	"last_failed_at" timestamp(3) with time zone,
	"former_site_ids" uuid[] NOT NULL,
	CONSTRAINT "equipment_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"equipment_id" uuid NOT NULL,
	"inspector_id" uuid NOT NULL,
	"kind" "inspection_kind" NOT NULL,
	"items" jsonb NOT NULL,
	"note" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"result" "inspection_result" NOT NULL,
	"task_link" jsonb,
	CONSTRAINT "inspections_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "control_actions" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"hazard_id" uuid,
	"incident_id" uuid,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"assignee_id" uuid,
	"due_date" date,
	"done" boolean NOT NULL,
	"done_at" timestamp(3) with time zone,
	"done_by" uuid,
	CONSTRAINT "control_actions_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "control_actions_parent" CHECK (num_nonnulls("control_actions"."hazard_id", "control_actions"."incident_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "hazards" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"title" text NOT NULL,
	"likelihood" smallint NOT NULL,
	"severity" smallint NOT NULL,
	"risk_score" smallint NOT NULL,
	"equipment_id" uuid,
	"inspection_id" uuid,
	"owner_id" uuid,
	"due_date" date,
	"control_plan" text NOT NULL,
	"status" "hazard_status" NOT NULL,
	"controlled_at" timestamp(3) with time zone,
	"photo_keys" uuid[] NOT NULL,
	"history" jsonb NOT NULL,
	CONSTRAINT "hazards_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "hazards_risk_score" CHECK ("hazards"."risk_score" = "hazards"."likelihood" * "hazards"."severity")
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"type" "incident_type" NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"injury" boolean NOT NULL,
	"people_involved" text[] NOT NULL,
	"description" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"status" "incident_status" NOT NULL,
	"severe_outcomes" text[],
	"causes" text[] NOT NULL,
	"cause_summary" text NOT NULL,
	"jha_id" uuid,
	"equipment_id" uuid,
	"history" jsonb NOT NULL,
	CONSTRAINT "incidents_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "investigation_notes" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"incident_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "investigation_notes_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "jha_signatures" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"jha_id" uuid NOT NULL,
	"member_id" uuid,
	"name" text NOT NULL,
	"signed_at" timestamp(3) with time zone NOT NULL,
	"signed_in_member_id" uuid NOT NULL,
	CONSTRAINT "jha_signatures_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "jha_templates" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"author_id" uuid NOT NULL,
	"name" text NOT NULL,
	"steps" jsonb NOT NULL,
	CONSTRAINT "jha_templates_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "jhas" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"job_title" text NOT NULL,
	"date" date NOT NULL,
	"status" "jha_status" NOT NULL,
	"crew" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"ai_assessed_at" timestamp(3) with time zone,
	"review_comment" text NOT NULL,
	"reviewer_id" uuid,
	"reviewed_at" timestamp(3) with time zone,
	"task_link" jsonb,
	CONSTRAINT "jhas_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "photo_attachments" (
	"org_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"entity" text NOT NULL,
	CONSTRAINT "photo_attachments_org_id_key_record_id_entity_pk" PRIMARY KEY("org_id","key","record_id","entity")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"org_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"was_attached" boolean DEFAULT false NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "photos_org_id_key_pk" PRIMARY KEY("org_id","key")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" "device_platform" NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "devices_session_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"recipient_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target_entity" text NOT NULL,
	"target_id" uuid NOT NULL,
	"read" boolean NOT NULL,
	CONSTRAINT "notifications_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "observations" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" "observation_kind" NOT NULL,
	"category" text NOT NULL,
	"note" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"task_link" jsonb,
	CONSTRAINT "observations_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"site_ids" uuid[],
	"inviter_id" uuid NOT NULL,
	"resent_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invites_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"user_id" uuid,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"site_ids" uuid[],
	"former_site_ids" uuid[],
	"active" boolean NOT NULL,
	"successor_id" uuid,
	"access_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "members_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"name" text NOT NULL,
	"industry" text NOT NULL,
	"is_osha_enabled" boolean NOT NULL,
	"address" text NOT NULL,
	"industry_description" text NOT NULL,
	"naics_code" text NOT NULL,
	CONSTRAINT "organizations_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"headcount" integer,
	"address" text NOT NULL,
	"archived" boolean NOT NULL,
	"lat" double precision,
	"lng" double precision,
	CONSTRAINT "sites_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "injury_cases" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"incident_id" uuid,
	"site_id" uuid NOT NULL,
	"employee_name" text NOT NULL,
	"job_title" text NOT NULL,
	"injury_date" date NOT NULL,
	"location" text NOT NULL,
	"description" text NOT NULL,
	"case_type" text NOT NULL,
	"is_employee" boolean NOT NULL,
	"is_work_related" boolean NOT NULL,
	"is_new_case" boolean NOT NULL,
	"treatments" text[] NOT NULL,
	"findings" text[] NOT NULL,
	"absences" jsonb NOT NULL,
	"incident_at" timestamp(3) with time zone,
	"severe_events" jsonb NOT NULL,
	"privacy_reason" text,
	"classification" text NOT NULL,
	CONSTRAINT "injury_cases_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "site_hours" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"month" date NOT NULL,
	"hours" integer NOT NULL,
	"average_employees" integer NOT NULL,
	CONSTRAINT "site_hours_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "risk_snapshots" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"date" date NOT NULL,
	"computed_at" timestamp(3) with time zone NOT NULL,
	"score" smallint NOT NULL,
	"score_inputs" jsonb NOT NULL,
	"headcount" integer,
	"predicted_at" timestamp(3) with time zone,
	"probability" double precision,
	"typical_probability" double precision,
	"factors" jsonb NOT NULL,
	CONSTRAINT "risk_snapshots_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "change_feed" (
	"org_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"version" bigint NOT NULL,
	"record" text,
	"parent_id" uuid,
	"site_id" uuid,
	"minimum_role" "role",
	"member_ids" uuid[] NOT NULL,
	"is_closed" boolean NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "change_feed_org_id_record_id_entity_pk" PRIMARY KEY("org_id","record_id","entity")
);
--> statement-breakpoint
CREATE TABLE "push_receipts" (
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "push_receipts_org_id_member_id_item_id_pk" PRIMARY KEY("org_id","member_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"stale_site_ids" uuid[] DEFAULT '{}' NOT NULL,
	"scores_expire_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "checklists" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"items" jsonb NOT NULL,
	"note" text NOT NULL,
	"task_link" jsonb,
	CONSTRAINT "checklists_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "safety_tasks" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" "task_type" NOT NULL,
	"assignee_id" uuid,
	"weekday" smallint NOT NULL,
	"equipment_id" uuid,
	"checklist_items" jsonb NOT NULL,
	"week_start" date NOT NULL,
	"due_date" date NOT NULL,
	"repeat_weekly" boolean NOT NULL,
	"recurrence_id" uuid,
	"status" "task_status" NOT NULL,
	"linked_record_id" uuid,
	"completed_at" timestamp(3) with time zone,
	"completed_by" uuid,
	CONSTRAINT "safety_tasks_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "task_recurrences" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"updated_by" uuid,
	"site_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" "task_type" NOT NULL,
	"assignee_id" uuid,
	"weekday" smallint NOT NULL,
	"equipment_id" uuid,
	"checklist_items" jsonb NOT NULL,
	"next_week_start" date NOT NULL,
	"end_week_start" date,
	CONSTRAINT "task_recurrences_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazards" ADD CONSTRAINT "hazards_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jhas" ADD CONSTRAINT "jhas_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_attachments" ADD CONSTRAINT "photo_attachments_photo_fk" FOREIGN KEY ("org_id","key") REFERENCES "public"."photos"("org_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "observations" ADD CONSTRAINT "observations_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "injury_cases" ADD CONSTRAINT "injury_cases_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_hours" ADD CONSTRAINT "site_hours_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_snapshots" ADD CONSTRAINT "risk_snapshots_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklists" ADD CONSTRAINT "checklists_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_tasks" ADD CONSTRAINT "safety_tasks_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_recurrences" ADD CONSTRAINT "task_recurrences_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_user_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "audit_entries_organization_index" ON "audit_entries" USING btree ("org_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "equipment_tag_index" ON "equipment" USING btree ("org_id","tag_key");--> statement-breakpoint
CREATE INDEX "inspections_history_index" ON "inspections" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "inspections_equipment_index" ON "inspections" USING btree ("org_id","equipment_id","created_at");--> statement-breakpoint
CREATE INDEX "control_actions_history_index" ON "control_actions" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "control_actions_due_date_index" ON "control_actions" USING btree ("org_id","due_date");--> statement-breakpoint
CREATE INDEX "control_actions_done_index" ON "control_actions" USING btree ("org_id",coalesce("done_at", 'infinity'));--> statement-breakpoint
CREATE INDEX "hazards_open_index" ON "hazards" USING btree ("org_id","site_id") WHERE "hazards"."status" = 'open';--> statement-breakpoint
CREATE INDEX "hazards_history_index" ON "hazards" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "hazards_created_index" ON "hazards" USING btree ("org_id","site_id","created_at");--> statement-breakpoint
CREATE INDEX "hazards_controlled_index" ON "hazards" USING btree ("org_id","site_id","controlled_at");--> statement-breakpoint
CREATE INDEX "incidents_history_index" ON "incidents" USING btree ("org_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "incidents_site_index" ON "incidents" USING btree ("org_id","site_id","occurred_at");--> statement-breakpoint
CREATE INDEX "jhas_date_index" ON "jhas" USING btree ("org_id","date","id");--> statement-breakpoint
CREATE INDEX "jhas_site_index" ON "jhas" USING btree ("org_id","site_id","date");--> statement-breakpoint
CREATE INDEX "observations_history_index" ON "observations" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "observations_site_index" ON "observations" USING btree ("org_id","site_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_email_index" ON "invites" USING btree ("email","org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_active_user_index" ON "members" USING btree ("user_id") WHERE "members"."active";--> statement-breakpoint
CREATE UNIQUE INDEX "members_email_index" ON "members" USING btree ("org_id","email");--> statement-breakpoint
CREATE INDEX "injury_cases_site_index" ON "injury_cases" USING btree ("org_id","site_id","injury_date");--> statement-breakpoint
CREATE INDEX "injury_cases_incident_index" ON "injury_cases" USING btree ("org_id","incident_id");--> statement-breakpoint
CREATE UNIQUE INDEX "site_hours_month_index" ON "site_hours" USING btree ("org_id","site_id","month");--> statement-breakpoint
CREATE UNIQUE INDEX "risk_snapshots_date_index" ON "risk_snapshots" USING btree ("org_id","site_id","date");--> statement-breakpoint
CREATE INDEX "change_feed_version_index" ON "change_feed" USING btree ("org_id","version");--> statement-breakpoint
CREATE INDEX "change_feed_closed_index" ON "change_feed" USING btree ("org_id","updated_at","version") WHERE "change_feed"."is_closed";--> statement-breakpoint
CREATE INDEX "change_feed_open_index" ON "change_feed" USING btree ("org_id","version") WHERE not "change_feed"."is_closed" and "change_feed"."record" is not null;--> statement-breakpoint
CREATE INDEX "change_feed_parent_index" ON "change_feed" USING btree ("org_id","parent_id") WHERE "change_feed"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "safety_tasks_due_date_index" ON "safety_tasks" USING btree ("org_id","due_date","id");--> statement-breakpoint
CREATE INDEX "safety_tasks_site_index" ON "safety_tasks" USING btree ("org_id","site_id","due_date");--> statement-breakpoint
CREATE INDEX "task_recurrences_next_week_index" ON "task_recurrences" USING btree ("next_week_start");