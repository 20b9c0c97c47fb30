export const DEMO_EMAIL = 'demo@keelbook.test';

/** In canonical form. Every seeded account has this code. */
export const DEMO_RECOVERY_CODE = 'DEM000DEM000DEM000DEM000';
