// The codes are those of ITU-R M.1371.
export const navStatuses: Record<number, string> = {
  0: 'Under way using engine',
  1: 'At anchor',
  2: 'Not under command',
  3: 'Restricted manoeuvrability',
  4: 'Constrained by draught',
  5: 'Moored',
  6: 'Aground',
  7: 'Fishing',
  8: 'Under way sailing',
  11: 'Towing astern',
  12: 'Pushing or towing alongside',
  14: 'Distress beacon active',
};

export const shipTypes: Record<number, string> = {
  30: 'Fishing vessel',
  31: 'Towing vessel',
  32: 'Towing vessel, long or wide tow',
  33: 'Dredging or underwater work',
  34: 'Diving vessel',
  35: 'Military vessel',
  36: 'Sailing vessel',
  37: 'Pleasure craft',
  50: 'Pilot vessel',
  51: 'Search and rescue vessel',
  52: 'Tug',
  53: 'Port tender',
  54: 'Anti-pollution vessel',
  55: 'Law enforcement vessel',
  58: 'Medical transport',
  59: 'Non-combatant ship',
};

/** Keyed by the first digit of the ship type. */
export const shipTypeGroups: Record<number, string> = {
  2: 'Wing-in-ground craft',
  4: 'High-speed craft',
  6: 'Passenger ship',
  7: 'Cargo ship',
  8: 'Tanker',
  9: 'Other vessel',
};

/** Keyed by the second digit of a ship type in `shipTypeGroups`. */
export const hazardCategories: Record<number, string> = {
  1: 'Hazardous, category X',
  2: 'Hazardous, category Y',
  3: 'Hazardous, category Z',
  4: 'Hazardous, other substances',
};

export const aidTypes: Record<number, string> = {
  1: 'Reference point',
  2: 'Racon',
  3: 'Offshore structure',
  4: 'Emergency wreck buoy',
  5: 'Light',
  6: 'Sector light',
  7: 'Front leading light',
  8: 'Rear leading light',
  9: 'North cardinal beacon',
  10: 'East cardinal beacon',
  11: 'South cardinal beacon',
  12: 'West cardinal beacon',
  13: 'Port-hand beacon',
  14: 'Starboard-hand beacon',
  15: 'Preferred channel beacon, port hand',
  16: 'Preferred channel beacon, starboard hand',
  17: 'Isolated danger beacon',
  18: 'Safe water beacon',
  19: 'Special beacon',
  20: 'North cardinal',
  21: 'East cardinal',
  22: 'South cardinal',
  23: 'West cardinal',
  24: 'Port-hand mark',
  25: 'Starboard-hand mark',
  26: 'Preferred channel mark, port hand',
  27: 'Preferred channel mark, starboard hand',
  28: 'Isolated danger',
  29: 'Safe water mark',
  30: 'Special mark',
  31: 'Light vessel or rig',
};
