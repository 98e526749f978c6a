import { DATA_SCENARIOS } from './dataScenarios';
import type { Scenario } from './scenario';
import { SIZER_SCENARIOS } from './sizerScenarios';
import { TAB_SCENARIOS } from './tabScenarios';

export const ALL_SCENARIOS: Scenario[] = [...SIZER_SCENARIOS, ...TAB_SCENARIOS, ...DATA_SCENARIOS];
