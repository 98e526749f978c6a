import * as v from 'valibot';

import { rainSchema } from './schemas';

export const settingsSchema = v.object({
  defaultRainInHr: rainSchema,
  defaultSnowIce: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
