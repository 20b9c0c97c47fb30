import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const DEVELOPMENT_DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.dev-data');

/**
 * The parent of each backend's build output. Bundles must be inside the repository to resolve
 * node_modules, and outside .dev-data because the emulator does not watch dot directories.
 */
export const BUILD_ROOT_DIRECTORY = path.join(__dirname, 'dist');
