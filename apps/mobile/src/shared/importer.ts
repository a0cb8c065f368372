/** The readers of sheets and scripture are large, and few people need them. */
export const loadImporter = () => import('@obt/scripture/import');

export const CSV_TYPE = 'text/csv';
