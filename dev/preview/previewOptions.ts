import { isModeId } from '@/domain/modes';
import * as v from 'valibot';

import { BILLING_OUTCOMES } from '../billing.fake';

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

/** The URL parameters of the preview. docs/development.md describes them. */
const previewOptionsSchema = v.object({
  premium: v.optional(v.picklist(['0', '1'])),
  billing: v.optional(v.picklist(BILLING_OUTCOMES)),
  sessions: v.optional(integerSchema),
  mode: v.optional(v.pipe(v.string(), v.check(isModeId, 'mode is not an id in modes.json'))),
  seed: v.optional(integerSchema),
  n: v.optional(integerSchema),
  grid: v.optional(integerSchema),
  history: v.optional(v.picklist(['classic', 'mixed', 'all'])),
  failSql: v.optional(v.string()),
  stallSql: v.optional(v.string()),
  notifications: v.optional(v.picklist(['granted', 'denied'])),
});

export type PreviewOptions = v.InferOutput<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return v.parse(previewOptionsSchema, Object.fromEntries(new URLSearchParams(queryString)));
}
