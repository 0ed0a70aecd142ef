/** The format of the database and of backups. */
export const FORMAT = 3;
