import type { Page } from 'playwright-core';

import type { Edge } from '../../src/models/edge';
import type { Job } from '../../src/models/job';
import { createEdge } from '../../test/factories';
import { createStoredData } from '../../test/storedData';
import {
  chooseOption,
  enterEdge,
  fillInput,
  openTab,
  pressButton,
  scrollToEnd,
  scrollToTop,
  setControls,
} from '../harness/actions';
import { createHouseEdges, LONG_NAME } from '../harness/dataSets';
import type { Scenario } from './scenario';

const ONE_DOWNSPOUT = { pitchBand: 'low', downspoutCountChoice: 1 } as const;
const FRONT = { lengthFt: 42, roofAreaSqFt: 650 };

/** A scenario that opens one saved edge in the Sizer and continues with `prepare`. */
function createEdgeScenario(
  name: string,
  overrides: Partial<Edge>,
  prepare?: Scenario['prepare'],
  job?: Partial<Job>,
): Scenario {
  const edge = createEdge(overrides);
  return {
    name,
    storedData: createStoredData([{ job, edges: [edge, ...createHouseEdges().slice(1)] }]),
    async prepare(page) {
      await pressButton(page, new RegExp(`^${edge.name},`));
      await prepare?.(page);
    },
  };
}

function scrollToHeading(page: Page, name: string | RegExp) {
  return scrollToTop(page.getByRole('heading', { name, exact: true }));
}

async function searchCity(page: Page, query: string) {
  await pressButton(page, 'Find my city');
  await fillInput(page, 'City or state', query);
}

export const SIZER_SCENARIOS: Scenario[] = [
  { name: 'sizer-blank', prepare: (page) => openTab(page, 'Sizer') },
  { name: 'sizer-length-only', prepare: (page) => enterEdge(page, '50', '') },
  { name: 'sizer-invalid', prepare: (page) => enterEdge(page, '0', '12m') },
  createEdgeScenario('sizer', FRONT),
  createEdgeScenario('sizer-rain', { ...FRONT, finish: 'copper' }, (page) =>
    scrollToHeading(page, 'Rain'),
  ),
  createEdgeScenario('sizer-gutter', ONE_DOWNSPOUT, (page) => scrollToHeading(page, 'Gutter')),
  createEdgeScenario('sizer-notes', { finish: 'copper', roofCover: 'cedar' }, scrollToEnd),
  createEdgeScenario('sizer-overflow', ONE_DOWNSPOUT, (page) =>
    scrollToHeading(page, /^Overflows/),
  ),
  createEdgeScenario(
    'sizer-no-fitting-gutter',
    { lengthFt: 60, roofAreaSqFt: 1200, rainInHr: 8 },
    (page) => scrollToHeading(page, /^Overflows/),
  ),
  createEdgeScenario('sizer-no-fix', { lengthFt: 6, roofAreaSqFt: 4000 }, (page) =>
    scrollToTop(page.getByRole('heading', { name: /^Overflows/ })),
  ),
  createEdgeScenario('sizer-shortest', { lengthFt: 1, roofAreaSqFt: 10 }),
  createEdgeScenario('sizer-longest', {
    name: LONG_NAME,
    lengthFt: 200,
    roofAreaSqFt: 10_000,
    rainInHr: 20,
    pitchBand: 'p12plus',
    gutterChoice: 'hr5',
    downspoutChoice: 'round3',
    eaveHeightFt: 24.5,
  }),
  createEdgeScenario('sizer-corner-ends', {
    lengthFt: 36.5,
    leftEnd: 'outsideCorner',
    rightEnd: 'insideCorner',
    gutterChoice: 'autoHalfRound',
  }),
  createEdgeScenario('sizer-size-sheet', FRONT, (page) => pressButton(page, /^Gutter size/)),
  createEdgeScenario('sizer-end-sheet', FRONT, (page) => pressButton(page, /^Left end/)),
  createEdgeScenario('sizer-discard', FRONT, async (page) => {
    await chooseOption(page, 'Rear');
    await openTab(page, 'Order');
  }),
  createEdgeScenario('sizer-failed-save', FRONT, async (page) => {
    await setControls(page, { isWriteFailing: true });
    await pressButton(page, 'Save');
  }),
  createEdgeScenario('city-search', FRONT, (page) => searchCity(page, 'port')),
  createEdgeScenario('city-search-neighbors', FRONT, (page) => searchCity(page, 'Vermont')),
  createEdgeScenario('city-search-no-match', FRONT, (page) => searchCity(page, 'Toronto')),
  createEdgeScenario('roof-area-empty', FRONT, (page) => pressButton(page, 'Work it out')),
  createEdgeScenario(
    'roof-area',
    {
      roofAreaSqFt: 1150,
      roofSections: [
        { shape: 'trapezoid', eaveFt: 30, ridgeFt: 20, depthFt: 16 },
        { shape: 'upperRoof', areaSqFt: 750, sourceEdgeName: 'Rear' },
      ],
    },
    (page) => pressButton(page, 'Work it out'),
  ),
  createEdgeScenario('roof-area-invalid', FRONT, async (page) => {
    await pressButton(page, 'Work it out');
    await pressButton(page, /^Triangle,/);
    await fillInput(page, 'Section 1 depth, feet', '4o');
  }),
  createEdgeScenario(
    'outlets',
    { lengthFt: 28, roofAreaSqFt: 400, gutterChoice: 'hr5', outletPositionsFt: [0, 28] },
    (page) => pressButton(page, /^Outlets/),
  ),
  createEdgeScenario(
    'outlets-uneven',
    { lengthFt: 90, outletPositionsFt: [8, 20, 70] },
    async (page) => {
      await pressButton(page, /^Outlets/);
      await pressButton(page, 'Add an outlet');
      await fillInput(page, 'Outlet 2, feet', '95');
    },
    { sizingMethod: 'flowBased' },
  ),
  createEdgeScenario('hanging-plan', FRONT, (page) => pressButton(page, 'Hanging plan')),
  createEdgeScenario(
    'hanging-plan-hangers',
    { lengthFt: 131.5, rightEnd: 'outsideCorner' },
    async (page) => {
      await pressButton(page, 'Hanging plan');
      await scrollToEnd(page);
    },
  ),
  createEdgeScenario('calculation', FRONT, (page) => pressButton(page, 'How this was worked out')),
  createEdgeScenario(
    'calculation-flow',
    { ...FRONT, rainInHr: 7 },
    (page) => pressButton(page, 'How this was worked out'),
    { sizingMethod: 'flowBased' },
  ),
  createEdgeScenario('sizing-method', FRONT, (page) => pressButton(page, /^Sizing method/)),
  createEdgeScenario('sizing-method-switch', FRONT, async (page) => {
    await pressButton(page, /^Sizing method/);
    await chooseOption(page, 'Flow-based');
    await chooseOption(page, /^Wet/);
    await scrollToEnd(page);
  }),
];
