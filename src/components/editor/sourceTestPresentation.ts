import Activity from 'lucide-react-native/icons/activity';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { strings } from '@/i18n/strings';
import type { SourceTestResult } from '@/services/connection/sourceTest';
import type { Protocol } from '@/services/connection/types';

import type { NoticeContent } from '../controls/Notice';

const text = strings.sourceTest;
const CONTENT_FLAGS = ['hasAis', 'hasGps', 'hasHeading'] as const;

export function describeSourceTest(result: SourceTestResult, protocol: Protocol): NoticeContent {
  const { isFinished, errorCause, validSentenceCount, invalidLineCount } = result;
  if (!isFinished) {
    return {
      icon: Activity,
      tone: 'brand',
      title: text.listening,
      hint: text.formatProgress(validSentenceCount),
    };
  }
  if (errorCause !== null) {
    const { title, advice } = strings.connectionStatus.errors[errorCause];
    return describeFailure(title, advice);
  }
  if (validSentenceCount > 0) {
    return {
      icon: CircleCheck,
      tone: 'brand',
      title: text.formatSuccess(validSentenceCount),
      hint: describeContents(result),
    };
  }
  if (invalidLineCount > 0) return describeFailure(text.unreadableTitle, text.unreadableAdvice);
  return describeFailure(text.silentTitle, text.silentAdvice[protocol]);
}

function describeFailure(title: string, advice: string): NoticeContent {
  return { icon: CircleAlert, tone: 'caution', title, hint: advice };
}

function describeContents(result: SourceTestResult): string {
  const listNames = (isFound: boolean) =>
    CONTENT_FLAGS.filter((flag) => result[flag] === isFound).map((flag) => text.contents[flag]);
  const foundNames = listNames(true);
  const missingNames = listNames(false);
  const sentences = [
    foundNames.length > 0 && text.formatFound(foundNames),
    missingNames.length > 0 && text.formatMissing(missingNames),
    !result.hasAis && text.noAisAdvice,
  ];
  return sentences.filter(Boolean).join(' ');
}
