import { validated, type MemoryContext } from '../memory/backend';
import { notifyInMemory } from '../notifications/memory';
import { applyChanges, type Receipt } from './applyChanges';
import { epochAfterRestore, pageOf, positionOf } from './cursor';
import type { CalculationsApi } from './http';
import { checkChange, syncEnvelope, type Calculation } from './shapes';

export interface CalculationsState {
  /** In the order of their last writes. */
  calculations: { sequence: number; record: Calculation }[];
  receipts: (Receipt & { userId: string })[];
  epoch: number;
}

export const calculationsState = (): CalculationsState => ({ calculations: [], receipts: [], epoch: 0 });

export function calculationsInMemory(context: MemoryContext): CalculationsApi {
  const { state, caller, newId } = context;
  return {
    async sync(request) {
      const { id: userId, companyId } = caller();
      const { cursor, changes } = validated(syncEnvelope, request);
      const own = () => state.calculations.filter(({ record }) => record.userId === userId);
      const counter = own().at(-1)?.sequence ?? 0;
      const position = positionOf(cursor, state.epoch, counter);

      const { results, records, receipts, messages } = applyChanges(changes.map(checkChange), {
        userId,
        companyId,
        epoch: state.epoch,
        now: new Date().toISOString(),
        records: own().map(({ record }) => record),
        receipts: state.receipts.filter((receipt) => receipt.userId === userId),
        newId,
      });
      const writtenIds = new Set(records.map(({ id }) => id));
      state.calculations = [
        ...state.calculations.filter(({ record }) => record.userId !== userId || !writtenIds.has(record.id)),
        ...records.map((record, index) => ({ sequence: counter + index + 1, record })),
      ];
      state.receipts.push(...receipts.map((receipt) => ({ ...receipt, userId })));
      for (const message of messages) notifyInMemory(context, userId, message);

      return {
        results,
        ...pageOf(
          position,
          own().filter(({ sequence }) => sequence > position.after),
        ),
      };
    },
  };
}

type Backup = Omit<CalculationsState, 'epoch'>;

export function backUpCalculations({ calculations, receipts }: CalculationsState): Backup {
  return structuredClone({ calculations, receipts });
}

export function restoreCalculations(state: CalculationsState, backup: Backup): void {
  Object.assign(state, structuredClone(backup), { epoch: epochAfterRestore(state.epoch) });
}
