import { NOTES } from './notes';
import type { Finish, RoofCover, StockLength } from './options';

export interface FinishProfile {
  stockLengths: readonly StockLength[];
  lifespanYears: readonly [min: number, max: number];
  joinMethod: 'sealant' | 'solder';
  fastenerRule: string;
  note: string;
}

export const FINISH_PROFILES: Record<Finish, FinishProfile> = {
  aluminum: {
    stockLengths: [10, 20, 'seamless'],
    lifespanYears: [20, 40],
    joinMethod: 'sealant',
    fastenerRule: 'Aluminum or stainless fasteners.',
    note: 'Keep it clear of copper and of water that runs off copper.',
  },
  copper: {
    stockLengths: [10, 20, 'seamless'],
    lifespanYears: [50, 100],
    joinMethod: 'solder',
    fastenerRule: 'Copper or brass hangers, copper rivets and stainless screws.',
    note: 'No aluminum or plain steel may touch it.',
  },
  vinyl: {
    stockLengths: [10],
    lifespanYears: [10, 20],
    joinMethod: 'sealant',
    fastenerRule: 'The system’s own brackets, which let it slide.',
    note: 'It moves about 2 in per 50 ft over 100 °F. The maker’s cement can replace sealant, but never cement an expansion joint.',
  },
  galvalume: {
    stockLengths: [10, 20, 'seamless'],
    lifespanYears: [20, 25],
    joinMethod: 'sealant',
    fastenerRule: 'Coated steel or aluminum fasteners.',
    note: 'Keep it clear of copper, lead and treated lumber. The lifespan is the figure for steel.',
  },
};

export const ROOF_COVER_NOTES: Record<RoofCover, string> = {
  asphalt: 'Shingles overhang the drip edge by ¼ to ¾ in. Their granules collect in the trough.',
  cedar: 'Acidic run-off wears copper, and stains most in the first year.',
  slate: `${NOTES.slateRoof}. Water can overshoot a narrow gutter.`,
  metal: `${NOTES.metalRoof}. Sliding snow tears gutters off, so fit snow guards.`,
};
