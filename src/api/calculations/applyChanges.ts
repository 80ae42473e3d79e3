import type { SystemMessage } from '../notifications/systemMessage';
import type { Instant } from '../vocabulary';
import { conflictEntry, outcomeOf, type Outcome } from './conflict';
import type { Calculation, ChangeResult, Refusal, SentChange } from './shapes';

/** What became of a change, kept so that a repeat of it gets the same answer. */
export interface Receipt {
  calculationId: string;
  mutationId: string;
  outcome: Outcome;
  /** The revision that it was answered with. */
  revision: number;
  receivedAt: Instant;
}

/** One user's data, as far as the changes touch it. */
export interface Ledger {
  userId: string;
  companyId: string;
  epoch: number;
  now: Instant;
  records: readonly Calculation[];
  receipts: readonly Receipt[];
  newId(): string;
}

/** The answers, and everything to store in one transaction. */
export interface Applied {
  results: ChangeResult[];
  /** The last version of each record that was written: at most two for each change. */
  records: Calculation[];
  receipts: Receipt[];
  messages: SystemMessage[];
}

/** Settles a batch in order. It touches no storage, so the server and its in-memory version share it. */
export function applyChanges(changes: readonly (SentChange | Refusal)[], ledger: Ledger): Applied {
  const { epoch, now } = ledger;
  const stored = new Map(ledger.records.map((record) => [record.id, record]));
  const known = new Map(
    ledger.receipts.map((receipt) => [`${receipt.calculationId} ${receipt.mutationId}`, receipt]),
  );
  const written = new Map<string, Calculation>();
  const receipts: Receipt[] = [];
  const messages: SystemMessage[] = [];

  function write(version: Calculation): Calculation {
    const record = { ...version, revision: Math.max(stored.get(version.id)?.revision ?? 0, epoch) + 1 };
    stored.set(record.id, record);
    written.set(record.id, record);
    return record;
  }

  function acknowledge(mutationId: string, outcome: Outcome, record: Calculation): ChangeResult {
    const receipt = {
      calculationId: record.id,
      mutationId,
      outcome,
      revision: record.revision,
      receivedAt: now,
    };
    known.set(`${record.id} ${mutationId}`, receipt);
    receipts.push(receipt);
    return answer(receipt, record);
  }

  function keepLoser(loser: Calculation): void {
    const entry = write(conflictEntry(loser, ledger.newId()));
    acknowledge(entry.id, 'applies', entry);
    messages.push(conflictMessage(loser));
  }

  function settle(change: SentChange): ChangeResult {
    const { mutationId, baseRevision, record } = change;
    const current = stored.get(record.id);
    const newcomer = versionOf(change, ledger, now);
    if (!current) return acknowledge(mutationId, 'applies', write(newcomer));

    const receipt = known.get(`${record.id} ${mutationId}`);
    if (receipt) {
      // Answered with a later revision, the sender would base its next edit on one that it never saw.
      const overtaken = receipt.outcome !== 'loses' && receipt.revision !== current.revision;
      const { revision, receivedAt } = receipt;
      return answer(receipt, overtaken ? { ...versionOf(change, ledger, receivedAt), revision } : current);
    }

    const outcome = outcomeOf(current, newcomer, baseRevision, epoch);
    if (outcome === 'wins') keepLoser(current);
    if (outcome === 'loses') keepLoser(newcomer);
    return acknowledge(
      mutationId,
      outcome,
      outcome === 'applies' || outcome === 'wins' ? write(newcomer) : current,
    );
  }

  const results = changes.map((change) => ('status' in change ? change : settle(change)));
  return { results, records: [...written.values()], receipts, messages };
}

/** The record as the server would store it. Its times are clamped, so that a fast clock cannot win for ever. */
function versionOf(
  { mutationId, record }: SentChange,
  { userId, companyId }: Ledger,
  now: Instant,
): Calculation {
  const clamped = (time: string) => new Date(Math.min(Date.parse(time), Date.parse(now))).toISOString();
  return {
    ...record,
    userId,
    companyId,
    revision: 0,
    mutationId,
    createdAt: clamped(record.createdAt),
    updatedAt: clamped(record.updatedAt),
    deletedAt: record.deletedAt && clamped(record.deletedAt),
    syncState: record.conflictOf ? 'conflict' : 'synced',
  };
}

function answer({ mutationId, outcome }: Receipt, record: Calculation): ChangeResult {
  return { mutationId, status: outcome === 'wins' || outcome === 'loses' ? 'conflict' : 'stored', record };
}

function conflictMessage({ id, year, make, model }: Calculation): SystemMessage {
  const car = [year, make, model].filter(Boolean).join(' ');
  return {
    code: 'sync_conflict',
    operands: { car, calculationId: id },
    title: 'A calculation was changed on two devices',
    body: `The later change to ${car} was kept. The other is in History as a conflict entry.`,
  };
}
