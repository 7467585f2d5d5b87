/** Its message names the cause, in words for the user. */
export class BackupError extends Error {}
