import { Section } from '../../../components/layout/Section';
import { RainPicker } from '../../../components/rain/RainPicker';
import { useAppStore } from '../../../hooks/store/useAppStore';
import { useChoice } from '../useSizerForm';

export function RainSection({ onSlidingChange }: { onSlidingChange(isSliding: boolean): void }) {
  const { draft } = useAppStore();
  const rainInHr = useChoice('rainInHr');
  return (
    <Section title="Rain">
      <RainPicker
        rainInHr={rainInHr}
        onChange={(value) => draft.updateChoices({ rainInHr: value })}
        onSlidingChange={onSlidingChange}
      />
    </Section>
  );
}
