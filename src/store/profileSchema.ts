import { z } from 'zod';

import { strings } from '@/i18n/strings';
import type { ConnectionProfile } from '@/services/connection/types';

const { errors } = strings.editor;

export const profileNameSchema = z.string().trim().min(1, errors.name).max(40, errors.name);

export const portSchema = z.int(errors.port).min(1, errors.port).max(65535, errors.port);

/** Digits and dots alone form a valid hostname, but are always meant as an IPv4 address. */
export const hostSchema = z
  .string()
  .min(1, errors.hostMissing)
  .refine((host) => /[^\d.]/.test(host) || z.ipv4().safeParse(host).success, errors.ipAddress)
  .refine((host) => z.hostname().safeParse(host).success, errors.hostname);

export const profileSchema: z.ZodType<ConnectionProfile> = z
  .object({
    id: z.string().min(1),
    name: profileNameSchema,
    protocol: z.enum(['tcp', 'udp']),
    host: hostSchema.nullable(),
    port: portSchema,
    sourceType: z.enum(['device', 'feed']),
    isActive: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .refine(({ protocol, host }) => protocol === 'udp' || host !== null);
