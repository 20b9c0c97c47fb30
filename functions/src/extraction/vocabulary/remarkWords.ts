/**
 * Regular expression alternatives that end, shorten or prolong the printed validity. "Void" before
 * another word starts a label or a condition, as in "void after" and "void without a seal".
 */
export const OVERRIDE_WORDS = `
  cancell?ed | revoked | suspended | withdrawn | superseded | annulled | invalidated | voided
  void(?! [a-z]) | no longer valid | shortened | curtailed | reduced to | continued for
  continued until | automatically extended | cancelad[oa] | anulad[oa] | annullat[oa] | annule
  ungultig | dibatalkan`;

/** Words that make their whole sentence conditional. */
export const CONDITION_WORDS =
  'if | unless | when | whenever | where | once | in case | in the event';

/** Words that negate the rest of their sentence, or make it a possibility or a general rule. */
export const HYPOTHETICAL_WORDS = `
  may | can | could | shall | will | must | should | liable | subject to | until | not | never
  any | renders? | makes?`;
