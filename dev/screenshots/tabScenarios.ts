import type { Page } from 'playwright-core';

import { createEdge } from '../../test/factories';
import { createStoredData } from '../../test/storedData';
import {
  dragHorizontally,
  fillInput,
  findControl,
  openTab,
  pressButton,
  scrollToEnd,
  startDrag,
  waitForText,
} from '../harness/actions';
import { createHouseEdges, createProblemEdges, createVariedEdges } from '../harness/dataSets';
import type { Scenario } from './scenario';

const EMPTY = createStoredData([{}]);
const PROBLEMS = createStoredData([
  { job: { name: 'The old farmhouse on Orchard Way phase 2' }, edges: createProblemEdges() },
]);
const MANY_EDGES = createStoredData([{ edges: createVariedEdges(200) }]);
const HOUSE = createStoredData([
  {
    edges: createHouseEdges(),
    ticks: [
      { itemKey: 'gutter_aluminum_k5', quantity: 150 },
      { itemKey: 'hanger_aluminum_k5', quantity: 64 },
      { itemKey: 'connector_aluminum_k5', quantity: 9 },
    ],
  },
]);
const PRICED = createStoredData(
  [
    {
      job: { stockLengths: { aluminum: 'seamless', copper: 10, vinyl: 10, galvalume: 10 } },
      edges: createHouseEdges(),
      customLines: [
        { id: 'labor', name: 'Labor', quantity: 6.5, unit: 'hr', unitPriceCents: 8500 },
      ],
    },
  ],
  [
    { priceKey: 'seamlessGutter_aluminum_k5', cents: 325 },
    { priceKey: 'hanger_aluminum_k5', cents: 189 },
    { priceKey: 'sealant', cents: 749 },
  ],
);

const openOrder = (page: Page) => openTab(page, 'Order');

async function openOrderEnd(page: Page) {
  await openOrder(page);
  await waitForText(page, /picked up/);
  await scrollToEnd(page);
}

async function openOrderLink(page: Page, name: string) {
  await openOrderEnd(page);
  await pressButton(page, name);
}

export const TAB_SCENARIOS: Scenario[] = [
  { name: 'roofline-first-launch' },
  { name: 'roofline', storedData: HOUSE },
  { name: 'roofline-empty', storedData: EMPTY },
  { name: 'roofline-notices', storedData: PROBLEMS },
  { name: 'roofline-warnings', storedData: PROBLEMS, prepare: scrollToEnd },
  { name: 'roofline-200-edges', storedData: MANY_EDGES },
  {
    name: 'roofline-swipe',
    storedData: HOUSE,
    prepare: (page) => startDrag(findControl(page, 'button', /^Rear,/), -110),
  },
  {
    name: 'roofline-undo',
    storedData: HOUSE,
    prepare: (page) => dragHorizontally(findControl(page, 'button', /^Rear,/), -130),
  },
  {
    name: 'roofline-menu',
    storedData: HOUSE,
    prepare: (page) => findControl(page, 'button', /^Front,/).click({ delay: 700 }),
  },
  { name: 'order', storedData: HOUSE, prepare: openOrder },
  { name: 'order-end', storedData: HOUSE, prepare: openOrderEnd },
  { name: 'order-empty', storedData: EMPTY, prepare: openOrder },
  {
    name: 'order-all-excluded',
    storedData: createStoredData([{ edges: [createEdge({ includeInOrder: false })] }]),
    prepare: openOrder,
  },
  { name: 'order-warnings', storedData: PROBLEMS, prepare: openOrder },
  { name: 'order-200-edges', storedData: MANY_EDGES, prepare: openOrder },
  {
    name: 'order-edge-list',
    storedData: MANY_EDGES,
    prepare: (page) => openOrder(page).then(() => pressButton(page, /^Included/)),
  },
  {
    name: 'order-copied',
    storedData: HOUSE,
    prepare: (page) => openOrder(page).then(() => pressButton(page, 'Copy')),
  },
  { name: 'order-priced', storedData: PRICED, prepare: openOrder },
  { name: 'order-total', storedData: PRICED, prepare: openOrderEnd },
  {
    name: 'order-stock-lengths',
    storedData: PRICED,
    prepare: (page) => openOrderLink(page, 'Stock lengths'),
  },
  {
    name: 'order-prices',
    storedData: PRICED,
    prepare: (page) =>
      openOrderLink(page, 'Edit prices').then(() =>
        fillInput(page, /^Price of Left end caps/, '2.499'),
      ),
  },
  {
    name: 'order-new-line',
    storedData: HOUSE,
    prepare: (page) => openOrderLink(page, 'Add your own line'),
  },
  {
    name: 'order-edit-line',
    storedData: PRICED,
    prepare: (page) => openOrderLink(page, 'Edit Labor'),
  },
  { name: 'profiles', prepare: (page) => openTab(page, 'Profiles') },
  {
    name: 'profiles-end',
    prepare: (page) => openTab(page, 'Profiles').then(() => scrollToEnd(page)),
  },
];
