/** Words that refer to the scanned document, unless an unknown noun follows them. */
export const SELF_REFERENCE_WORDS = 'this | present | este | esta | presente';

/**
 * Words that neither name another subject nor add a condition to a statement of validity. A
 * statement with any other word is flagged, so a missing entry costs a check and not a wrong date.
 */
export const NEUTRAL_WORDS = `
  the | an | it | its | there | and | at | by | for | from | in | of | on | to | after
  before | since | no | is | are | be | was | has | have | shall | will | should | remain
  remains | stays | continues | hereby | only | considered | valid | validity | force | effect
  good | period | term | date | day | month | year | dd | mm | mmm | yy | yyyy | shown
  stated | above | below | hereof | inclusive | document | card | award | declaration | report
  result | results | fitness | examination | completion | qualification | training | refresher
  course | stcw | recommended | issue | issuance | that | currency | por | pour`;
