CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`week_start` text NOT NULL,
	`activity_days` integer NOT NULL,
	`strength_sessions` integer NOT NULL,
	`sleep_quality` integer NOT NULL,
	`social` integer NOT NULL,
	`mood` integer NOT NULL,
	`fall` integer NOT NULL,
	`chest_pain` integer NOT NULL,
	`fainting` integer NOT NULL,
	`sudden_change` integer NOT NULL,
	`submitted_at` integer NOT NULL,
	CONSTRAINT "activity_days_range" CHECK("check_ins"."activity_days" BETWEEN 0 AND 7),
	CONSTRAINT "strength_sessions_range" CHECK("check_ins"."strength_sessions" BETWEEN 0 AND 7),
	CONSTRAINT "sleep_quality_range" CHECK("check_ins"."sleep_quality" BETWEEN 1 AND 5),
	CONSTRAINT "social_range" CHECK("check_ins"."social" BETWEEN 1 AND 5),
	CONSTRAINT "mood_range" CHECK("check_ins"."mood" BETWEEN 1 AND 5)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `check_ins_week_start_unique` ON `check_ins` (`week_start`);--> statement-breakpoint
CREATE TABLE `check_results` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`value` real NOT NULL,
	`value_right` real,
	`stages_passed` integer,
	`unable` integer NOT NULL,
	`taken_at` integer NOT NULL,
	CONSTRAINT "type_enum" CHECK("check_results"."type" IN ('chairStand', 'balance4', 'singleLeg', 'grip')),
	CONSTRAINT "value_range" CHECK("check_results"."value" BETWEEN 0 AND 90),
	CONSTRAINT "value_right_range" CHECK("check_results"."value_right" BETWEEN 0 AND 60),
	CONSTRAINT "stages_passed_range" CHECK("check_results"."stages_passed" BETWEEN 0 AND 4)
);
--> statement-breakpoint
CREATE INDEX `check_results_taken_at` ON `check_results` (`taken_at`);--> statement-breakpoint
CREATE INDEX `check_results_type` ON `check_results` (`type`);--> statement-breakpoint
CREATE TABLE `coach_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	`week_start` text NOT NULL,
	`counts_toward_quota` integer NOT NULL,
	`source_key` text,
	`next_step_key` text,
	CONSTRAINT "role_enum" CHECK("coach_messages"."role" IN ('user', 'coach'))
);
--> statement-breakpoint
CREATE INDEX `coach_messages_week_start` ON `coach_messages` (`week_start`);--> statement-breakpoint
CREATE TABLE `domain_scores` (
	`id` text PRIMARY KEY NOT NULL,
	`week_start` text NOT NULL,
	`kind` text NOT NULL,
	`domain` text NOT NULL,
	`score` integer NOT NULL,
	`reason_key` text NOT NULL,
	`computed_at` integer NOT NULL,
	CONSTRAINT "kind_enum" CHECK("domain_scores"."kind" IN ('ability', 'index')),
	CONSTRAINT "score_range" CHECK("domain_scores"."score" BETWEEN 0 AND 100)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `domain_scores_week_start_kind_domain_unique` ON `domain_scores` (`week_start`,`kind`,`domain`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`preset_key` text,
	`custom_title` text,
	`target_age` integer NOT NULL,
	`linked_domains` text NOT NULL,
	`order` integer NOT NULL,
	`created_at` integer NOT NULL,
	`archived` integer NOT NULL,
	CONSTRAINT "preset_key_enum" CHECK("goals"."preset_key" IN ('walk', 'stairs', 'travel', 'groceries', 'floor', 'grandchildren', 'independence')),
	CONSTRAINT "target_age_range" CHECK("goals"."target_age" BETWEEN 41 AND 130),
	CONSTRAINT "preset_or_custom" CHECK(("goals"."preset_key" IS NULL) <> ("goals"."custom_title" IS NULL)),
	CONSTRAINT "custom_title_length" CHECK(length("goals"."custom_title") BETWEEN 3 AND 60)
);
--> statement-breakpoint
CREATE TABLE `health_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`metric` text NOT NULL,
	`day_date` text NOT NULL,
	`value` real NOT NULL,
	`imported_at` integer NOT NULL,
	CONSTRAINT "metric_enum" CHECK("health_samples"."metric" IN ('steps', 'walkSpeed', 'sleepMin', 'restingHr', 'flights')),
	CONSTRAINT "value_positive" CHECK("health_samples"."value" > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `health_samples_day_date_metric_unique` ON `health_samples` (`day_date`,`metric`);--> statement-breakpoint
CREATE TABLE `safety_pauses` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`reported_date` text NOT NULL,
	`trigger` text NOT NULL,
	`cleared_at` integer,
	`clear_reason` text,
	CONSTRAINT "trigger_enum" CHECK("safety_pauses"."trigger" IN ('fall', 'chestPain', 'fainting', 'suddenChange')),
	CONSTRAINT "clear_reason_enum" CHECK("safety_pauses"."clear_reason" IN ('spokeToDoctor', 'feelWell', 'mistake')),
	CONSTRAINT "cleared_with_reason" CHECK(("safety_pauses"."cleared_at" IS NULL) = ("safety_pauses"."clear_reason" IS NULL))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`palette_key` text NOT NULL,
	`disclaimer_accepted_at` integer,
	`goals_confirmed` integer NOT NULL,
	`setup_completed_at` integer,
	`health_connection` text NOT NULL,
	`limitations` text,
	`safety_answered_at` integer,
	`skipped_assessment_steps` text NOT NULL,
	`assessment_completed_at` integer,
	`spoken_cues_enabled` integer NOT NULL,
	`reminder` text,
	`reminder_offer_answered` integer NOT NULL,
	`plan_weekdays` text NOT NULL,
	`trial_scenario_keys` text,
	`trial_doctor_summary` text,
	CONSTRAINT "id_range" CHECK("settings"."id" BETWEEN 1 AND 1),
	CONSTRAINT "palette_key_enum" CHECK("settings"."palette_key" IN ('sunrise', 'ocean', 'forest', 'daylight')),
	CONSTRAINT "health_connection_enum" CHECK("settings"."health_connection" IN ('disconnected', 'connected', 'denied'))
);
--> statement-breakpoint
CREATE TABLE `trajectory_cells` (
	`goal_id` text NOT NULL,
	`decade_start_age` integer NOT NULL,
	`status` text NOT NULL,
	`reason_key` text NOT NULL,
	`computed_at` integer NOT NULL,
	PRIMARY KEY(`goal_id`, `decade_start_age`),
	FOREIGN KEY (`goal_id`) REFERENCES `goals`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "status_enum" CHECK("trajectory_cells"."status" IN ('Strong', 'OnTrack', 'AtRisk'))
);
--> statement-breakpoint
CREATE TABLE `user_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`birth_year` integer NOT NULL,
	`sex` text,
	`height_cm` real,
	`weight_kg` real,
	`units` text NOT NULL,
	`disclaimer_accepted_at` integer NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "birth_year_range" CHECK("user_profiles"."birth_year" BETWEEN 1920 AND 9999),
	CONSTRAINT "sex_enum" CHECK("user_profiles"."sex" IN ('female', 'male')),
	CONSTRAINT "units_enum" CHECK("user_profiles"."units" IN ('imperial', 'metric'))
);
--> statement-breakpoint
CREATE TABLE `weekly_actions` (
	`id` text PRIMARY KEY NOT NULL,
	`week_start` text NOT NULL,
	`rank` integer NOT NULL,
	`action_key` text NOT NULL,
	`goal_id` text NOT NULL,
	`state` text NOT NULL,
	`decline_reason` text,
	`logged_weekdays` text NOT NULL,
	`is_user_selected` integer NOT NULL,
	FOREIGN KEY (`goal_id`) REFERENCES `goals`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "rank_range" CHECK("weekly_actions"."rank" BETWEEN 1 AND 3),
	CONSTRAINT "state_enum" CHECK("weekly_actions"."state" IN ('suggested', 'done', 'declined', 'paused')),
	CONSTRAINT "decline_reason_enum" CHECK("weekly_actions"."decline_reason" IN ('tooHard', 'tooEasy', 'pain', 'noTime', 'notInterested'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weekly_actions_week_start_action_key_unique` ON `weekly_actions` (`week_start`,`action_key`);