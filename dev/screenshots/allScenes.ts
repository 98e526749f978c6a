import { DATA_SCENES } from './dataScenes';
import type { Scene } from './scene';
import { SIZER_SCENES } from './sizerScenes';
import { TAB_SCENES } from './tabScenes';

export const ALL_SCENES: Scene[] = [...SIZER_SCENES, ...TAB_SCENES, ...DATA_SCENES];
