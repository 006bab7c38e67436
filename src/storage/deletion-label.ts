import type { RecordState } from './record-state';

const LABEL_PATTERN = /^deleted(?:-(\d+))?$/;

/** Encodes a deletion as a part of a file name. */
export function formatDeletionLabel(restorableUntil: string | null): string {
  return restorableUntil === null
    ? 'deleted'
    : `deleted-${Date.parse(restorableUntil)}`;
}

/** Returns the fields that `label` overrides in the stored state. */
export function parseDeletionLabel(label = ''): Partial<RecordState> {
  const match = LABEL_PATTERN.exec(label);
  if (match === null) {
    return {};
  }
  const [, restorableUntilMs] = match;
  return {
    deleted: true,
    restorableUntil: restorableUntilMs
      ? new Date(Number(restorableUntilMs)).toISOString()
      : null,
  };
}
