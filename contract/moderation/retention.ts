/** How many days each kind of safety record is kept. */
export const RETENTION_DAYS = {
  /** From the decision: reports with their evidence. It outlasts the time to appeal. */
  evidence: 365,
  /** Other decided queue items, which hold ids only. */
  routineCases: 30,
  /** From the notice, unless it states a suspension that still holds. */
  notices: 365,
  auditLog: 730,
  /** From leaving: the keyed hash of the address of someone who was reported or blocked. */
  formerMember: 365,
  /** From leaving: the same for someone who was suspended. */
  suspendedFormerMember: 1095,
  /** From leaving: the same for anyone who had a conversation, and so may yet be reported. */
  formerPartner: 30,
  /** A selfie that no moderator got to. */
  undecidedSelfie: 30,
  /** From sending: the perceptual hash by which a selfie's copy is known on another account. */
  selfieHashes: 180,
  /** Keyed hashes of first messages. */
  openers: 7,
};
