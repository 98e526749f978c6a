import { DOWNSPOUT_LABELS, GUTTER_LABELS, PITCH_LABELS } from '../../constants/labels';
import { MAX_SINGLE_SLOPE_FT, PIPE_ALLOWANCE_FT } from '../../constants/installation';
import type { SizingMethod } from '../../constants/options';
import type { EdgeInput } from '../edge';
import {
  formatArea,
  formatCount,
  formatInches,
  formatLength,
  formatNumber,
  formatRain,
} from '../format';
import type { EdgeResult } from './calculateEdgeResult';
import { formatFill } from './fill';
import type { Gauge } from './sizingRequest';

export interface CalculationStep {
  title: string;
  explanation: string;
  formula: string;
  value: string;
}

function formatLoad(load: number): string {
  return formatNumber(load, 1);
}

function describeFill(title: string, explanation: string, gauge: Gauge): CalculationStep {
  const formula = `${formatLoad(gauge.load)} ÷ ${formatLoad(gauge.capacity)}`;
  return { title, explanation, formula, value: formatFill(gauge.fillPct) };
}

function describeLoad(edge: EdgeInput, { calculation }: EdgeResult): CalculationStep[] {
  const effectiveArea = formatArea(calculation.effectiveAreaSqFt);
  return [
    {
      title: 'Effective roof area',
      explanation: `A steeper roof catches more wind-blown rain. The factor for a ${PITCH_LABELS[edge.pitchBand].toLowerCase()} pitch is ${calculation.pitchFactor}.`,
      formula: `${formatArea(edge.roofAreaSqFt)} × ${calculation.pitchFactor}`,
      value: effectiveArea,
    },
    {
      title: 'Load',
      explanation:
        'The water to carry, counted as square feet of roof at 1 in/hr, as capacities are.',
      formula: `${effectiveArea} × ${formatRain(edge.rainInHr)}`,
      value: formatLoad(calculation.load),
    },
  ];
}

function describeTableFills(result: EdgeResult): CalculationStep[] {
  const { load, troughGauge, downspoutGauge } = result.calculation;
  const gutter = `A ${GUTTER_LABELS[result.gutter]} carries ${formatLoad(troughGauge.capacity)}`;
  const downspout = `A ${DOWNSPOUT_LABELS[result.downspout]} carries ${formatLoad(downspoutGauge.capacity)}.`;
  return [
    describeFill(
      'Gutter fill',
      `${gutter}, and the rule of thumb gives it the whole load.`,
      troughGauge,
    ),
    {
      title: 'Load on each downspout',
      explanation: 'The downspouts share the load equally.',
      formula: `${formatLoad(load)} ÷ ${formatCount(result.downspoutCount, 'downspout')}`,
      value: formatLoad(downspoutGauge.load),
    },
    describeFill('Downspout fill', downspout, downspoutGauge),
  ];
}

function describeFlowFills(edge: EdgeInput, result: EdgeResult): CalculationStep[] {
  const { load, troughGauge, downspoutGauge } = result.calculation;
  const describeShare = (lengthFt: number) =>
    `${formatLoad(load)} × ${formatLength(lengthFt)} ÷ ${formatLength(edge.lengthFt)}`;
  const reduction =
    result.longestSectionFt > MAX_SINGLE_SLOPE_FT
      ? `, reduced for a stretch over ${MAX_SINGLE_SLOPE_FT} ft`
      : '';
  const gutter = `A ${GUTTER_LABELS[result.gutter]} carries ${formatLoad(troughGauge.capacity)}${reduction}.`;
  const downspout = `A ${DOWNSPOUT_LABELS[result.downspout]} carries ${formatLoad(downspoutGauge.capacity)}.`;
  return [
    {
      title: 'Load on the longest stretch',
      explanation: 'Each stretch of gutter carries only the water that falls along it.',
      formula: describeShare(result.longestSectionFt),
      value: formatLoad(troughGauge.load),
    },
    describeFill('Gutter fill', gutter, troughGauge),
    {
      title: 'Load on the busiest downspout',
      explanation: 'It takes the water of every stretch that slopes to it.',
      formula: describeShare(result.longestDrainedFt),
      value: formatLoad(downspoutGauge.load),
    },
    describeFill('Downspout fill', downspout, downspoutGauge),
  ];
}

function describeHanging(edge: EdgeInput, result: EdgeResult): CalculationStep[] {
  return [
    {
      title: 'Drop',
      explanation: 'The fall of the longest slope, to the nearest ⅛ in and never less.',
      formula: `${formatLength(result.longestSlopeFt)} at ¼ in per 10 ft`,
      value: formatInches(result.dropIn),
    },
    {
      title: 'Hangers',
      explanation: 'One for each whole spacing and one more, and at least two.',
      formula: `${formatLength(edge.lengthFt)} at ${result.hangerSpacingIn} in`,
      value: formatNumber(result.hangerCount),
    },
    {
      title: 'Pipe for each downspout',
      explanation: 'The height of the eave, with an allowance.',
      formula: `${formatLength(edge.eaveHeightFt)} + ${PIPE_ALLOWANCE_FT} ft`,
      value: formatLength(result.pipeLengthFt),
    },
  ];
}

/** The steps from area to fill. Every number is an input or a value of `result`; none is derived here. */
export function describeCalculation(
  edge: EdgeInput,
  result: EdgeResult,
  sizingMethod: SizingMethod,
): CalculationStep[] {
  return [
    ...describeLoad(edge, result),
    ...(sizingMethod === 'flowBased'
      ? describeFlowFills(edge, result)
      : describeTableFills(result)),
    ...describeHanging(edge, result),
  ];
}
