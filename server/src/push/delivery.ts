import type { FastifyBaseLogger } from 'fastify';

import type { PushMessage } from '@/contract/push';

import { deleteDevices, findDeviceIds, listRecipientGroups } from './deviceRepository';
import type { PushSender } from './sender';
import { findPushTexts } from './texts';
import type { Queryable } from '../db/database';

/** The data of one job. */
export interface PushBatch {
  message: Required<PushMessage>;
  deviceIds: string[];
}

export interface DeliveryDependencies {
  database: Queryable;
  sender: PushSender;
  logger: FastifyBaseLogger;
}

/** Sends one batch and deletes unregistered tokens. Resolves to the device ids to retry. */
export async function deliverBatch(
  { database, sender, logger }: DeliveryDependencies,
  { message, deviceIds }: PushBatch,
): Promise<string[]> {
  const texts = await findPushTexts(database, message);
  const groups = await listRecipientGroups(database, message.type, deviceIds);
  if (!texts || groups.length === 0) return [];

  const failures = await sender.send(
    groups.map(({ platform, lang, tokens }) => ({
      ...(texts[lang] ?? texts.en),
      platform,
      tokens,
      message,
    })),
  );
  if (failures.length === 0) return [];

  const reasons = [...new Set(failures.map(({ reason }) => reason))];
  logger.warn({ pushMessage: message, failureCount: failures.length, reasons }, 'Pushes failed');
  const failedTokens = failures.map(({ token }) => token);
  const unregisteredTokens = failures
    .filter(({ isTokenUnregistered }) => isTokenUnregistered)
    .map(({ token }) => token);
  await deleteDevices(database, unregisteredTokens);
  return findDeviceIds(database, failedTokens);
}
