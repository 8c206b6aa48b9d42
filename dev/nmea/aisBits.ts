import type { AisMessage, PositionReport, StaticData } from '@/engine/ais/types';

/** One AIS message with its fields side by side. A field that is left out is "not available". */
export interface AisFields extends Partial<PositionReport>, Partial<StaticData> {
  type: AisMessage['type'];
  mmsi: number;
  part?: 'A' | 'B';
  destMmsi?: number | null;
  text?: string;
}

/** Returns the message as a string of binary digits, laid out as in ITU-R M.1371. */
export function encodeAisBits(fields: AisFields): string {
  return (
    encodeInteger(fields.type, 6) +
    encodeSpare(2) +
    encodeInteger(fields.mmsi, 30) +
    encodeBody(fields).join('')
  );
}

function encodeBody(fields: AisFields): string[] {
  const navStatus = encodeInteger(fields.navStatus ?? 15, 4);
  const sog = encodeInteger((fields.sog ?? 102.3) * 10, 10);
  const position =
    encodeSpare(1) +
    encodeInteger((fields.lon ?? 181) * 600_000, 28) +
    encodeInteger((fields.lat ?? 91) * 600_000, 27);
  const cog = encodeInteger(
    fields.cog === undefined || fields.cog === null ? 3600 : Math.round(fields.cog * 10) % 3600,
    12,
  );
  const heading = encodeInteger(fields.heading ?? 511, 9);
  const shipType = encodeInteger(fields.shipType, 8);

  switch (fields.type) {
    case 1:
    case 2:
    case 3:
      return [navStatus, encodeRateOfTurn(fields), sog, position, cog, heading, encodeSpare(31)];
    case 4:
      return [encodeSpare(40), position, encodeSpare(34)];
    case 5:
      return [
        encodeSpare(2),
        encodeInteger(fields.imo, 30),
        encodeText(fields.callsign, 7),
        encodeText(fields.name, 20),
        shipType,
        encodeDimensions(fields),
        encodeVoyage(fields),
      ];
    case 9:
      return [
        encodeInteger(fields.altitude ?? 4095, 12),
        encodeInteger(fields.sog ?? 1023, 10),
        position,
        cog,
        encodeSpare(40),
      ];
    case 12:
      return [
        encodeSpare(2),
        encodeInteger(fields.destMmsi, 30),
        encodeSpare(2),
        encodeText(fields.text),
      ];
    case 14:
      return [encodeSpare(2), encodeText(fields.text)];
    case 18:
      return [encodeSpare(8), sog, position, cog, heading, encodeSpare(35)];
    case 19:
      return [
        encodeSpare(8),
        sog,
        position,
        cog,
        heading,
        encodeSpare(10),
        encodeText(fields.name, 20),
        shipType,
        encodeDimensions(fields),
        encodeSpare(11),
      ];
    case 21:
      return [
        encodeInteger(fields.aidType, 5),
        encodeText(fields.name, 20),
        position,
        encodeDimensions(fields),
        encodeInteger(fields.offPosition ? 1 : 0, 11),
        encodeInteger(fields.virtualAid ? 1 : 0, 10),
        encodeSpare(2),
        encodeText(fields.name?.slice(20)),
      ];
    case 24:
      if (fields.part !== 'B') return [encodeInteger(0, 2), encodeText(fields.name, 20)];
      return [
        encodeInteger(1, 2),
        shipType,
        encodeSpare(42),
        encodeText(fields.callsign, 7),
        fields.mothershipMmsi ? encodeInteger(fields.mothershipMmsi, 30) : encodeDimensions(fields),
        encodeSpare(6),
      ];
    case 27:
      return [
        encodeSpare(2),
        navStatus,
        encodeInteger((fields.lon ?? 181) * 600, 18),
        encodeInteger((fields.lat ?? 91) * 600, 17),
        encodeInteger(fields.sog ?? 63, 6),
        encodeInteger(fields.cog ?? 511, 9),
        encodeSpare(2),
      ];
  }
}

/** Two's complement. A missing value is 0. */
function encodeInteger(value: number | null | undefined, bitWidth: number): string {
  return (Math.round(value ?? 0) >>> 0).toString(2).padStart(bitWidth, '0').slice(-bitWidth);
}

function encodeSpare(bitWidth: number): string {
  return '0'.repeat(bitWidth);
}

function encodeText(text: string | null | undefined, length = text?.length ?? 0): string {
  const paddedText = (text ?? '').slice(0, length).padEnd(length, '@');
  return Array.from(paddedText, (character) => encodeInteger(character.charCodeAt(0), 6)).join('');
}

function encodeDimensions({ dimA, dimB, dimC, dimD }: AisFields): string {
  return (
    encodeInteger(dimA, 9) +
    encodeInteger(dimB, 9) +
    encodeInteger(dimC, 6) +
    encodeInteger(dimD, 6)
  );
}

function encodeRateOfTurn({ rot, turnDirection }: AisFields): string {
  if (turnDirection) return encodeInteger(turnDirection === 'port' ? -127 : 127, 8);
  if (rot === undefined || rot === null) return encodeInteger(-128, 8);
  return encodeInteger(Math.sign(rot) * 4.733 * Math.sqrt(Math.abs(rot)), 8);
}

function encodeVoyage({ eta, draught, destination }: AisFields): string {
  return [
    encodeSpare(4),
    encodeInteger(eta?.month, 4),
    encodeInteger(eta?.day, 5),
    encodeInteger(eta?.hour ?? 24, 5),
    encodeInteger(eta?.minute ?? 60, 6),
    encodeInteger((draught ?? 0) * 10, 8),
    encodeText(destination, 20),
    encodeSpare(2),
  ].join('');
}
