/** The readers of sheets and scripture are large, and only an admin needs them. */
export const loadImporter = () => import('@obt/scripture/import');

export const CSV_TYPE = 'text/csv';
