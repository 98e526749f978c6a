import {
  MAX_JOB_ADDRESS_LENGTH,
  MAX_JOB_NAME_LENGTH,
  MAX_JOB_NOTE_LENGTH,
} from '../../constants/limits';
import type { JobDetails } from '../job';
import { getTextLengthError, normalizeName } from '../names';

export interface ParsedJobForm {
  errors: Partial<JobDetails>;
  /** Undefined while the name is empty or a field is too long. */
  details?: JobDetails;
}

export function buildJobForm(job: JobDetails | undefined): JobDetails {
  return { name: job?.name ?? '', address: job?.address ?? '', note: job?.note ?? '' };
}

export function parseJobForm(form: JobDetails): ParsedJobForm {
  const details = {
    name: normalizeName(form.name),
    address: normalizeName(form.address),
    note: form.note.split('\n').map(normalizeName).join('\n').trim(),
  };
  const errors = {
    name: getTextLengthError(details.name, MAX_JOB_NAME_LENGTH),
    address: getTextLengthError(details.address, MAX_JOB_ADDRESS_LENGTH),
    note: getTextLengthError(details.note, MAX_JOB_NOTE_LENGTH),
  };
  const isValid = details.name !== '' && !Object.values(errors).some(Boolean);
  return { errors, details: isValid ? details : undefined };
}
