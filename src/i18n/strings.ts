import { about, disclaimer, legend } from './en/about';
import { aidTypes, hazardCategories, navStatuses, shipTypeGroups, shipTypes } from './en/aisCodes';
import { alarms } from './en/alarms';
import { common, launch, quantities, tabs } from './en/common';
import { connections, connectionStatus } from './en/connections';
import { diagnostics } from './en/diagnostics';
import { editor, sourceTest } from './en/editor';
import { messages } from './en/messages';
import { ownPosition, radar, trial } from './en/radar';
import { inputErrors, permissions, settings } from './en/settings';
import { targetDetail, targets } from './en/targets';

/** Every text that a user sees. */
export const strings = {
  about,
  aidTypes,
  alarms,
  common,
  connections,
  connectionStatus,
  diagnostics,
  disclaimer,
  editor,
  hazardCategories,
  inputErrors,
  launch,
  legend,
  messages,
  navStatuses,
  ownPosition,
  permissions,
  quantities,
  radar,
  settings,
  shipTypeGroups,
  shipTypes,
  sourceTest,
  tabs,
  targetDetail,
  targets,
  trial,
};
