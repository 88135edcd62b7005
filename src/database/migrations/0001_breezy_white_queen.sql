CREATE INDEX `entries_by_area` ON `entries` (`area`,`entry_date`,`id`);--> statement-breakpoint
CREATE INDEX `entries_by_mood` ON `entries` (`mood`,`entry_date`,`id`);--> statement-breakpoint
CREATE INDEX `entries_by_area_and_mood` ON `entries` (`area`,`mood`,`entry_date`,`id`);