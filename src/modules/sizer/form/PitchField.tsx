import Svg, { Path } from 'react-native-svg';

import { Field } from '../../../components/controls/Field';
import { TileGroup, type TileGraphicProps } from '../../../components/controls/TileGroup';
import { PITCH_LABELS } from '../../../constants/labels';
import { PITCH_BANDS, type PitchBand } from '../../../constants/options';
import { useAppStore } from '../../../hooks/store/useAppStore';
import { useTheme } from '../../../hooks/useTheme';
import { useChoice } from '../useSizerForm';

const SPOKEN_LABELS: Record<PitchBand, string> = {
  low: 'Low, 3 in 12 or less',
  p4_5: '4 to 5 in 12',
  p6_8: '6 to 8 in 12',
  p9_11: '9 to 11 in 12',
  p12plus: '12 in 12 or steeper',
};

const OPTIONS = PITCH_BANDS.map((value) => ({
  value,
  label: PITCH_LABELS[value],
  spokenLabel: SPOKEN_LABELS[value],
}));

/** The rise of each drawn roof over a run of 17. */
const RISES: Record<PitchBand, number> = { low: 3, p4_5: 6.5, p6_8: 10, p9_11: 14, p12plus: 18 };

function PitchGraphic({ value, color }: TileGraphicProps<PitchBand>) {
  const colors = useTheme();
  return (
    <Svg width={38} height={22} aria-hidden>
      <Path
        d={`M2 20L19 ${20 - RISES[value]}L36 20`}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function PitchField() {
  const { draft } = useAppStore();
  const pitchBand = useChoice('pitchBand');
  return (
    <Field label="Roof pitch">
      <TileGroup
        label="Roof pitch"
        options={OPTIONS}
        value={pitchBand}
        Graphic={PitchGraphic}
        onChange={(value) => draft.updateChoices({ pitchBand: value })}
      />
    </Field>
  );
}
