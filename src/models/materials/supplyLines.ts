import {
  EDGES_PER_SEALANT_TUBE,
  FASTENERS_PER_PACK,
  GUTTER_FT_PER_SOLDER_LB,
} from '../../constants/installation';
import { FINISHES, type Finish } from '../../constants/options';
import { FINISH_PROFILES } from '../../constants/profiles';
import { sumBy } from '../arithmetic';
import { pluralizeNoun } from '../format';
import type { SizedEdge } from '../sizing/sizedEdges';
import type { MaterialLine } from './materialLine';

/** The app's own allowance of screws or rivets for each part. */
const FASTENERS_PER_ITEM: Record<string, number> = {
  connector: 8,
  insideMiter: 8,
  outsideMiter: 8,
  outlet: 4,
  elbow: 4,
  endCap: 4,
  leftEndCap: 4,
  rightEndCap: 4,
  strap: 2,
};

const FASTENER_NAMES: Record<Finish, string> = {
  aluminum: 'Screws for aluminum',
  copper: 'Copper rivets',
  vinyl: 'Screws for vinyl',
  galvalume: 'Screws for Galvalume',
};

const UNITS = {
  piece: ['pc', 'pcs'],
  tube: ['tube', 'tubes'],
  pound: ['lb', 'lb'],
  pack: ['pack', 'packs'],
} as const;

function buildSupplyLine(
  itemKey: string,
  name: string,
  quantity: number,
  [singularUnit, pluralUnit]: readonly [string, string],
): MaterialLine {
  return {
    itemKey,
    priceKey: itemKey,
    group: 'Supplies',
    name,
    description: name,
    quantity,
    unit: pluralizeNoun(quantity, singularUnit, pluralUnit),
    priceUnit: singularUnit,
  };
}

function splitItemKey(line: MaterialLine) {
  const [item = '', finish] = line.itemKey.split('_');
  return { item, finish, quantity: line.quantity };
}

/** The lines that depend on the whole list. `partLines` are its gutter and downspout lines. */
export function buildSupplyLines(
  sizedEdges: readonly SizedEdge[],
  partLines: readonly MaterialLine[],
): MaterialLine[] {
  const parts = partLines.map(splitItemKey);
  const downspoutCount = sumBy(sizedEdges, ({ result }) => result.downspoutCount);
  const sealedEdgeCount = sizedEdges.filter(
    ({ edge }) => FINISH_PROFILES[edge.finish].joinMethod === 'sealant',
  ).length;
  const copperGutterFt = sumBy(
    parts.filter(({ item, finish }) => item === 'gutter' && finish === 'copper'),
    ({ quantity }) => quantity,
  );

  const fastenerLines = FINISHES.map((finish) => {
    const fastenerCount = sumBy(
      parts.filter((part) => part.finish === finish),
      ({ item, quantity }) => quantity * (FASTENERS_PER_ITEM[item] ?? 0),
    );
    const packCount = Math.ceil(fastenerCount / FASTENERS_PER_PACK);
    const name = FASTENER_NAMES[finish];
    const detail = `${FASTENERS_PER_PACK} to a pack`;
    const line = buildSupplyLine(`fastener_${finish}`, name, packCount, UNITS.pack);
    return { ...line, detail, description: `${name} (${detail})` };
  });

  const splashBlockName = pluralizeNoun(downspoutCount, 'Splash block');
  const tubeCount = Math.ceil(sealedEdgeCount / EDGES_PER_SEALANT_TUBE);
  const solderLb = Math.ceil(copperGutterFt / GUTTER_FT_PER_SOLDER_LB);
  return [
    buildSupplyLine('splashBlock', splashBlockName, downspoutCount, UNITS.piece),
    buildSupplyLine('sealant', 'Gutter sealant', tubeCount, UNITS.tube),
    buildSupplyLine('solder', 'Solder', solderLb, UNITS.pound),
    ...fastenerLines,
  ];
}
