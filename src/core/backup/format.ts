export const BACKUP_FORMAT = "case-notebook-backup";
export const BACKUP_VERSION = 1;
