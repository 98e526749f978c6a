import { MAX_CUSTOM_LINES_PER_JOB } from '../../constants/limits';
import type { CustomLine } from '../materials/customLine';
import { UserFacingError } from '../UserFacingError';
import type { StoreContext } from './appData';
import { getCustomLinesDocument, UNIT_PRICES_DOCUMENT, writeDocument } from './documents';
import { pruneTicks } from './tickOperations';

/** Sets the price of each key in `centsByKey`, where null forgets it. Other prices are kept. */
export async function setUnitPrices(
  context: StoreContext,
  centsByKey: ReadonlyMap<string, number | null>,
) {
  const unitPrices = [
    ...context.getData().unitPrices.filter(({ priceKey }) => !centsByKey.has(priceKey)),
    ...[...centsByKey].flatMap(([priceKey, cents]) =>
      cents === null ? [] : [{ priceKey, cents }],
    ),
  ];
  await writeDocument(context.storage, UNIT_PRICES_DOCUMENT, unitPrices);
  context.commit({ unitPrices });
}

async function commitCustomLines(context: StoreContext, customLines: CustomLine[]) {
  const document = getCustomLinesDocument(context.getData().activeJobId);
  await writeDocument(context.storage, document, customLines);
  context.commit({ customLines });
}

export async function saveCustomLine(context: StoreContext, line: CustomLine) {
  const { customLines } = context.getData();
  const isNew = !customLines.some(({ id }) => id === line.id);
  if (isNew && customLines.length >= MAX_CUSTOM_LINES_PER_JOB) {
    throw new UserFacingError(`A job holds up to ${MAX_CUSTOM_LINES_PER_JOB} lines of your own.`);
  }
  await commitCustomLines(
    context,
    isNew
      ? [...customLines, line]
      : customLines.map((other) => (other.id === line.id ? line : other)),
  );
}

export async function deleteCustomLine(context: StoreContext, lineId: string) {
  const customLines = context.getData().customLines.filter((line) => line.id !== lineId);
  await commitCustomLines(context, customLines);
  await pruneTicks(context);
}
