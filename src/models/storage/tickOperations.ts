import { buildMaterialList } from '../materials/buildMaterialList';
import { getCustomItemKey } from '../materials/customLine';
import { getTickedQuantity, isTickCurrent, type Tick } from '../materials/ticks';
import { getActiveJob, type StoreContext } from './appData';
import { getTicksDocument, writeDocument } from './documents';
import { createUndoRecord, type UndoRecord } from './undoRecord';

async function commitTicks(context: StoreContext, ticks: Tick[]): Promise<void> {
  await writeDocument(context.storage, getTicksDocument(context.getData().activeJobId), ticks);
  context.commit({ ticks });
}

/** Ticks the line at `quantity`, or clears its tick when that already covers `quantity`. */
export async function toggleTick(context: StoreContext, itemKey: string, quantity: number) {
  const { ticks } = context.getData();
  const tickedQuantity = getTickedQuantity(ticks, itemKey);
  const otherTicks = ticks.filter((tick) => tick.itemKey !== itemKey);
  const isTicked = isTickCurrent(tickedQuantity, quantity);
  await commitTicks(context, isTicked ? otherTicks : [...otherTicks, { itemKey, quantity }]);
}

export async function resetTicks(context: StoreContext): Promise<UndoRecord> {
  const { activeJobId, ticks } = context.getData();
  await commitTicks(context, []);
  return createUndoRecord(activeJobId, [], [], ticks);
}

/**
 * Removes the ticks of lines that have left the list, and resolves to them. The change that removed
 * the lines is already stored, so a failed write here is not reported: the next change prunes again.
 */
export async function pruneTicks(context: StoreContext): Promise<Tick[]> {
  const data = context.getData();
  if (data.ticks.length === 0) return [];

  const itemKeys = new Set([
    ...buildMaterialList(data.edges, getActiveJob(data)).map((line) => line.itemKey),
    ...data.customLines.map(getCustomItemKey),
  ]);
  const prunedTicks = data.ticks.filter((tick) => !itemKeys.has(tick.itemKey));
  if (prunedTicks.length > 0) {
    const keptTicks = data.ticks.filter((tick) => itemKeys.has(tick.itemKey));
    await commitTicks(context, keptTicks).catch(() => undefined);
  }
  return prunedTicks;
}
