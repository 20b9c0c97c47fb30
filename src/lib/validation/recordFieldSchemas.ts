import { number, string } from 'yup';

import {
  DOCUMENT_CATEGORIES,
  MAX_ALERT_WINDOW_DAYS,
  MIN_ALERT_WINDOW_DAYS,
} from '../documents/documentFields';
import { MAX_CONTRACT_MONTHS } from '../readiness/plannedContract';
import { VESSEL_TYPES } from '../seaService/voyage';

export const categorySchema = string().oneOf(DOCUMENT_CATEGORIES);

export const vesselTypeSchema = string().oneOf(VESSEL_TYPES);

export const contractMonthsSchema = number().integer().min(1).max(MAX_CONTRACT_MONTHS).required();

export const alertWindowDaysSchema = number()
  .required()
  .integer()
  .min(MIN_ALERT_WINDOW_DAYS)
  .max(MAX_ALERT_WINDOW_DAYS);
