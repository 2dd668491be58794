import { serverRules } from '../server-rules.js';

export { sharedRules } from '../server-rules.js';

/**
 * What the server does for one kind of record besides storing it. A subject declares these in its own `server-rules.js`, and
 * every one is optional. commit.js imports the rules, so a rule that writes records is handed `commit` or `annotate` and does
 * not import them.
 *
 * @typedef {object} ServerRules
 *
 * When a record is written:
 * @property {(unit, { before, after, user }) => ?string} [refusal] Why a pushed change may not be made, beyond who may write it.
 * @property {(unit, record) => Promise<object>} [gatherOnArrival] Reads what a new record's arrival flags need besides its
 *   client; see domain/records/arrival-flags.js.
 * @property {(unit, record) => Promise<*>} [gather] Reads what `stamp`, `flags` and `after` need, which they get as `gathered`.
 *   A push also calls it early for all of its items, so that their reads go out together.
 * @property {(unit, record) => Promise<*>} [readAhead] Makes the reads that `after` will repeat. A push calls it early too, since
 *   it settles its items in turn and would otherwise wait for Firestore at each one.
 * @property {(record, gathered, { agency, now, actor, before, clockErrorMs }) => object} [stamp] The fields that the server
 *   keeps on the record.
 * @property {(record, gathered, unit) => string[]} [flags] The care rules that it breaks, which put it in Review.
 * @property {(flag, before, after) => boolean} [raisesAgain] Whether an edit changes what a flag is about, so that a supervisor
 *   who has acknowledged that flag must see it again.
 * @property {(record) => boolean} [isRetracted] Whether its author took it back, which clears its arrival flags.
 * @property {(before, after) => boolean} [isRoutine] Whether an author's own edit needs no history or audit entry.
 * @property {(unit, record, earlier) => ?Promise} [onWrite] Updates a document that mirrors the record. It runs on every write,
 *   also one that makes no new revision.
 * @property {(unit, record, { before, gathered, actor, reason, annotate, commit }) => Promise<void>} [after] A new revision's
 *   effects on other records.
 *
 * When a change is set aside for a supervisor:
 * @property {(changes, current) => string[]} [waitingFlags] Why it is urgent that these changes are not yet applied.
 * @property {(record) => string[]} [flagsWithoutParents] The flags that the record's own fields raise. It stands in for `flags`
 *   while the record's client or parent is not stored either, since `gather` cannot then run.
 * @property {(current, changes, { now, clockErrorMs }) => object} [onConflict] Fields to note on the server's copy meanwhile.
 *
 * When a supervisor decides a Review item:
 * @property {(current, changes, { agency, actor, reason }) => object} [adopt] The changes to make when she applies an edit that
 *   was set aside.
 * @property {(unit, record, { decision, actor, reason }, { commit, annotate }) => Promise<*>} [decide] Carries out a decision on
 *   the record's alert, other than acknowledging it.
 * @property {(unit, item, { annotate }) => Promise<?object>} [afterDecision] Notes the closed item's `resolution` on its record.
 *   Gives the record if it changed it, so that the supervisor's phone has it at once.
 * @property {(item) => object[]} [recordsInItem] The records whose authors are told, where an item is about more than one.
 */

/**
 * What the engine asks of the subjects about records of every kind.
 *
 * @typedef {object} SharedRules
 * @property {(flag) => boolean} isUrgent Whether the flag means that a client could be harmed.
 * @property {(unit, conflict, flags) => Promise<void>} reportWaiting Tells a client's other workers of these urgent flags of a
 *   change that was set aside, in place of what they were told of it before.
 */

/** @returns {ServerRules} */
export const rulesOf = (entity) => serverRules[entity] ?? {};
