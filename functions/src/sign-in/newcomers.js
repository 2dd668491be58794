import { nextUpdatedAt } from '../../../domain/records/revisions.js';
import { hasNoName } from '../../../domain/team/identity.js';
import { membershipOf } from '../../../domain/team/team.js';
import { moveBySetUpCode } from '../team/links.js';
import { ticketExpired, wrongSetUpCode } from './errors.js';
import { hasValidCode, issueCode, SET_UP_CODE, takeCode, TICKET } from './one-time-codes.js';

/** What to ask a person who waits for approval, as { ticket, asksName, asksSetUpCode }. Null if there is nothing. */
export async function questionsFor(unit, newcomer) {
  const asksName = hasNoName(newcomer);
  const asksSetUpCode = await hasValidCode(unit, SET_UP_CODE);

  return asksName || asksSetUpCode ? { ticket: issueCode(unit, TICKET, newcomer.id), asksName, asksSetUpCode } : null;
}

async function claimAccount(unit, newcomer, setUpCode) {
  const account = await takeCode(unit, SET_UP_CODE, setUpCode);

  if (!account?.active) throw wrongSetUpCode();

  return moveBySetUpCode(unit, { account, newcomer });
}

/** Gives the member whom a newcomer is after her answers. A wrong set-up code changes nothing, so she can try again. */
export async function answerQuestions(unit, { ticket, displayName, setUpCode }) {
  const newcomer = await takeCode(unit, TICKET, ticket);

  if (!newcomer || membershipOf(newcomer) !== 'waiting') throw ticketExpired();
  if (setUpCode) return claimAccount(unit, newcomer, setUpCode);
  if (!displayName || !hasNoName(newcomer)) return newcomer;

  return unit.put('users', { ...newcomer, displayName, namedSelf: true, updatedAt: nextUpdatedAt(newcomer, unit.now) });
}
