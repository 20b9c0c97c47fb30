import type { Translate } from '../../src/lib/localization/createTranslator';
import type { Preview } from './openPreview';

export interface ScenarioContext {
  preview: Preview;
  t: Translate;
  email: string;
}

export type Step = (context: ScenarioContext) => Promise<unknown>;

/** The screenshot is taken after `steps`, which continue from the state of the previous row. */
type ScreenshotRow = [screenshotName: string, ...steps: Step[]];

/** Starts with a launch of the app. */
export interface Scenario {
  /** The preview's query string, such as `camera=denied`. */
  query?: string;
  rows: ScreenshotRow[];
}
