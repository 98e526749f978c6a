import { SelectRow } from '../../../components/controls/SelectRow';
import { DOWNSPOUT_LABELS, GUTTER_LABELS } from '../../../constants/labels';
import { DOWNSPOUT_CHOICES, GUTTER_CHOICES, type GutterChoice } from '../../../constants/options';
import { useAppStore } from '../../../hooks/store/useAppStore';
import { useChoice, useDeferredEvaluation } from '../useSizerForm';

const AUTO_GUTTER_DETAILS: Partial<Record<GutterChoice, string>> = {
  auto: 'The smallest K-style that stays 85% full or less',
  autoHalfRound: 'The smallest half-round that stays 85% full or less',
};

const GUTTER_OPTIONS = GUTTER_CHOICES.map((value) => ({
  value,
  label: GUTTER_LABELS[value],
  detail: AUTO_GUTTER_DETAILS[value],
}));

const DOWNSPOUT_OPTIONS = DOWNSPOUT_CHOICES.map((value) => ({
  value,
  label: DOWNSPOUT_LABELS[value],
  detail: value === 'auto' ? 'Matched to the gutter' : undefined,
}));

export function GutterSizeRow() {
  const { draft } = useAppStore();
  const choice = useChoice('gutterChoice');
  const size = useDeferredEvaluation(({ edge, result }) => edge && result?.gutter);
  const valueText =
    size && size !== choice ? `Auto · ${GUTTER_LABELS[size]}` : GUTTER_LABELS[choice];
  return (
    <SelectRow
      label="Gutter size"
      options={GUTTER_OPTIONS}
      value={choice}
      valueText={valueText}
      onChange={(gutterChoice) => draft.updateChoices({ gutterChoice })}
    />
  );
}

export function DownspoutSizeRow() {
  const { draft } = useAppStore();
  const choice = useChoice('downspoutChoice');
  const size = useDeferredEvaluation(({ edge, result }) => edge && result?.downspout);
  const valueText =
    size && size !== choice ? `Auto · ${DOWNSPOUT_LABELS[size]}` : DOWNSPOUT_LABELS[choice];
  return (
    <SelectRow
      label="Downspout size"
      options={DOWNSPOUT_OPTIONS}
      value={choice}
      valueText={valueText}
      onChange={(downspoutChoice) => draft.updateChoices({ downspoutChoice })}
    />
  );
}
