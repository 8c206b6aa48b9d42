import { formatMmsi, getBeaconType, isCoastStationMmsi } from '@/engine/ais/mmsi';
import type { SafetyMessage } from '@/engine/messages/safetyMessages';
import { isActivationText } from '@/engine/traffic/beaconRegistry';
import { joinParts } from '@/i18n/format/text';
import { formatWallTime } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import type { Tone } from '@/theme/tones';

const text = strings.messages;

/** `currentName` covers a sender whose name arrived after its message. */
export function formatSender(
  { sourceMmsi, sourceName }: SafetyMessage,
  currentName: string | null,
): string {
  const beaconType = getBeaconType(sourceMmsi);
  if (beaconType !== null) return strings.targets.beaconTypes[beaconType];
  return (
    sourceName ??
    currentName ??
    (isCoastStationMmsi(sourceMmsi) ? text.coastStation : text.unknownSender)
  );
}

export function formatMessageDetails(message: SafetyMessage, ownMmsi: number | null): string {
  return joinParts([
    formatMmsi(message.sourceMmsi),
    formatAddressee(message.destMmsi, ownMmsi),
    formatWallTime(new Date(message.receivedAt), new Date()),
  ]);
}

export function getMessageTone(message: SafetyMessage): Tone {
  const isDistress = getBeaconType(message.sourceMmsi) !== null && isActivationText(message.text);
  if (isDistress) return 'alarm';
  return message.read ? 'neutral' : 'brand';
}

function formatAddressee(destMmsi: number | null, ownMmsi: number | null): string {
  if (destMmsi === null) return text.broadcast;
  return destMmsi === ownMmsi
    ? text.addressedToOwnShip
    : text.formatAddressee(formatMmsi(destMmsi));
}
