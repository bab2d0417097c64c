import { builtFile } from '../paths';

/** An empty in-memory database that test servers start from, which saves each an initdb. */
export const templateFile = builtFile('../node_modules/.cache/empty-database.tar');
