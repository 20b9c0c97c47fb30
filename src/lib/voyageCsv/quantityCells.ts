import { parseVesselQuantity } from '../seaService/vesselParticulars';

const KILOWATTS_PER_BHP = 0.746;
const TONNAGE_UNIT_PATTERN = /(?:gr?t|dwt|m?t|tons?|tonnes?)\.?$/i;
const POWER_UNIT_PATTERN = /(?:kw|b?hp)$/i;

export function parseTonnageCell(cell: string): number | null {
  return parseVesselQuantity(cell.replace(TONNAGE_UNIT_PATTERN, ''));
}

/** Returns kilowatts. A unit in `cell` overrides `columnUnit`. */
export function parsePowerCell(cell: string, columnUnit: 'kw' | 'bhp'): number | null {
  const unit = POWER_UNIT_PATTERN.exec(cell)?.[0].toLowerCase() ?? columnUnit;
  const power = parseVesselQuantity(cell.replace(POWER_UNIT_PATTERN, ''));
  return power === null || unit === 'kw' ? power : Math.round(power * KILOWATTS_PER_BHP);
}
