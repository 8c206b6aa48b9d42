import type { z } from 'zod';

import type { SourceType } from '@/engine/traffic/types';
import type { Protocol, SourceEndpoint } from '@/services/connection/types';
import { hostSchema, portSchema, profileNameSchema } from '@/store/profileSchema';
import type { ProfileFields } from '@/store/profilesStore';

import { DEVICE_PRESETS, type DevicePreset } from './devicePresets';

/** The editor's fields, as typed. */
export interface ProfileForm {
  name: string;
  sourceType: SourceType;
  protocol: Protocol;
  host: string;
  port: string;
}

export type ProfileErrors = Partial<Record<'name' | 'host' | 'port', string>>;

interface ProfileValidation {
  /** Null while the host or the port is invalid. */
  endpoint: SourceEndpoint | null;
  /** Null while any field is invalid. */
  fields: ProfileFields | null;
  errors: ProfileErrors;
}

/** An optional scheme, a host and an optional port. */
const ADDRESS_PATTERN = /^(?:(tcp|udp):\/\/)?([^:/\s]*)(?:\s*:\s*(\d+))?\/?$/;

export function createProfileForm(fields: ProfileFields | undefined): ProfileForm {
  if (fields === undefined)
    return { name: '', sourceType: 'device', protocol: 'tcp', host: '', port: '' };
  const { name, sourceType, protocol, host, port } = fields;
  return { name, sourceType, protocol, host: host ?? '', port: String(port) };
}

/** Keeps a name that the user typed. */
export function applyDevicePreset(form: ProfileForm, preset: DevicePreset): ProfileForm {
  const isNameTyped =
    form.name.trim() !== '' && DEVICE_PRESETS.every(({ name }) => name !== form.name);
  return createProfileForm({
    ...preset,
    name: isNameTyped ? form.name : preset.name,
    sourceType: 'device',
  });
}

/** Moves the scheme and port of an address such as `tcp://host:port` from Host to their own fields. */
export function splitAddress(form: ProfileForm): ProfileForm {
  const match = ADDRESS_PATTERN.exec(form.host.trim().toLowerCase());
  if (match === null || form.protocol === 'udp') return form;
  const [, scheme, host = '', port = form.port] = match;
  return { ...form, protocol: scheme === 'udp' ? 'udp' : 'tcp', host, port };
}

export function validateProfileForm(typedForm: ProfileForm): ProfileValidation {
  const { sourceType, protocol, ...form } = splitAddress(typedForm);
  const name = profileNameSchema.safeParse(form.name);
  const host = hostSchema.nullable().safeParse(protocol === 'tcp' ? form.host : null);
  const port = portSchema.safeParse(/^\d+$/.test(form.port.trim()) ? Number(form.port) : null);

  const endpoint =
    host.success && port.success
      ? { sourceType, protocol, host: host.data, port: port.data }
      : null;
  return {
    endpoint,
    fields: endpoint !== null && name.success ? { ...endpoint, name: name.data } : null,
    errors: {
      name: getErrorMessage(name),
      host: getErrorMessage(host),
      port: getErrorMessage(port),
    },
  };
}

function getErrorMessage(result: z.ZodSafeParseResult<unknown>): string | undefined {
  return result.error?.issues[0]?.message;
}
